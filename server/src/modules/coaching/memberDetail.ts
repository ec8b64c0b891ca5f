import {and, count, eq} from 'drizzle-orm';
import {addDays, DAYS_PER_WEEK} from '../../calendar.ts';
import type {Database} from '../../db/client.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {activities, shares} from '../../db/schema/shares.ts';
import {memberships, type TeamRow} from '../../db/schema/teams.ts';
import {getChecklist} from '../playbook/checklist.ts';
import {countActivitiesByDay, getPeriod, sumCounts} from '../stats/activityCounts.ts';
import {selectLastActivityTime} from '../stats/lastActivity.ts';
import {calculatePercent} from '../stats/percent.ts';
import {clickedCountColumn, filterShares, openedCountColumn} from '../stats/teamPeriod.ts';
import {resolveWeekStart} from '../stats/week.ts';
import {createMemberNotFoundError} from '../teams/errors.ts';
import {selectMembers} from '../teams/listMembers.ts';
import {getActiveMembership} from '../teams/members.ts';
import {filterByGroup} from './groups.ts';
import {coachingGroups, type CoachingGroup, type MemberDetail} from './schemas.ts';

const WEEK_COUNT = 4;

type RecentResults = Pick<
  MemberDetail,
  'weeks' | 'openRatePct' | 'clickRatePct' | 'followUpCount' | 'conversionCount'
>;

async function getRecentResults(
  database: Database,
  {teamId, userId}: {teamId: string; userId: string},
  timeZone: string,
  now: Date,
): Promise<RecentResults> {
  const firstDate = addDays(resolveWeekStart({timeZone}, now), (1 - WEEK_COUNT) * DAYS_PER_WEEK);
  const range = {firstDate, dayCount: WEEK_COUNT * DAYS_PER_WEEK, timeZone};
  const isOwnActivity = and(eq(activities.userId, userId), eq(activities.teamId, teamId));
  const days = await countActivitiesByDay(database, isOwnActivity, range);
  const {shareCount, openedCount, clickedCount} = getOnlyRow(
    await database
      .select({
        shareCount: count(),
        openedCount: openedCountColumn,
        clickedCount: clickedCountColumn,
      })
      .from(shares)
      .where(and(eq(shares.userId, userId), filterShares({teamId, ...getPeriod(range)}))),
  );
  const {followUpCount, conversionCount} = sumCounts(days);
  return {
    weeks: Array.from({length: WEEK_COUNT}, (_, weekIndex) => {
      const dayIndex = weekIndex * DAYS_PER_WEEK;
      const counts = sumCounts(days.slice(dayIndex, dayIndex + DAYS_PER_WEEK));
      return {weekStart: addDays(firstDate, dayIndex), shareCount: counts.shareCount};
    }),
    openRatePct: shareCount > 0 ? calculatePercent(openedCount, shareCount) : null,
    clickRatePct: shareCount > 0 ? calculatePercent(clickedCount, shareCount) : null,
    followUpCount,
    conversionCount,
  };
}

/** Counts only: a leader never sees a member's recipients, contacts, notes or field values. */
export async function getMemberDetail(
  database: Database,
  team: TeamRow,
  userId: string,
  timeZone: string,
  now = new Date(),
): Promise<MemberDetail> {
  const membership = await getActiveMembership(database, team.id, userId);
  const isMembership = eq(memberships.id, membership.id);
  const [member] = (await selectMembers(database, team, isMembership)).members;
  const [times] = await database
    .select({lastSharedAt: selectLastActivityTime('share'), lastActiveAt: selectLastActivityTime()})
    .from(memberships)
    .where(isMembership);
  if (!member || !times) {
    throw createMemberNotFoundError(userId);
  }
  const groups: CoachingGroup[] = [];
  for (const group of coachingGroups) {
    const filter = filterByGroup({database, team, now, userId}, group);
    if ((await database.$count(memberships, filter)) > 0) {
      groups.push(group);
    }
  }
  const {steps, fields} = await getChecklist(database, membership);
  return {
    member,
    groups,
    ...times,
    ...(await getRecentResults(database, membership, timeZone, now)),
    playbook: {doneCount: steps.filter(step => step.isDone).length, stepCount: steps.length},
    fields,
  };
}
