import sharp from 'sharp';
import {beforeEach, expect, test} from 'vitest';
import {createItem, createShare, createTeam, openLink} from '../support/factories.ts';
import {createImage} from '../support/mediaFiles.ts';
import {anonymousClient} from '../support/testServer.ts';

const picture = await createImage(900, 600).jpeg().toBuffer();

let leader;
let member;
let share;
beforeEach(async () => {
  ({leader, member} = await createTeam());
  share = await createShare(member, await createItem(leader));
});

async function uploadPhoto() {
  await member.client.put('/me/photo').send(picture).expect(204);
  return (await member.client.get('/me')).body.user.photoPath;
}

async function getStatus(path) {
  return (await anonymousClient.get(path)).status;
}

async function getCardPath() {
  return (await openLink(share)).text.match(/og:image" content="[^"]*(\/cards\/[^"]+)/)[1];
}

async function getCardPixel(left, top) {
  const {body} = await anonymousClient.get(await getCardPath());
  const region = {left, top, width: 1, height: 1};
  const [red, green, blue] = await sharp(body).extract(region).raw().toBuffer();
  return {red, green, blue};
}

test("a member's photo is cropped to a square, and shown on their page", async () => {
  const photoPath = await uploadPhoto();
  const {body} = await anonymousClient.get(photoPath).expect('Content-Type', 'image/jpeg');
  expect(await sharp(body).metadata()).toMatchObject({width: 300, height: 300});
  expect((await openLink(share)).text).toContain(`src="${photoPath}"`);
});

test('a replaced photo is deleted', async () => {
  const oldPath = await uploadPhoto();
  await uploadPhoto();
  await expect.poll(() => getStatus(oldPath), {timeout: 20_000}).toBe(404);
});

test('deleting the account deletes the photo', async () => {
  const photoPath = await uploadPhoto();
  await member.client.delete('/me').expect(204);
  await expect.poll(() => getStatus(photoPath), {timeout: 20_000}).toBe(404);
});

test('a file that is no picture is refused, and the photo stays', async () => {
  const photoPath = await uploadPhoto();
  const {body} = await member.client.put('/me/photo').send(Buffer.from('text'));
  expect(body.title).toContain("isn't a picture");
  expect(await getStatus(photoPath)).toBe(200);
});

test("the team's color is on the page and on the card", async () => {
  await leader.client.patch('/team/page').send({color: 'green'}).expect(200);
  const {red, green, blue} = await getCardPixel(10, 600);
  expect((await openLink(share)).text).toContain('data-color="green"');
  expect(green).toBeGreaterThan(Math.max(red, blue));
});

test("the team's logo is on the page and on a card with a new address", async () => {
  const oldCardPath = await getCardPath();
  const {body: page} = await leader.client.put('/team/logo').send(picture).expect(200);
  expect((await openLink(share)).text).toContain(`src="${page.logoPath}"`);
  expect(await getCardPath()).not.toBe(oldCardPath);
  expect((await getCardPixel(110, 86)).red).toBeGreaterThan(180);
});
