import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {limits} from '../../src/limits.ts';
import {runEraseRecipientCommand} from '../../src/modules/operator/eraseRecipientCommand.ts';
import {generateName} from '../support/activeLeader.ts';
import {
  clickInterest,
  createContact,
  createOpenedShare,
  getContact,
  getDateAfter,
  listContacts,
  listFollowUps,
} from '../support/contacts.ts';
import {findTablesContaining} from '../support/databaseScan.ts';
import {createItem, createShare, createTeam, openLink} from '../support/factories.ts';
import {database} from '../support/testServer.ts';

let leader;
let member;
let item;
beforeEach(async () => {
  ({leader, member} = await createTeam());
  item = await createItem(leader);
});

function updateContact(contactId, change) {
  return member.client.patch(`/contacts/${contactId}`).send(change);
}

describe('editing', () => {
  test('a retried creation saves one contact with the latest text', async () => {
    const id = randomUUID();
    await createContact(member, {id, name: 'Mraia'});
    await createContact(member, {id, name: 'Maria'});
    expect(await listContacts(member)).toMatchObject([{id, name: 'Maria'}]);
  });

  test("a creation with another user's ID changes nothing", async () => {
    const {id} = await createContact(leader);
    await member.client.post('/contacts').send({id, name: 'Sam'}).expect(404);
    expect((await getContact(leader, id)).name).toBe('Maria');
  });

  test('a change leaves the other fields', async () => {
    const {id} = await createContact(member, {label: 'from yoga', note: 'Call'});
    expect((await updateContact(id, {note: ''})).body).toMatchObject({
      label: 'from yoga',
      note: null,
    });
  });

  test("a new name reaches the contact's pages, and a label or note does not", async () => {
    const share = await createShare(member, item, {recipientName: 'Mraia'});
    await updateContact(share.contactId, {name: 'Maria', label: 'from yoga', note: 'payday'});
    const {text} = await openLink(share);
    expect(text).toContain('Hi Maria');
    expect(text).not.toMatch(/from yoga|payday/);
  });

  test.each([
    ['whatsapp', '\u202a+1 (555) 010‑0199\u202c', 'https://wa.me/15550100199'],
    ['sms', '555 010 0199', 'sms:5550100199'],
    ['instagram', '@maria.yoga', 'https://ig.me/m/maria.yoga'],
  ])('a %s handle opens the chat', async (app, handle, expectedUrl) => {
    expect((await createContact(member, {chat: {app, handle}})).chat.url).toBe(expectedUrl);
  });

  test.each([
    [{chat: {app: 'whatsapp', handle: '555 010 0199'}}, 'chat.handle'],
    [{chat: {app: 'instagram', handle: '../maria?x=1'}}, 'chat.handle'],
    [{reminderDate: '2027-02-30'}, 'reminderDate'],
    [{reminderDate: '0000-01-01'}, 'reminderDate'],
    [{name: ' '}, 'name'],
  ])('%j is refused beside its field', async (change, field) => {
    const {id} = await createContact(member);
    expect((await updateContact(id, change).expect(400)).body.fieldErrors[0].field).toBe(field);
  });
});

describe('listing', () => {
  test.each([
    ['ZOE', ['Zoë Gonzalez']],
    ['gonz', ['Gonzalo', 'Zoë Gonzalez']],
    ['yoga', ['Gonzalo']],
    ['from y', ['Gonzalo']],
    ['%', []],
  ])('the search "%s" finds %j', async (search, expectedNames) => {
    await createContact(member, {name: 'Zoë Gonzalez'});
    await createContact(member, {name: 'Gonzalo', label: 'from yoga'});
    expect((await listContacts(member, {search})).map(({name}) => name)).toEqual(expectedNames);
  });

  test.each([{}, {search: 'a'}])('the pages of %j hold each contact once', async query => {
    const names = Array.from({length: 35}, (_, index) => (index % 2 ? 'Ana Alba' : 'Eva Alba'));
    const created = await Promise.all(names.map(name => createContact(member, {name})));
    const first = (await member.client.get('/contacts').query(query)).body;
    const second = await listContacts(member, {...query, cursor: first.nextCursor});
    const getIds = contacts => contacts.map(({id}) => id).sort();
    expect(getIds([...first.contacts, ...second])).toEqual(getIds(created));
  });

  test('the export keeps a formula as text', async () => {
    await createContact(member, {note: '=1+1'});
    const {content} = (await member.client.get('/contacts/export').expect(200)).body;
    expect(content).toContain(`"Maria",,"'=1+1"`);
  });
});

