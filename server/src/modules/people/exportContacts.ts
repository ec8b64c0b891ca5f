import {and, desc, eq} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {selectIsoTimestamp} from '../../db/columns.ts';
import {contacts} from '../../db/schema/contacts.ts';
import {isListedContact} from '../contacts/queries.ts';
import {formatCsv} from '../exports/formatCsv.ts';
import type {CsvFile} from '../exports/schemas.ts';

export async function exportContacts(database: Database, userId: string): Promise<CsvFile> {
  const rows = await database
    .select({
      name: contacts.name,
      label: contacts.label,
      note: contacts.note,
      chatApp: contacts.chatApp,
      chatHandle: contacts.chatHandle,
      reminderDate: contacts.reminderDate,
      lastSharedAt: selectIsoTimestamp(contacts.lastSharedAt),
      createdAt: selectIsoTimestamp(contacts.createdAt),
    })
    .from(contacts)
    .where(and(eq(contacts.userId, userId), isListedContact))
    .orderBy(desc(contacts.activeAt));
  const content = formatCsv(rows, {
    name: 'Name',
    label: 'Label',
    note: 'Note',
    chatApp: 'Chat app',
    chatHandle: 'Number or username',
    reminderDate: 'Reminder',
    lastSharedAt: 'Last share',
    createdAt: 'Added',
  });
  return {fileName: 'people.csv', content};
}
