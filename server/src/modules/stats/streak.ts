import {and, desc, eq, sql} from 'drizzle-orm';
import {addDays, countDaysBetween, getLocalDate} from '../../calendar.ts';
import type {Database} from '../../db/client.ts';
import {definePreparedQuery} from '../../db/definePreparedQuery.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {activities} from '../../db/schema/shares.ts';
import {streakCheckpoints} from '../../db/schema/streaks.ts';
import {memberships, teams, type TeamRow} from '../../db/schema/teams.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {getLowestGoals, loadGoalHistory, type Goals} from '../teams/goals.ts';
import {countActivitiesByDay, getPeriod, type DayRange} from './activityCounts.ts';
import type {ActivityCounts, DayCounts} from './schemas.ts';

const DAYS_PER_BATCH = 14;

/** `goals` are the lowest that were in force during the day. */
type DayWithGoals = DayCounts & {goals: Goals};

type StreakCheckpoint = typeof streakCheckpoints.$inferSelect;

/** If both goals are 0, a day needs one share or follow-up: idle days never extend a streak. */
export function areGoalsMet({shareCount, followUpCount}: ActivityCounts, goals: Goals): boolean {
  return (
    shareCount >= goals.dailyShareGoal &&
    followUpCount >= goals.dailyFollowUpGoal &&
    shareCount + followUpCount > 0
  );
}

/** Oldest day first. */
async function listDaysWithGoals(
  database: Database,
  userId: string,
  team: TeamRow,
  range: DayRange,
): Promise<DayWithGoals[]> {
  const days = await countActivitiesByDay(database, eq(activities.userId, userId), range);
  const getGoals = await loadGoalHistory(database, team, getPeriod(range).start);
  return days.map(day => ({
    ...day,
    goals: getGoals(getPeriod({...range, firstDate: day.date, dayCount: 1})),
  }));
}

/**
 * A checkpoint is written on the day after its `lastDate`, so its goals were in force then. This
 * covers the changes from before `replaced_goals` existed.
 */
function isDayEarned(day: DayWithGoals, checkpoints: StreakCheckpoint[]): boolean {
  const writtenThatDay = checkpoints.filter(({lastDate}) => addDays(lastDate, 1) === day.date);
  return areGoalsMet(day, getLowestGoals([day.goals, ...writtenThatDay]));
}

/** One for each time zone that the member has been in, latest first. */
const getCheckpointsQuery = definePreparedQuery(database =>
  database
    .select()
    .from(streakCheckpoints)
    .where(eq(streakCheckpoints.membershipId, sql.placeholder('membershipId')))
    .orderBy(desc(streakCheckpoints.lastDate))
    .prepare('list_streak_checkpoints'),
);

/** Yields the user's counts on `lastDate` and on each day before it, without end. */
async function* iterateDaysBackward(
  database: Database,
  {user, team}: MemberCaller,
  timeZone: string,
  lastDate: string,
): AsyncGenerator<DayWithGoals> {
  for (let dayOffset = 1 - DAYS_PER_BATCH; ; dayOffset -= DAYS_PER_BATCH) {
    const range = {firstDate: addDays(lastDate, dayOffset), dayCount: DAYS_PER_BATCH, timeZone};
    yield* (await listDaysWithGoals(database, user.id, team, range)).toReversed();
  }
}

/** A `checkpoint` from a zone to the east can be a day ahead. Its streak covers `lastDate` too. */
function rewindCheckpoint(checkpoint: StreakCheckpoint, lastDate: string): StreakCheckpoint {
  const isDayAhead = checkpoint.lastDate === addDays(lastDate, 1) && checkpoint.dayCount > 0;
  return isDayAhead ? {...checkpoint, lastDate, dayCount: checkpoint.dayCount - 1} : checkpoint;
}

/**
 * Counts back from `lastDate` until a day misses the goals or `timeZone`'s checkpoint covers it.
 * Another zone's checkpoint on the way continues the streak too, so that travel keeps the days
 * earned, although their activities may fall on other dates in `timeZone`.
 */
async function countStreakDays(
  database: Database,
  caller: MemberCaller,
  timeZone: string,
  lastDate: string,
): Promise<number> {
  const storedCheckpoints = await getCheckpointsQuery(database).execute({
    membershipId: caller.membership.id,
  });
  const checkpoints = storedCheckpoints.map(checkpoint => rewindCheckpoint(checkpoint, lastDate));
  const continuedCounts: number[] = [];
  let dayCount = 0;
  for await (const day of iterateDaysBackward(database, caller, timeZone, lastDate)) {
    const dayCheckpoints = checkpoints.filter(checkpoint => checkpoint.lastDate === day.date);
    continuedCounts.push(...dayCheckpoints.map(checkpoint => dayCount + checkpoint.dayCount));
    const isCovered = dayCheckpoints.some(checkpoint => checkpoint.timeZone === timeZone);
    if (isCovered || !isDayEarned(day, storedCheckpoints)) {
      break;
    }
    dayCount += 1;
  }
  return Math.max(dayCount, ...continuedCounts);
}

/**
 * Returns the streak at the end of the finished day `lastDate`, and stores it, so that a request
 * costs the same however long the streak is. Only `reviseStreaks` changes a stored day.
 */
export async function advanceStreak(
  database: Database,
  caller: MemberCaller,
  timeZone: string,
  lastDate: string,
  checkpoint: Pick<StreakCheckpoint, 'lastDate' | 'dayCount'> | null,
): Promise<number> {
  if (checkpoint?.lastDate === lastDate) {
    return checkpoint.dayCount;
  }
  const dayCount = await countStreakDays(database, caller, timeZone, lastDate);
  const {dailyShareGoal, dailyFollowUpGoal} = caller.team;
  const values = {lastDate, dayCount, dailyShareGoal, dailyFollowUpGoal};
  await database
    .insert(streakCheckpoints)
    .values({membershipId: caller.membership.id, timeZone, ...values})
    .onConflictDoUpdate({
      target: [streakCheckpoints.membershipId, streakCheckpoints.timeZone],
      set: values,
    });
  return dayCount;
}

/** Call it after deleting an activity of `deletedActivityAt`: its day may no longer meet the goals. */
export async function reviseStreaks(
  transaction: Database,
  userId: string,
  deletedActivityAt: Date,
): Promise<void> {
  const rows = await transaction
    .select({checkpoint: streakCheckpoints, team: teams})
    .from(streakCheckpoints)
    .innerJoin(memberships, eq(memberships.id, streakCheckpoints.membershipId))
    .innerJoin(teams, eq(teams.id, memberships.teamId))
    .where(eq(memberships.userId, userId));
  for (const {checkpoint, team} of rows) {
    const {membershipId, timeZone, lastDate, dayCount} = checkpoint;
    const date = getLocalDate(deletedActivityAt, timeZone);
    const laterDayCount = countDaysBetween(date, lastDate);
    const isInStreak = laterDayCount >= 0 && laterDayCount < dayCount;
    if (!isInStreak) {
      continue;
    }
    const range = {firstDate: date, dayCount: 1, timeZone};
    const day = getOnlyRow(await listDaysWithGoals(transaction, userId, team, range));
    if (!areGoalsMet(day, day.goals)) {
      await transaction
        .update(streakCheckpoints)
        .set({dayCount: laterDayCount})
        .where(
          and(
            eq(streakCheckpoints.membershipId, membershipId),
            eq(streakCheckpoints.timeZone, timeZone),
          ),
        );
    }
  }
}
