import {randomUUID} from 'node:crypto';
import moment from 'moment-timezone';
import type {contacts} from '../../src/db/schema/contacts.ts';
import type {DemoShare} from './shareHistory.ts';

type ContactValues = typeof contacts.$inferInsert;

function getDateAfter(dayCount: number): string {
  return moment().add(dayCount, 'days').format('YYYY-MM-DD');
}

/** What the user wrote about some people, by `DemoShare.personKey` or else by name. */
function listDetails(): Record<string, Partial<ContactValues>> {
  return {
    Maria: {
      label: 'from yoga',
      note: 'Call after payday\nWants the starter kit.',
      chatApp: 'whatsapp',
      chatHandle: '+1 202 555 0143',
      reminderDate: getDateAfter(0),
    },
    'second Maria': {label: "Tom's sister"},
    Sam: {chatApp: 'instagram', chatHandle: '@sam.example', note: 'Training for a half marathon.'},
    Luis: {label: 'neighbor', reminderDate: getDateAfter(12)},
    Carmen: {label: 'school run', note: 'Back from vacation soon.', reminderDate: getDateAfter(3)},
  };
}

/** One contact for each person in `history`, and the contact's ID for each of its shares. */
export function buildDemoContacts(
  userId: string,
  history: DemoShare[],
): {rows: ContactValues[]; contactIds: (string | null)[]} {
  const details = listDetails();
  const rowsByKey = new Map<string, ContactValues & {createdAt: Date; lastSharedAt: Date}>();
  const contactIds = history.map(({recipientName: name, personKey, createdAt}) => {
    if (!name) {
      return null;
    }
    const key = personKey ?? name;
    const row = rowsByKey.get(key) ?? {
      ...details[key],
      id: randomUUID(),
      userId,
      name,
      isEdited: key in details,
      reminderSetAt: createdAt,
      createdAt,
      lastSharedAt: createdAt,
    };
    row.createdAt = createdAt < row.createdAt ? createdAt : row.createdAt;
    row.lastSharedAt = createdAt > row.lastSharedAt ? createdAt : row.lastSharedAt;
    rowsByKey.set(key, row);
    return row.id;
  });
  return {rows: [...rowsByKey.values()], contactIds};
}
