import {desc, eq} from 'drizzle-orm';
import {addDays} from '../../calendar.ts';
import type {Database} from '../../db/client.ts';
import {activities} from '../../db/schema/shares.ts';
import {streakCheckpoints} from '../../db/schema/streaks.ts';
import type {TeamRow} from '../../db/schema/teams.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {countActivitiesByDay} from './activityCounts.ts';
import type {ActivityCounts, DayCounts} from './schemas.ts';

const DAYS_PER_BATCH = 14;

type Goals = Pick<TeamRow, 'dailyShareGoal' | 'dailyFollowUpGoal'>;

type StreakCheckpoint = typeof streakCheckpoints.$inferSelect;

/** If both goals are 0, a day needs one share or follow-up: idle days never extend a streak. */
export function areGoalsMet({shareCount, followUpCount}: ActivityCounts, goals: Goals): boolean {
  return (
    shareCount >= goals.dailyShareGoal &&
    followUpCount >= goals.dailyFollowUpGoal &&
    shareCount + followUpCount > 0
  );
}

/** The goals may have changed on any day since `earlierGoals`, so the lower of each pair applies. */
function getLowerGoals(team: Goals, earlierGoals: Goals = team): Goals {
  return {
    dailyShareGoal: Math.min(team.dailyShareGoal, earlierGoals.dailyShareGoal),
    dailyFollowUpGoal: Math.min(team.dailyFollowUpGoal, earlierGoals.dailyFollowUpGoal),
  };
}

/** One for each time zone that the member has been in, latest first. */
function listCheckpoints(database: Database, membershipId: string): Promise<StreakCheckpoint[]> {
  return database
    .select()
    .from(streakCheckpoints)
    .where(eq(streakCheckpoints.membershipId, membershipId))
    .orderBy(desc(streakCheckpoints.lastDate));
}

/** Yields the user's counts on `lastDate` and on each day before it, without end. */
async function* iterateDaysBackward(
  database: Database,
  userId: string,
  timeZone: string,
  lastDate: string,
): AsyncGenerator<DayCounts> {
  for (let dayOffset = 1 - DAYS_PER_BATCH; ; dayOffset -= DAYS_PER_BATCH) {
    const range = {firstDate: addDays(lastDate, dayOffset), dayCount: DAYS_PER_BATCH, timeZone};
    yield* (
      await countActivitiesByDay(database, eq(activities.userId, userId), range)
    ).toReversed();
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
  const storedCheckpoints = await listCheckpoints(database, caller.membership.id);
  const checkpoints = storedCheckpoints.map(checkpoint => rewindCheckpoint(checkpoint, lastDate));
  const goals = getLowerGoals(caller.team, checkpoints[0]);
  const continuedCounts: number[] = [];
  let dayCount = 0;
  for await (const day of iterateDaysBackward(database, caller.user.id, timeZone, lastDate)) {
    const dayCheckpoints = checkpoints.filter(checkpoint => checkpoint.lastDate === day.date);
    continuedCounts.push(...dayCheckpoints.map(checkpoint => dayCount + checkpoint.dayCount));
    const isCovered = dayCheckpoints.some(checkpoint => checkpoint.timeZone === timeZone);
    if (isCovered || !areGoalsMet(day, goals)) {
      break;
    }
    dayCount += 1;
  }
  return Math.max(dayCount, ...continuedCounts);
}

/**
 * Returns the streak at the end of the finished day `lastDate`, and stores it. A stored day is
 * final: a request costs the same however long the streak is, and raised goals do not erase it.
 */
export async function advanceStreak(
  database: Database,
  caller: MemberCaller,
  timeZone: string,
  lastDate: string,
  checkpoint: StreakCheckpoint | null,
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
