import {and, asc, eq, gt, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {definePreparedQuery} from '../../db/definePreparedQuery.ts';
import {replacedGoals} from '../../db/schema/replacedGoals.ts';
import type {TeamRow} from '../../db/schema/teams.ts';

export type Goals = Pick<TeamRow, 'dailyShareGoal' | 'dailyFollowUpGoal'>;

export function getLowestGoals(candidates: Goals[]): Goals {
  return {
    dailyShareGoal: Math.min(...candidates.map(goals => goals.dailyShareGoal)),
    dailyFollowUpGoal: Math.min(...candidates.map(goals => goals.dailyFollowUpGoal)),
  };
}

/** Stores the goals of `previousTeam`, if `team` has others. */
export async function recordGoalChange(
  transaction: Database,
  previousTeam: TeamRow,
  team: TeamRow,
  replacedAt = new Date(),
): Promise<void> {
  const {id: teamId, dailyShareGoal, dailyFollowUpGoal} = previousTeam;
  if (dailyShareGoal !== team.dailyShareGoal || dailyFollowUpGoal !== team.dailyFollowUpGoal) {
    await transaction
      .insert(replacedGoals)
      .values({teamId, dailyShareGoal, dailyFollowUpGoal, replacedAt});
  }
}

/** The lowest goals that were in force at any time from `start`, inclusive, to `end`, exclusive. */
export type GoalLookup = (period: {start: Date; end: Date}) => Goals;

const getReplacedGoalsQuery = definePreparedQuery(database =>
  database
    .select()
    .from(replacedGoals)
    .where(
      and(
        eq(replacedGoals.teamId, sql.placeholder('teamId')),
        gt(replacedGoals.replacedAt, sql.placeholder('since')),
      ),
    )
    .orderBy(asc(replacedGoals.replacedAt))
    .prepare('list_replaced_goals'),
);

/** The result answers for periods that start at `since` or later. */
export async function loadGoalHistory(
  database: Database,
  team: TeamRow,
  since: Date,
): Promise<GoalLookup> {
  const rows = await getReplacedGoalsQuery(database).execute({teamId: team.id, since});
  return ({start, end}) => {
    const replacedInPeriod = rows.filter(row => row.replacedAt > start && row.replacedAt < end);
    const inForceAtEnd = rows.find(row => row.replacedAt >= end) ?? team;
    return getLowestGoals([...replacedInPeriod, inForceAtEnd]);
  };
}
