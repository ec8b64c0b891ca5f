import {eq, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {users} from '../../db/schema/accounts.ts';
import {memberships, teams, type MembershipRow, type TeamRow} from '../../db/schema/teams.ts';
import type {Dependencies} from '../../dependencies.ts';
import {formatCount} from '../../format.ts';
import {accessProblems} from '../../http/access.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {Caller} from '../../http/caller.ts';
import type {RateLimit} from '../../http/rateLimiter.ts';
import {limits} from '../../limits.ts';
import {getAccountRoom} from '../../realtime/rooms.ts';
import {evaluateSubscription, isSubscribed} from '../subscriptions/status.ts';
import {lockAccount} from '../users/lockAccount.ts';
import {createAlreadyOnTeamError} from './errors.ts';
import {parseJoinCode} from './joinCode.ts';
import {lockTeam} from './lockTeam.ts';
import {countMembers, filterByUser, insertMembership, publishMembersChange} from './members.ts';
import {restoreRemoval} from './retainedRemovals.ts';
import {runTeamTransaction} from './runTeamTransaction.ts';
import type {Invite, InvitePreview} from './schemas.ts';

const INVITE_TOKEN_PATTERN = /^[\w-]{1,64}$/;

const failedLookupsPerUser: RateLimit = {
  name: 'failed_invite_lookups_per_user',
  maxCount: 20,
  windowSec: 60 * 60,
  formatTitle: maxCount =>
    `You've tried ${maxCount} wrong codes in an hour. Check the code with your leader and try later.`,
};

interface InvitingTeam {
  team: TeamRow;
  leaderName: string | null;
}

function createInviteNotFoundError(): ApiError {
  return new ApiError({
    status: 404,
    code: 'invite_not_found',
    title: 'Code not found',
    detail: 'No team has body.joinCode or body.inviteToken',
    fieldErrors: [{field: 'joinCode', message: 'Code not found'}],
  });
}

/** Undefined if the invite is malformed. */
function createInviteFilter({joinCode = '', inviteToken = ''}: Invite): SQL | undefined {
  const parsedCode = parseJoinCode(joinCode);
  if (parsedCode) {
    return eq(teams.joinCode, parsedCode);
  }
  return INVITE_TOKEN_PATTERN.test(inviteToken) ? eq(teams.inviteToken, inviteToken) : undefined;
}

export async function findInvitingTeam(
  database: Database,
  invite: Invite,
): Promise<InvitingTeam | undefined> {
  const filter = createInviteFilter(invite);
  if (!filter) {
    return undefined;
  }
  const [row] = await database
    .select({team: teams, leaderName: users.displayName})
    .from(teams)
    .innerJoin(users, eq(users.id, teams.leaderId))
    .where(filter);
  return row;
}

/** Like `findInvitingTeam`, but a miss throws and counts against the user's limit. */
async function getInvitingTeam(
  {config, database, rateLimiter}: Dependencies,
  user: Caller['user'],
  invite: Invite,
): Promise<InvitingTeam> {
  await rateLimiter.consume(failedLookupsPerUser, user.id);
  const invitingTeam = await findInvitingTeam(database, invite);
  if (!invitingTeam) {
    throw createInviteNotFoundError();
  }
  await rateLimiter.refund(failedLookupsPerUser, user.id);
  await restoreRemoval(database, config.SECRET_KEY, invitingTeam.team.id, user);
  return invitingTeam;
}

/** Throws for every obstacle that a subscription would not remove. Returns the team's size. */
async function checkEligibility(
  database: Database,
  caller: Caller,
  teamId: string,
): Promise<number> {
  const userId = caller.user.id;
  if (caller.membership) {
    const isSameTeam = caller.membership.teamId === teamId;
    throw new ApiError({...createAlreadyOnTeamError(userId).problem, isSameTeam});
  }
  if ((await database.$count(memberships, filterByUser(teamId, userId, 'removed'))) > 0) {
    throw new ApiError({
      status: 403,
      code: 'removed_from_team',
      title: 'You were removed from this team. Ask its leader to allow you back.',
      detail: `User ${userId} has a membership with status "removed"`,
    });
  }
  const memberCount = await countMembers(database, teamId, 'active');
  if (memberCount >= limits.membersPerTeam) {
    throw new ApiError({
      status: 409,
      code: 'team_full',
      title: `This team is full. A team can have ${formatCount(limits.membersPerTeam)} members.`,
      detail: `The team has ${memberCount} active memberships`,
    });
  }
  return memberCount;
}

function isSubscriptionRequired(caller: Caller, team: TeamRow): boolean {
  const teamGrant = evaluateSubscription(null, team, new Date());
  return !isSubscribed(caller.subscription) && !isSubscribed(teamGrant);
}

export async function lookUpInvite(
  dependencies: Dependencies,
  caller: Caller,
  invite: Invite,
): Promise<InvitePreview> {
  const {team, leaderName} = await getInvitingTeam(dependencies, caller.user, invite);
  return {
    teamName: team.name,
    leaderName,
    memberCount: await checkEligibility(dependencies.database, caller, team.id),
    isSubscriptionRequired: isSubscriptionRequired(caller, team),
  };
}

export async function joinTeam(
  dependencies: Dependencies,
  caller: Caller,
  invite: Invite,
): Promise<MembershipRow> {
  const userId = caller.user.id;
  const {id: teamId, inviteToken} = (await getInvitingTeam(dependencies, caller.user, invite)).team;

  const membership = await runTeamTransaction(dependencies.database, teamId, async transaction => {
    await lockAccount(transaction, userId);
    const team = await lockTeam(transaction, teamId);
    // The team may have been deleted, or its invite regenerated, since the lookup.
    if (team?.inviteToken !== inviteToken) {
      throw createInviteNotFoundError();
    }
    await checkEligibility(transaction, caller, teamId);
    if (isSubscriptionRequired(caller, team)) {
      throw new ApiError(accessProblems.subscription);
    }
    return insertMembership(transaction, {teamId, userId, role: 'member'});
  });
  dependencies.publisher.disconnectRoom(getAccountRoom(userId));
  publishMembersChange(dependencies, teamId);
  return membership;
}
