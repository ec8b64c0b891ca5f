import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {sql} from 'drizzle-orm';
import sharp from 'sharp';
import {beforeEach, describe, expect, test} from 'vitest';
import {getPictureKey} from '../../src/modules/library/pictureKeys.ts';
import {
  createItem,
  createLeader,
  createMember,
  createShare,
  openLink,
} from '../support/factories.ts';
import {createImage} from '../support/mediaFiles.ts';
import {createGallery, putPictures, uploadPicture} from '../support/pictures.ts';
import {anonymousClient, database, dependencies} from '../support/testServer.ts';
import {downloadFile, getLibraryItem} from '../support/uploads.ts';

let leader;
beforeEach(async () => {
  leader = await createLeader();
});

function listPictureIds(item) {
  return item.pictures.map(picture => picture.id);
}

function createSolidPicture(background: string) {
  return sharp({create: {width: 40, height: 20, channels: 3, background}})
    .jpeg()
    .toBuffer();
}

async function isPictureStored(pictureId: string) {
  return Boolean(
    await dependencies.mediaStore.getSize(getPictureKey(leader.team.id, pictureId, 'large')),
  );
}

async function getStoredMetadata(content: Buffer) {
  const {pictures} = await createGallery(leader, [content]);
  return sharp(await downloadFile(leader, pictures[0].path)).metadata();
}

test('members get an image only once its pictures are set', async () => {
  const member = await createMember(leader);
  const item = await createItem(leader, {type: 'image'});
  const pictureId = await uploadPicture(leader);
  expect(await getLibraryItem(member, item)).toBeUndefined();

  await putPictures(leader, item, [pictureId]).expect(200);

  expect(listPictureIds(await getLibraryItem(member, item))).toEqual([pictureId]);
});

test('stored and new pictures take the requested order', async () => {
  const item = await createGallery(leader, [undefined, undefined]);
  const [firstId, secondId] = listPictureIds(item);
  const pictureIds = [secondId, await uploadPicture(leader), firstId];

  const {body} = await putPictures(leader, item, pictureIds).expect(200);

  expect(listPictureIds(body)).toEqual(pictureIds);
  expect(body.thumbnailPath).toContain(secondId);
});

test('a repeated request changes nothing', async () => {
  const item = await createGallery(leader);
  const {body} = await putPictures(leader, item, listPictureIds(item)).expect(200);
  expect(body.pictures).toEqual(item.pictures);
});

test('an unknown picture refuses the whole list, and the other uploads stay usable', async () => {
  const item = await createItem(leader, {type: 'image'});
  const pictureId = await uploadPicture(leader);

  await putPictures(leader, item, [pictureId, randomUUID()]).expect(404);

  await putPictures(leader, item, [pictureId]).expect(200);
});

test("another item's picture cannot be used", async () => {
  const otherItem = await createGallery(leader);
  const item = await createItem(leader, {type: 'image'});
  await putPictures(leader, item, listPictureIds(otherItem)).expect(404);
});

test.each([
  ['no picture', [], 'Add at least one photo.'],
  ['eleven pictures', Array.from({length: 11}, () => randomUUID()), 'at most 10 photos'],
  ['one picture twice', Array(2).fill(randomUUID()), 'only once'],
])('%s is refused', async (_description, pictureIds, expectedMessage) => {
  const item = await createItem(leader, {type: 'image'});
  const {text} = await putPictures(leader, item, pictureIds).expect(400);
  expect(text).toContain(expectedMessage);
});

test('a script takes no pictures', async () => {
  await putPictures(leader, await createItem(leader), [await uploadPicture(leader)]).expect(400);
});

describe('a stored picture', () => {
  test('is upright, uncropped and without location data', async () => {
    const photo = await createImage(3000, 1000)
      .withMetadata({orientation: 6})
      .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'}})
      .jpeg()
      .toBuffer();
    const {width, height, exif} = await getStoredMetadata(photo);
    expect({width, height, exif}).toEqual({width: 683, height: 2048, exif: undefined});
  });

  test('is a JPEG if it was a HEIC', async () => {
    const photo = await readFile(new URL('../fixtures/gradient.heic', import.meta.url));
    expect((await getStoredMetadata(photo)).format).toBe('jpeg');
  });

  test('is deleted with its item', async () => {
    const item = await createGallery(leader);
    await leader.client.delete(`/items/${item.id}`).expect(204);
    await expect.poll(() => isPictureStored(item.pictures[0].id), {timeout: 20_000}).toBe(false);
  });

  test('is deleted some time after its removal from the item', async () => {
    const item = await createGallery(leader, [undefined, undefined]);
    const [keptId, removedId] = listPictureIds(item);
    await putPictures(leader, item, [keptId]).expect(200);
    expect(await isPictureStored(removedId)).toBe(true);

    await database.execute(sql`
      select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
      from graphile_worker.jobs where run_at > now()`);

    await expect.poll(() => isPictureStored(removedId), {timeout: 20_000}).toBe(false);
    expect(await isPictureStored(keptId)).toBe(true);
  });
});

describe("the recipient's link", () => {
  test('shows each picture in order, at a size for a phone', async () => {
    const item = await createGallery(leader, [
      await createImage(3000, 1500).jpeg().toBuffer(),
      undefined,
    ]);
    const {text} = await openLink(await createShare(leader, item)).expect(200);

    const pictures = [...text.matchAll(/<figure.+?src="(.+?)".+?alt="(.+?)"/g)];

    expect(pictures.map(([, , name]) => name)).toEqual(['Photo 1 of 2', 'Photo 2 of 2']);
    const {pathname, search} = new URL(pictures[0][1].replaceAll('&amp;', '&'), 'http://localhost');
    const {body} = await anonymousClient.get(pathname + search).expect(200);
    expect(await sharp(body).metadata()).toMatchObject({width: 1080, height: 540});
  });

  test('has a preview card with the first picture', async () => {
    const contents = [await createSolidPicture('#0f0'), await createSolidPicture('#f00')];
    const share = await createShare(leader, await createGallery(leader, contents));
    const {text} = await openLink(share, 'WhatsApp/2');
    const {pathname, search} = new URL(text.match(/og:image" content="(.+?)"/)[1]);

    const {body: card} = await anonymousClient.get(pathname + search).expect(200);

    const tileCenter = {left: 918, top: 315, width: 1, height: 1};
    const [red, green] = await sharp(card).extract(tileCenter).raw().toBuffer();
    expect(green - red).toBeGreaterThan(200);
  });
});
