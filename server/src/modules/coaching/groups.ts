import {and, eq, gte, inArray, isNull, lt, ne, notExists, sql, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {DAYS_PER_WEEK} from '../../calendar.ts';
import type {Database} from '../../db/client.ts';
import {activities} from '../../db/schema/shares.ts';
import {memberships, type TeamRow} from '../../db/schema/teams.ts';
import {countWhere} from '../stats/activityCounts.ts';
import {selectLastActivityTime} from '../stats/lastActivity.ts';
import {getTeamWeek} from '../stats/teamPeriod.ts';
import {selectMembers} from '../teams/listMembers.ts';
import {countMembers, filterByStatus} from '../teams/members.ts';
import type {CoachingGroup, CoachingSummary, GroupPage, GroupQuery} from './schemas.ts';

const WEEK_MS = DAYS_PER_WEEK * 24 * 60 * 60 * 1000;
const BASELINE_WEEK_COUNT = 3;

interface GroupScope {
  database: Database;
  team: TeamRow;
  now: Date;
  /** Limits the activities that are read to one member's. */
  userId?: string;
}

function subtractWeeks(time: Date, weekCount: number): Date {
  return new Date(time.getTime() - weekCount * WEEK_MS);
}

function filterActivities(
  {team, userId}: GroupScope,
  kind: 'share' | 'conversion',
  since: Date,
): SQL | undefined {
  return and(
    eq(activities.teamId, team.id),
    userId === undefined ? undefined : eq(activities.userId, userId),
    eq(activities.kind, kind),
    gte(activities.at, since),
  );
}

/** The shares of the last 7 days are under half of the average of the three weeks before. */
function filterSlowingDown(scope: GroupScope): SQL {
  const weekAgo = subtractWeeks(scope.now, 1);
  const recentCount = countWhere(gte(activities.at, weekAgo));
  const baselineCount = countWhere(lt(activities.at, weekAgo));
  return inArray(
    memberships.userId,
    scope.database
      .select({userId: activities.userId})
      .from(activities)
      .where(filterActivities(scope, 'share', subtractWeeks(weekAgo, BASELINE_WEEK_COUNT)))
      .groupBy(activities.userId)
      .having(lt(sql`2 * ${BASELINE_WEEK_COUNT} * ${recentCount}`, baselineCount)),
  );
}

/** The member converted someone in the last 7 days, and never before on this team. */
function filterFirstConversion(scope: GroupScope): SQL {
  const {database, team, now} = scope;
  const weekAgo = subtractWeeks(now, 1);
  const earlier = alias(activities, 'earlier');
  const earlierConversions = database
    .select({userId: earlier.userId})
    .from(earlier)
    .where(
      and(
        eq(earlier.userId, activities.userId),
        eq(earlier.teamId, team.id),
        eq(earlier.kind, 'conversion'),
        lt(earlier.at, weekAgo),
      ),
    );
  return inArray(
    memberships.userId,
    database
      .select({userId: activities.userId})
      .from(activities)
      .where(and(filterActivities(scope, 'conversion', weekAgo), notExists(earlierConversions))),
  );
}

const groupRules: Record<CoachingGroup, (scope: GroupScope) => SQL> = {
  slowing_down: filterSlowingDown,
  not_started: () => isNull(selectLastActivityTime('share')),
  new: ({now}) => gte(memberships.joinedAt, subtractWeeks(now, 1)),
  first_conversion: filterFirstConversion,
};

/** Selects the memberships in `group`. A member can be in several groups, and the owner is in none. */
export function filterByGroup(scope: GroupScope, group: CoachingGroup): SQL | undefined {
  const {team, userId} = scope;
  return and(
    filterByStatus(team.id, 'active'),
    ne(memberships.userId, team.leaderId),
    userId === undefined ? undefined : eq(memberships.userId, userId),
    groupRules[group](scope),
  );
}

export async function getCoachingSummary(
  database: Database,
  team: TeamRow,
  timeZone: string,
  now = new Date(),
): Promise<CoachingSummary> {
  const scope = {database, team, now};
  const countGroup = async (group: CoachingGroup): Promise<number> =>
    database.$count(memberships, filterByGroup(scope, group));
  const sendersThisWeek = database
    .select({userId: activities.userId})
    .from(activities)
    .where(filterActivities(scope, 'share', getTeamWeek(team.id, {timeZone}, now).start));
  const hasSharedThisWeek = and(
    filterByStatus(team.id, 'active'),
    inArray(memberships.userId, sendersThisWeek),
  );
  // Each of these three reads an index entry or more for every member, so they run side by side.
  const [sharedThisWeekCount, slowingDownCount, notStartedCount] = await Promise.all([
    database.$count(memberships, hasSharedThisWeek),
    countGroup('slowing_down'),
    countGroup('not_started'),
  ]);
  return {
    memberCount: await countMembers(database, team.id, 'active'),
    sharedThisWeekCount,
    countsByGroup: {
      slowing_down: slowingDownCount,
      not_started: notStartedCount,
      new: await countGroup('new'),
      first_conversion: await countGroup('first_conversion'),
    },
  };
}

export async function listGroupMembers(
  database: Database,
  team: TeamRow,
  {group, cursor}: GroupQuery,
  now = new Date(),
): Promise<GroupPage> {
  const filter = filterByGroup({database, team, now}, group);
  const {members, nextCursor} = await selectMembers(database, team, filter, cursor);
  const userIds = members.map(member => member.userId);
  const rows = await database
    .select({userId: memberships.userId, lastSharedAt: selectLastActivityTime('share')})
    .from(memberships)
    .where(and(eq(memberships.teamId, team.id), inArray(memberships.userId, userIds)));
  const timesByUserId = new Map(rows.map(row => [row.userId, row.lastSharedAt]));
  return {
    members: members.map(member => ({
      ...member,
      lastSharedAt: timesByUserId.get(member.userId) ?? null,
    })),
    nextCursor,
  };
}
