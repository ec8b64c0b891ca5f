import {and, eq, inArray} from 'drizzle-orm';
import {getLocalDate} from '../../calendar.ts';
import type {Database} from '../../db/client.ts';
import {contacts} from '../../db/schema/contacts.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {listFollowUpScripts} from '../shares/followUpScripts.ts';
import {
  getClickedQuery,
  getDueRemindersQuery,
  getOpenedQuery,
  getUnopenedQuery,
  MAX_FOLLOW_UP_COUNT,
} from './followUpCandidates.ts';
import {describeEngagement, describeReminder, describeUnopenedShare} from './followUpReasons.ts';
import type {FollowUp} from './schemas.ts';

interface Candidate extends Pick<FollowUp, 'kind' | 'shareId' | 'reason'> {
  /** The contact's ID, or the share's if it has no name. */
  personId: string;
  clickedAt?: Date;
}

/** Every reason to follow up, in the list's order. */
async function listCandidates(
  database: Database,
  caller: MemberCaller,
  today: string,
): Promise<Candidate[]> {
  const values = {userId: caller.user.id, teamId: caller.team.id, today};
  const [clicked, reminders, opened, unopened] = await Promise.all([
    getClickedQuery(database).execute(values),
    getDueRemindersQuery(database).execute(values),
    getOpenedQuery(database).execute(values),
    getUnopenedQuery(database).execute(values),
  ]);
  return [
    ...clicked.map((row): Candidate => ({...row, kind: 'clicked', reason: `Tapped ${row.label}`})),
    ...reminders.map((row): Candidate => ({
      ...row,
      kind: 'reminder',
      reason: describeReminder(row.reminderDate, today, row.note),
    })),
    ...opened.map((row): Candidate => ({...row, kind: 'opened', reason: describeEngagement(row)})),
    ...unopened.map((row): Candidate => ({
      ...row,
      kind: 'unopened',
      reason: describeUnopenedShare(row.sentAt),
    })),
  ];
}

/** The people to contact next, each with their first reason. */
export async function listFollowUps(
  database: Database,
  caller: MemberCaller,
  timeZone: string,
): Promise<FollowUp[]> {
  const today = getLocalDate(new Date(), timeZone);
  const candidates = (await listCandidates(database, caller, today))
    .filter(({personId}, index, all) => all.findIndex(row => row.personId === personId) === index)
    .slice(0, MAX_FOLLOW_UP_COUNT);
  if (candidates.length === 0) {
    return [];
  }
  const personIds = candidates.map(candidate => candidate.personId);
  const shareIds = candidates.flatMap(candidate => candidate.shareId ?? []);
  const [people, scripts] = await Promise.all([
    database
      .select({
        id: contacts.id,
        name: contacts.name,
        label: contacts.label,
        reminderDate: contacts.reminderDate,
      })
      .from(contacts)
      .where(and(inArray(contacts.id, personIds), eq(contacts.userId, caller.user.id))),
    listFollowUpScripts(database, caller.team, shareIds),
  ]);
  return candidates.map(({personId, shareId, kind, reason, clickedAt = null}) => {
    const contact = people.find(({id}) => id === personId);
    const script = scripts.find(row => row.shareId === shareId);
    const reminderDate = contact?.reminderDate;
    return {
      kind,
      reason,
      clickedAt,
      shareId,
      contactId: contact?.id ?? null,
      recipientName: contact?.name ?? null,
      label: contact?.label ?? null,
      dueDate: reminderDate && reminderDate <= today ? reminderDate : null,
      itemId: script?.itemId ?? null,
      itemTitle: script ? (script.itemTitle ?? 'Item removed') : '',
      followUpItemId: script?.followUpItemId ?? null,
      lastOpenedAt: script?.lastOpenedAt ?? null,
    };
  });
}
