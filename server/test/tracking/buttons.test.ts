import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {createItem, createShare, createTeam, openLink} from '../support/factories.ts';
import {addShopField, getShare, postClick, setFieldValue} from '../support/pages.ts';

let leader;
let member;
let field;
beforeEach(async () => {
  ({leader, member} = await createTeam());
  field = await addShopField(leader);
});

function postButton(overrides = {}) {
  return leader.client
    .post('/team/buttons')
    .send({label: 'Order now', url: '{shop_link}', ...overrides});
}

async function openPage(sender, overrides = {}) {
  return (await openLink(await createShare(sender, await createItem(leader, overrides)))).text;
}

test("a button leads to the sender's own link", async () => {
  await postButton().expect(201);
  await setFieldValue(leader, field, 'https://example.com/jordan');
  await setFieldValue(member, field, 'https://example.com/maya');
  expect(await openPage(member)).toMatch(/href="https:\/\/example.com\/maya"[^>]*>Order now</);
});

test("a button is left out if the sender lacks its value, although the leader's is set", async () => {
  await postButton().expect(201);
  await setFieldValue(leader, field, 'https://example.com/jordan');
  expect(await openPage(member)).not.toContain('Order now');
});

test("a button has its label in the page's language", async () => {
  await postButton({url: 'example.com', labels: {es: 'Hacer un pedido'}}).expect(201);
  await leader.client.patch('/team').send({language: 'es'}).expect(200);
  expect(await openPage(member)).toContain('>Hacer un pedido<');
});

test('a label stays text', async () => {
  await postButton({url: 'example.com', label: '<b>Go</b>'}).expect(201);
  expect(await openPage(member)).toContain('&lt;b&gt;Go');
});

test("a tap keeps its label after the button's deletion", async () => {
  const {body: button} = await postButton({url: 'example.com'});
  const share = await createShare(member, await createItem(leader));
  await postClick(share, {kind: 'button', buttonId: button.id}).expect(204);
  await leader.client.delete(`/team/buttons/${button.id}`).expect(204);
  expect((await getShare(member, share)).clicks).toMatchObject([{label: 'Order now'}]);
});

test('a repeated request adds one button', async () => {
  const id = randomUUID();
  await Promise.all([postButton({id}).expect(201), postButton({id}).expect(201)]);
  expect((await leader.client.get('/team/page')).body.buttons).toHaveLength(1);
});

test('of three simultaneous buttons, two are added', async () => {
  const responses = await Promise.all([postButton(), postButton(), postButton()]);
  expect(responses.map(({status}) => status).sort()).toEqual([201, 201, 409]);
});

test.each([
  [{url: 'javascript:alert(1)'}, 'invalid_input', 'url'],
  [{url: '{shop_lnk}'}, 'unknown_placeholder', 'url'],
  [{labels: {es: 'Hola {frist_name}'}}, 'unknown_placeholder', 'labels.es'],
])('%o is refused with %s', async (overrides, code, fieldName) => {
  const {body} = await postButton(overrides).expect(400);
  expect(body).toMatchObject({code, fieldErrors: [{field: fieldName}]});
});

test('deleting a field that a button uses names the button', async () => {
  await postButton().expect(201);
  const {body} = await leader.client.delete(`/team/member-fields/${field.id}`).expect(409);
  expect(body.title).toContain('the button “Order now”');
});

describe("an item's own buttons", () => {
  const buttons = [{label: 'Book a call', url: 'example.com/book'}];

  beforeEach(async () => {
    await postButton({url: 'example.com'}).expect(201);
  });

  async function saveAgain(change) {
    const item = await createItem(leader, {buttons});
    const update = {...item, buttons: undefined, ...change};
    return (await leader.client.put(`/items/${item.id}`).send(update).expect(200)).body;
  }

  test("replace the team's", async () => {
    const text = await openPage(member, {buttons});
    expect(text).toContain('Book a call');
    expect(text).not.toContain('Order now');
  });

  test('can be none', async () => {
    expect(await openPage(member, {buttons: []})).not.toContain('data-click="button"');
  });

  test('survive a save that does not mention them', async () => {
    expect((await saveAgain({title: 'Renamed'})).buttons).toMatchObject([{label: 'Book a call'}]);
  });

  test("give way to the team's after a save with null", async () => {
    expect(await saveAgain({buttons: null})).not.toHaveProperty('buttons');
  });
});

describe('"I\'m interested"', () => {
  test('needs no set-up', async () => {
    expect(await openPage(member)).toContain('value="interest"');
  });

  test('can be turned off', async () => {
    await leader.client.patch('/team/page').send({isInterestEnabled: false}).expect(200);
    expect(await openPage(member)).not.toContain('value="interest"');
  });
});

describe('"Message Maya"', () => {
  beforeEach(async () => {
    const contactMethod = {app: 'whatsapp', handle: '+1 (555) 010-0199'};
    await member.client.put('/me/contact-method').send(contactMethod).expect(204);
  });

  test('opens the chat that the member published', async () => {
    expect(await openPage(member)).toContain('href="https://wa.me/15550100199"');
  });

  test("is absent from another member's page", async () => {
    expect(await openPage(leader)).not.toContain('data-click="message"');
  });

  test('can be withdrawn', async () => {
    await member.client.delete('/me/contact-method').expect(204);
    expect(await openPage(member)).not.toContain('data-click="message"');
  });
});
