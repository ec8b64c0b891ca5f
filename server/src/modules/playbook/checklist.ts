import {and, asc, eq, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {users} from '../../db/schema/accounts.ts';
import {memberFields, memberFieldValues} from '../../db/schema/memberFields.ts';
import {playbookProgress} from '../../db/schema/playbook.ts';
import {memberships, type MembershipRow} from '../../db/schema/teams.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {selectLastActivityTime} from '../stats/lastActivity.ts';
import {listPlaybookItemIds} from './playbookItems.ts';
import type {Playbook, PlaybookStep, ProgressUpdate} from './schemas.ts';

interface Checklist {
  steps: PlaybookStep[];
  isOnboarded: boolean;
  fields: {name: string; hasValue: boolean}[];
}

async function listFields(
  database: Database,
  {teamId, userId}: MembershipRow,
): Promise<Checklist['fields']> {
  const rows = await database
    .select({name: memberFields.name, key: memberFields.key, values: memberFieldValues.valuesByKey})
    .from(memberFields)
    .leftJoin(
      memberFieldValues,
      and(eq(memberFieldValues.teamId, teamId), eq(memberFieldValues.userId, userId)),
    )
    .where(eq(memberFields.teamId, teamId))
    .orderBy(asc(memberFields.createdAt));
  return rows.map(({name, key, values}) => ({name, hasValue: Object.hasOwn(values ?? {}, key)}));
}

export async function getChecklist(
  database: Database,
  membership: MembershipRow,
): Promise<Checklist> {
  const [member] = await database
    .select({progress: playbookProgress, lastSharedAt: selectLastActivityTime('share')})
    .from(memberships)
    .leftJoin(playbookProgress, eq(playbookProgress.membershipId, memberships.id))
    .where(eq(memberships.id, membership.id));
  const {openedItemIds = [], hasKeyboard = false, isOnboarded = false} = member?.progress ?? {};
  const itemIds = await listPlaybookItemIds(database, membership.teamId);
  const fields = await listFields(database, membership);

  const steps = itemIds.map((itemId): PlaybookStep => ({
    kind: 'item',
    itemId,
    isDone: openedItemIds.includes(itemId),
  }));
  if (fields.length > 0) {
    steps.push({kind: 'links', itemId: null, isDone: fields.every(field => field.hasValue)});
  }
  steps.push(
    {kind: 'keyboard', itemId: null, isDone: hasKeyboard},
    {kind: 'share', itemId: null, isDone: Boolean(member?.lastSharedAt)},
  );
  return {steps, isOnboarded, fields};
}

/** Progress only grows. An item outside "Start here" is ignored, so that a row stays small. */
export async function saveProgress(
  database: Database,
  membership: MembershipRow,
  {openedItemId, ...flags}: ProgressUpdate,
): Promise<void> {
  const itemIds = await listPlaybookItemIds(database, membership.teamId);
  const openedItemIds = itemIds.filter(itemId => itemId === openedItemId);
  await database
    .insert(playbookProgress)
    .values({membershipId: membership.id, openedItemIds, ...flags})
    .onConflictDoUpdate({
      target: playbookProgress.membershipId,
      set: {
        ...flags,
        openedItemIds: sql`array(select distinct unnest(${playbookProgress.openedItemIds} || ${sql.param(openedItemIds)}::uuid[]))`,
      },
    });
}

/** Stores a finished checklist, so that a step added later does not make the member new again. */
export async function getPlaybook(
  database: Database,
  {membership, team, permissions}: MemberCaller,
): Promise<Playbook> {
  const {steps, isOnboarded} = await getChecklist(database, membership);
  const isFinished = steps.every(step => step.isDone);
  if (isFinished && !isOnboarded) {
    await saveProgress(database, membership, {isOnboarded: true});
  }
  const [owner] = await database
    .select({displayName: users.displayName})
    .from(users)
    .where(eq(users.id, team.leaderId));
  return {
    steps,
    ownerName: owner?.displayName ?? null,
    isShownOnHome: !isFinished && !isOnboarded && !permissions.includes('editLibrary'),
  };
}
