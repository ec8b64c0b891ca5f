import {eq} from 'drizzle-orm';
import {addDays} from '../../calendar.ts';
import type {Database} from '../../db/client.ts';
import {activities} from '../../db/schema/shares.ts';
import {streakCheckpoints} from '../../db/schema/streaks.ts';
import type {TeamRow} from '../../db/schema/teams.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {countActivitiesByDay} from './activityCounts.ts';
import type {ActivityCounts} from './schemas.ts';

const DAYS_PER_BATCH = 14;

type Goals = Pick<TeamRow, 'dailyShareGoal' | 'dailyFollowUpGoal'>;

interface StreakCheckpoint extends Goals {
  lastDate: string;
  dayCount: number;
}

/** If both goals are 0, a day needs one share or follow-up: idle days never extend a streak. */
export function areGoalsMet({shareCount, followUpCount}: ActivityCounts, goals: Goals): boolean {
  return (
    shareCount >= goals.dailyShareGoal &&
    followUpCount >= goals.dailyFollowUpGoal &&
    shareCount + followUpCount > 0
  );
}

/** The goals may have changed on any day since `checkpoint`, so the lower of each pair applies. */
function getLowerGoals(team: Goals, checkpoint: Goals | null): Goals {
  const earlierGoals = checkpoint ?? team;
  return {
    dailyShareGoal: Math.min(team.dailyShareGoal, earlierGoals.dailyShareGoal),
    dailyFollowUpGoal: Math.min(team.dailyFollowUpGoal, earlierGoals.dailyFollowUpGoal),
  };
}

/** Counts back from `lastDate` until a day misses the goals or `checkpoint` covers it. */
async function countStreakDays(
  database: Database,
  caller: MemberCaller,
  timeZone: string,
  lastDate: string,
  checkpoint: StreakCheckpoint | null,
): Promise<number> {
  const goals = getLowerGoals(caller.team, checkpoint);
  let dayCount = 0;
  while (true) {
    const days = await countActivitiesByDay(database, eq(activities.userId, caller.user.id), {
      firstDate: addDays(lastDate, 1 - dayCount - DAYS_PER_BATCH),
      dayCount: DAYS_PER_BATCH,
      timeZone,
    });
    for (const day of days.toReversed()) {
      if (day.date === checkpoint?.lastDate) {
        return dayCount + checkpoint.dayCount;
      }
      if (!areGoalsMet(day, goals)) {
        return dayCount;
      }
      dayCount += 1;
    }
  }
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
  const dayCount = await countStreakDays(database, caller, timeZone, lastDate, checkpoint);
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