describe('the timeline', () => {
  test("holds everything on the contact's shares, newest first", async () => {
    const share = await createOpenedShare(member, item, {recipientName: 'Maria'});
    await clickInterest(share);
    await member.client.put(`/shares/${share.id}/follow-up`);
    await openLink(await createShare(member, item, {contactId: share.contactId}), 'WhatsApp/2');
    expect((await getContact(member, share.contactId)).timeline.map(({title}) => title)).toEqual([
      'You sent First hello',
      'You followed up',
      "Tapped I'm interested",
      'Opened',
      'You sent First hello',
    ]);
  });

  test('continues on a second page', async () => {
    const share = await createShare(member, item, {recipientName: 'Maria'});
    await Promise.all(Array.from({length: 34}, () => openLink(share)));
    const {timeline, nextCursor: cursor} = await getContact(member, share.contactId);
    const older = await member.client.get(`/contacts/${share.contactId}/timeline`).query({cursor});
    expect(new Set([...timeline, ...older.body.timeline].map(({id}) => id)).size).toBe(35);
  });
});

describe('merging', () => {
  function mergeContacts(target, source) {
    return member.client.post(`/contacts/${target.id}/merge`).send({sourceContactId: source.id});
  }

  test("a contact's page suggests the others with its name", async () => {
    const [{id}, namesake] = [
      await createContact(member),
      await createContact(member, {name: 'MARÍA'}),
      await createContact(member, {name: 'Mariana'}),
      await createContact(leader),
    ];
    expect((await getContact(member, id)).namesakes).toMatchObject([{id: namesake.id}]);
  });

  test('keeps the shares, both notes and labels, and the earlier reminder', async () => {
    const target = await createContact(member, {
      label: 'from yoga',
      note: 'Wants the kit',
      reminderDate: getDateAfter(5),
    });
    const source = await createContact(member, {
      label: 'blue car',
      note: 'Call after payday',
      reminderDate: getDateAfter(2),
    });
    await createShare(member, item, {contactId: source.id});
    expect((await mergeContacts(target, source)).body).toMatchObject({
      label: 'from yoga',
      note: 'Wants the kit\nCall after payday\nblue car',
      reminderDate: getDateAfter(2),
      shareCount: 1,
      namesakes: [],
    });
  });

  test('a retry succeeds', async () => {
    const [target, source] = [await createContact(member), await createContact(member)];
    await mergeContacts(target, source).expect(200);
    expect((await mergeContacts(target, source)).status).toBe(200);
  });

  test('two opposite merges at once leave one contact', async () => {
    const [first, second] = [await createContact(member), await createContact(member)];
    await Promise.all([mergeContacts(first, second), mergeContacts(second, first)]);
    expect(await listContacts(member)).toHaveLength(1);
  });

  test('notes that are too long together are refused, not cut', async () => {
    const target = await createContact(member, {note: 'a'.repeat(limits.contactNoteLength)});
    const reply = await mergeContacts(target, await createContact(member, {note: 'b'}));
    expect(reply.body.code).toBe('merged_note_too_long');
  });

  test("another user's contact is refused", async () => {
    const reply = await mergeContacts(await createContact(member), await createContact(leader));
    expect(reply.body.code).toBe('contact_not_found');
  });
});

describe('erasing', () => {
  let name;
  let share;
  beforeEach(async () => {
    name = generateName();
    share = await createOpenedShare(member, item, {recipientName: name});
    await createShare(member, item, {contactId: share.contactId});
    await updateContact(share.contactId, {label: name, note: name}).expect(200);
  });

  test.each([
    [
      'deleting the contact',
      () => member.client.delete(`/contacts/${share.contactId}`).expect(204),
    ],
    ['deleting the account', () => member.client.delete('/me').expect(204)],
    ["the operator's command", () => runEraseRecipientCommand(database, [share.url])],
  ])('%s erases the name and keeps the link', async (_description, eraseName) => {
    await eraseName();
    expect(await findTablesContaining(name)).toEqual([]);
    await openLink(share).expect(200);
  });

  test('a deleted contact does not return to the follow-ups without a name', async () => {
    await member.client.delete(`/contacts/${share.contactId}`).expect(204);
    expect(await listFollowUps(member)).toEqual([]);
  });

  test('the command refuses an unknown link', async () => {
    await expect(runEraseRecipientCommand(database, ['Unknown1'])).rejects.toThrow('No share');
  });
});
