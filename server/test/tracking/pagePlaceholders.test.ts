import {beforeEach, describe, expect, test} from 'vitest';
import {createItem, createShare, createTeam, openLink} from '../support/factories.ts';
import {addShopField, setFieldValue} from '../support/pages.ts';

const SHOP_URL = 'https://example.com/maya';
const shopItem = {type: 'link', url: '{shop_link}'};

let leader;
let member;
beforeEach(async () => {
  ({leader, member} = await createTeam());
  await setFieldValue(member, await addShopField(leader), SHOP_URL);
});

async function shareItem(overrides, recipientName = 'Dana') {
  return createShare(member, await createItem(leader, overrides), {recipientName});
}

test("a link item redirects to the sender's own link", async () => {
  expect((await openLink(await shareItem(shopItem))).headers.location).toBe(SHOP_URL);
});

test('the link of a member who left keeps their value', async () => {
  const share = await shareItem(shopItem);
  await member.client.delete('/membership').expect(204);
  expect((await openLink(share)).headers.location).toBe(SHOP_URL);
});

describe("after the sender's account is deleted", () => {
  async function openAfterDeletion(overrides) {
    const share = await shareItem(overrides);
    await member.client.delete('/me').expect(204);
    return (await openLink(share)).text;
  }

  test.each([shopItem, {versions: [{label: 'Shop', body: 'Order at {shop_link}'}]}])(
    'a page that needs their value is no longer available',
    async overrides => {
      expect(await openAfterDeletion(overrides)).toContain('This link is no longer available');
    },
  );

  test('another page offers no tap that nobody would see', async () => {
    expect(await openAfterDeletion({})).not.toContain('value="interest"');
  });
});

test('a name in a guide is text, not Markdown', async () => {
  const share = await shareItem({type: 'guide', guideBody: 'Hi {first_name}'}, '**[a](b)**');
  expect((await openLink(share)).text).toContain('<p>Hi **[a](b)**</p>');
});

test("the heading has the recipient's name, and the preview tags do not", async () => {
  const {text} = await openLink(await shareItem({recipientTitle: 'For you, {first_name}'}));
  expect(text).toContain('>For you, Dana</h1>');
  expect(text).toContain('og:title" content="For you"');
});

describe("in the team's language", () => {
  let text;
  beforeEach(async () => {
    await leader.client.patch('/team').send({language: 'es'}).expect(200);
    ({text} = await openLink(await shareItem({recipientTitle: 'A message for you'})));
  });

  test.each([
    '<html lang="es"',
    '<bdi>Maya</bdi> te envió un mensaje',
    'og:title" content="Un mensaje para ti"',
    'og:description" content="Lee el mensaje de Team Summit"',
    '.jpg?language=es',
  ])('the page has %s', expectedText => {
    expect(text).toContain(expectedText);
  });
});

test("a version's language takes precedence over the team's", async () => {
  const share = await shareItem({versions: [{label: 'Hallo', body: 'Hallo', language: 'de'}]});
  expect((await openLink(share)).text).toContain('<html lang="de"');
});
