import pLimit, {type LimitFunction} from 'p-limit';
import type {Database} from '../../db/client.ts';

const queuesByTeamId = new Map<string, LimitFunction>();

/**
 * Use this for a transaction that takes the team's lock. Those of one team wait for each other in
 * this process, without a connection, so that a busy team cannot use up the pool.
 */
export async function runTeamTransaction<Result>(
  database: Database,
  teamId: string,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const queue = queuesByTeamId.get(teamId) ?? pLimit(1);
  queuesByTeamId.set(teamId, queue);
  return queue(async () => {
    try {
      return await database.transaction(operation);
    } finally {
      if (queue.pendingCount === 0) {
        queuesByTeamId.delete(teamId);
      }
    }
  });
}
