import {and, eq, gte, isNotNull, lte, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {contacts} from '../../db/schema/contacts.ts';
import type {Reminder} from './schemas.ts';

const MAX_REMINDER_COUNT = 500;

/** The earliest reminders that may still lie ahead in some time zone. */
export function listUpcomingReminders(database: Database, userId: string): Promise<Reminder[]> {
  return database
    .select({
      contactId: contacts.id,
      name: contacts.name,
      label: contacts.label,
      reminderDate: sql<string>`${contacts.reminderDate}`,
    })
    .from(contacts)
    .where(and(eq(contacts.userId, userId), gte(contacts.reminderDate, sql`current_date - 2`)))
    .orderBy(contacts.reminderDate, contacts.id)
    .limit(MAX_REMINDER_COUNT);
}

/**
 * Cancels the contact's reminder for the activity `followUpId`, and returns whether there was one.
 * A reminder that was set after `startedAt` stays: the app may confirm a sent follow-up late.
 */
export async function cancelReminder(
  transaction: Database,
  contactId: string,
  {followUpId, startedAt}: {followUpId: string; startedAt?: Date},
): Promise<boolean> {
  const update = await transaction
    .update(contacts)
    .set({
      reminderDate: null,
      cancelledReminderDate: contacts.reminderDate,
      cancellingFollowUpId: followUpId,
    })
    .where(
      and(
        eq(contacts.id, contactId),
        isNotNull(contacts.reminderDate),
        startedAt && lte(contacts.reminderSetAt, startedAt),
      ),
    );
  return update.rowCount === 1;
}

/** Reverses `cancelReminder`, unless the user has changed the reminder since. */
export async function restoreReminder(
  transaction: Database,
  contactId: string,
  followUpId: string,
): Promise<void> {
  await transaction
    .update(contacts)
    .set({
      reminderDate: contacts.cancelledReminderDate,
      cancelledReminderDate: null,
      cancellingFollowUpId: null,
    })
    .where(and(eq(contacts.id, contactId), eq(contacts.cancellingFollowUpId, followUpId)));
}
