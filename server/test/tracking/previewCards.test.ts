import fc from 'fast-check';
import sharp from 'sharp';
import {beforeEach, expect, test} from 'vitest';
import {
  getDrawableText,
  measureText,
  wrapText,
} from '../../src/modules/tracking/cards/textOutlines.ts';
import {createItem, createLeader, createShare, openLink} from '../support/factories.ts';
import {createImage} from '../support/mediaFiles.ts';
import {anonymousClient} from '../support/testServer.ts';
import {sendFile} from '../support/tusClient.ts';

let leader;
beforeEach(async () => {
  leader = await createLeader();
});

async function getCardPath(item) {
  const {text} = await openLink(await createShare(leader, item), 'WhatsApp/2');
  return new URL(text.match(/og:image" content="(.+?)"/)[1]).pathname;
}

async function downloadCard(cardPath) {
  return (await anonymousClient.get(cardPath).expect(200).expect('Content-Type', 'image/jpeg'))
    .body;
}

async function getCard(overrides) {
  return downloadCard(await getCardPath(await createItem(leader, overrides)));
}

test.each(['First hello', 'R&D <b> "Łódź" 🎉', 'W'.repeat(80), '価格'])(
  'the card for %s is a 1200×630 JPEG under 300 KB',
  async title => {
    const card = await getCard({title});
    expect(await sharp(card).metadata()).toMatchObject({format: 'jpeg', width: 1200, height: 630});
    expect(card.length).toBeLessThan(300_000);
  },
);

test('the private title does not affect the card', async () => {
  const card = await getCard({title: 'It costs too much', recipientTitle: 'For you'});
  expect(card.equals(await getCard({title: 'For you'}))).toBe(true);
});

async function sendThumbnail(item) {
  await sendFile(
    leader,
    {uploadType: 'thumbnail', itemId: item.id},
    await createImage().png().toBuffer(),
  );
}

test('a new thumbnail changes the URL', async () => {
  const item = await createItem(leader);
  const oldPath = await getCardPath(item);
  await sendThumbnail(item);
  expect(await getCardPath(item)).not.toBe(oldPath);
});

test('an earlier URL serves the new card', async () => {
  const item = await createItem(leader);
  const oldPath = await getCardPath(item);
  const oldCard = await downloadCard(oldPath);
  await sendThumbnail(item);
  expect(oldCard.equals(await downloadCard(oldPath))).toBe(false);
});

test("a deleted item's URL serves a card without its content", async () => {
  const item = await createItem(leader);
  const cardPath = await getCardPath(item);
  const oldCard = await downloadCard(cardPath);
  await leader.client.delete(`/items/${item.id}`);
  expect(oldCard.equals(await downloadCard(cardPath))).toBe(false);
});

test.each([
  ['Łódź 🎉 2027', 'Łódź 2027'],
  ['価格', undefined],
  ['👍🏽', undefined],
])('the drawable text of %s is %s', (text, expectedText) => {
  expect(getDrawableText(text)).toBe(expectedText);
});

test('wrapping keeps every character and the width', () => {
  fc.assert(
    fc.property(fc.string({maxLength: 80, size: 'max'}), title => {
      const text = getDrawableText(title) ?? '';
      const lines = wrapText(text, 50, 300);
      expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
      expect(Math.max(...lines.map(line => measureText(line, 50)))).toBeLessThanOrEqual(300);
    }),
    {numRuns: 40},
  );
});
