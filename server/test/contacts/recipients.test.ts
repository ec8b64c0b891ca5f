import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {createContact, getContact, listContacts} from '../support/contacts.ts';
import {
  createItem,
  createLeader,
  createMember,
  createShare,
  postShare,
} from '../support/factories.ts';

let leader;
let item;
beforeEach(async () => {
  leader = await createLeader();
  item = await createItem(leader);
});

function moveShare(share, change) {
  return leader.client.patch(`/shares/${share.id}`).send(change);
}

describe('sharing', () => {
  test('a name alone is a new person each time', async () => {
    await createShare(leader, item, {recipientName: 'Maria'});
    await createShare(leader, item, {recipientName: 'Maria'});
    expect(await listContacts(leader)).toHaveLength(2);
  });

  test('a share without a name has no contact', async () => {
    expect((await createShare(leader, item)).contactId).toBeNull();
  });

  test("`contactId` greets with the contact's name, never its label", async () => {
    const {id} = await createContact(leader, {label: 'from yoga'});
    const share = await createShare(leader, item, {contactId: id});
    expect(share).toMatchObject({contactId: id, text: `Hi Maria, look\n\n${share.url}`});
  });

  test('simultaneous retries create one contact', async () => {
    const body = {id: randomUUID(), recipientName: 'Maria'};
    const shares = await Promise.all([1, 2, 3].map(() => createShare(leader, item, body)));
    const contactIds = (await listContacts(leader)).map(contact => contact.id);
    expect([...new Set(shares.map(share => share.contactId))]).toEqual(contactIds);
  });

  test('shares that name an ID of their own choice create one contact', async () => {
    const body = {contactId: randomUUID(), recipientName: 'Maria'};
    await Promise.all([1, 2].map(() => createShare(leader, item, body)));
    expect(await getContact(leader, body.contactId)).toMatchObject({name: 'Maria', shareCount: 2});
  });

  test.each([{}, {recipientName: 'Maria'}, {recipientName: 'Maria', isSent: false}])(
    "another user's contact is refused with %j",
    async body => {
      const {id} = await createContact(await createMember(leader));
      const reply = await postShare(leader, item, {contactId: id, ...body});
      expect(reply.body.code).toBe('contact_not_found');
    },
  );

  test("a follow-up without `contactId` goes to the followed share's person", async () => {
    const {id, contactId} = await createShare(leader, item, {recipientName: 'Maria'});
    const body = {recipientName: 'Maria', followUpShareId: id};
    expect((await createShare(leader, item, body)).contactId).toBe(contactId);
  });

  test('a reserved link lists its person once it is sent', async () => {
    const {id} = await createShare(leader, item, {recipientName: 'Maria', isSent: false});
    const contactsBefore = await listContacts(leader);
    await leader.client.put(`/shares/${id}/sent`).expect(200);
    expect([contactsBefore, await listContacts(leader)]).toMatchObject([[], [{name: 'Maria'}]]);
  });
});

describe('deleting a share', () => {
  test('deletes the contact that it created', async () => {
    const {id, contactId} = await createShare(leader, item, {recipientName: 'Maria'});
    await leader.client.delete(`/shares/${id}`).expect(204);
    expect((await leader.client.get(`/contacts/${contactId}`)).status).toBe(404);
  });

  test('keeps a contact that has a note', async () => {
    const {id, contactId} = await createShare(leader, item, {recipientName: 'Maria'});
    await leader.client.patch(`/contacts/${contactId}`).send({note: 'Call on Thursday'});
    await leader.client.delete(`/shares/${id}`).expect(204);
    expect(await listContacts(leader)).toMatchObject([{id: contactId, lastSharedAt: null}]);
  });
});

describe('moving a share', () => {
  let share;
  beforeEach(async () => {
    share = await createShare(leader, item, {recipientName: 'Maria'});
  });

  test("gives it the other contact's name and leaves no empty contact", async () => {
    const {id} = await createContact(leader, {name: 'Sam'});
    expect((await moveShare(share, {contactId: id})).body.recipientName).toBe('Sam');
    expect(await listContacts(leader)).toMatchObject([{id, lastSharedAt: share.createdAt}]);
  });

  test('to a name, twice, creates one contact', async () => {
    await createShare(leader, item, {contactId: share.contactId});
    const first = await moveShare(share, {recipientName: 'Sam'});
    const second = await moveShare(share, {recipientName: 'Sam'});
    expect(second.body.contactId).toBe(first.body.contactId);
    expect((await listContacts(leader)).map(({name}) => name)).toEqual(['Maria', 'Sam']);
  });

  test("to another user's contact is refused", async () => {
    const {id} = await createContact(await createMember(leader));
    expect((await moveShare(share, {contactId: id, recipientName: 'Sam'})).status).toBe(404);
  });
});
