import {and, desc, eq, inArray, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {users} from '../../db/schema/accounts.ts';
import {subscriptions} from '../../db/schema/subscriptions.ts';
import {memberships, teams, type MembershipRow, type TeamRow} from '../../db/schema/teams.ts';
import {uploads} from '../../db/schema/uploads.ts';
import {buildSearchKey} from '../../db/searchKey.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {filterByCursor, splitPage} from '../../http/cursor.ts';
import {rooms} from '../../realtime/rooms.ts';
import {discardUploads} from '../media/service.ts';
import {
  evaluateSubscription,
  getSubscription,
  isCurrentSubscription,
  isSubscribed,
} from '../subscriptions/status.ts';
import {createLeaderRequiredError, createMemberNotFoundError} from './errors.ts';
import {lockTeam, runAsLeader} from './lockTeam.ts';
import type {MemberPage, MemberQuery} from './schemas.ts';

type MembershipStatus = MembershipRow['status'];

const PAGE_SIZE = 50;

function filterByStatus(teamId: string, status: MembershipStatus): SQL | undefined {
  return and(eq(memberships.teamId, teamId), eq(memberships.status, status));
}

function filterByUser(teamId: string, userId: string, status: MembershipStatus): SQL | undefined {
  return and(filterByStatus(teamId, status), eq(memberships.userId, userId));
}

function filterByName(search: string): SQL | undefined {
  const words = [...new Set(search.split(/\s+/).filter(Boolean))];
  const nameKey = buildSearchKey(sql`${users.displayName}`);
  return and(
    ...words.map(word => sql`strpos(${nameKey}, ${buildSearchKey(sql`${word}::text`)}) > 0`),
  );
}

export async function countMembers(
  database: Database,
  teamId: string,
  status: MembershipStatus,
): Promise<number> {
  return database.$count(memberships, filterByStatus(teamId, status));
}

/** Only the leader sees the member list, so only the leader's devices are told. */
export function publishRosterChange({publisher}: Dependencies, teamId: string): void {
  publisher.publishEvent(rooms.forRole(teamId, 'leader'), 'team:updated', {teamId});
}

/** Lists the newest members first. */
export async function listMembers(
  database: Database,
  team: TeamRow,
  {status, search, cursor}: MemberQuery,
): Promise<MemberPage> {
  const sortColumns = {id: memberships.id, createdAt: memberships.joinedAt};
  const rows = await database
    .select({
      ...sortColumns,
      userId: users.id,
      displayName: users.displayName,
      role: memberships.role,
      subscription: subscriptions,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(subscriptions, isCurrentSubscription)
    .where(
      and(
        filterByStatus(team.id, status),
        filterByName(search),
        filterByCursor(sortColumns, cursor),
      ),
    )
    .orderBy(desc(memberships.joinedAt), desc(memberships.id))
    .limit(PAGE_SIZE + 1);

  const {page, nextCursor} = splitPage(rows, PAGE_SIZE);
  const now = new Date();
  return {
    members: page.map(row => ({
      ...row,
      status,
      joinedAt: row.createdAt,
      isSubscribed: isSubscribed(evaluateSubscription(row.subscription, team, now)),
    })),
    nextCursor,
    activeCount: await countMembers(database, team.id, 'active'),
    removedCount: await countMembers(database, team.id, 'removed'),
  };
}

/** Deletes the user's active membership under the team's lock. Throws if they lead the team. */
export async function deleteMembership(
  transaction: Database,
  teamId: string,
  userId: string,
): Promise<void> {
  if ((await lockTeam(transaction, teamId))?.leaderId === userId) {
    throw createLeaderRequiredError(userId);
  }
  await transaction.delete(memberships).where(filterByUser(teamId, userId, 'active'));
}

export async function leaveTeam(
  dependencies: Dependencies,
  {team, user}: MemberCaller,
): Promise<void> {
  await dependencies.database.transaction(transaction =>
    deleteMembership(transaction, team.id, user.id),
  );
  dependencies.publisher.disconnectRoom(rooms.forAccount(user.id));
  publishRosterChange(dependencies, team.id);
}

/** The membership stays, with status `removed`, which keeps the user from joining again. */
export async function removeMember(
  dependencies: Dependencies,
  caller: MemberCaller,
  userId: string,
): Promise<void> {
  if (userId === caller.user.id) {
    throw createLeaderRequiredError(userId);
  }
  const {rowCount} = await runAsLeader(dependencies.database, caller, async transaction =>
    transaction
      .update(memberships)
      .set({status: 'removed'})
      .where(filterByUser(caller.team.id, userId, 'active')),
  );
  if (rowCount === 0) {
    throw createMemberNotFoundError(userId);
  }
  dependencies.publisher.disconnectRoom(rooms.forAccount(userId));
  publishRosterChange(dependencies, caller.team.id);
}

export async function allowRejoin(
  dependencies: Dependencies,
  caller: MemberCaller,
  userId: string,
): Promise<void> {
  const {rowCount} = await runAsLeader(dependencies.database, caller, async transaction =>
    transaction.delete(memberships).where(filterByUser(caller.team.id, userId, 'removed')),
  );
  if (rowCount === 0) {
    throw createMemberNotFoundError(userId);
  }
  publishRosterChange(dependencies, caller.team.id);
}

export async function transferTeam(
  {database, publisher}: Dependencies,
  caller: MemberCaller,
  successorId: string,
): Promise<void> {
  const teamId = caller.team.id;
  await runAsLeader(database, caller, async transaction => {
    const isSuccessor = filterByUser(teamId, successorId, 'active');
    if ((await transaction.$count(memberships, isSuccessor)) === 0) {
      throw createMemberNotFoundError(successorId);
    }
    if (!isSubscribed(await getSubscription(transaction, successorId))) {
      throw new ApiError({
        status: 409,
        code: 'successor_not_subscribed',
        title: 'Only a member with an active subscription can lead the team.',
        detail: `User ${successorId} has no active or grace subscription`,
      });
    }
    await transaction
      .update(memberships)
      .set({role: 'member'})
      .where(eq(memberships.id, caller.membership.id));
    await transaction.update(memberships).set({role: 'leader'}).where(isSuccessor);
    // Only the previous leader could finish these. Items report them, hence the new revision.
    await discardUploads(
      transaction,
      and(eq(uploads.teamId, teamId), inArray(uploads.status, ['uploading', 'ready'])),
    );
    await transaction
      .update(teams)
      .set({leaderId: successorId, libraryRevision: sql`${teams.libraryRevision} + 1`})
      .where(eq(teams.id, teamId));
  });
  publisher.disconnectRoom(rooms.forAccount(caller.user.id));
  publisher.disconnectRoom(rooms.forAccount(successorId));
  publisher.publishEvent(rooms.forTeam(teamId), 'team:updated', {teamId});
}
