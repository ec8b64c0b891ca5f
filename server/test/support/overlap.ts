import {eq} from 'drizzle-orm';
import {vi} from 'vitest';
import {teams} from '../../src/db/schema/teams.ts';
import * as teamTransactions from '../../src/modules/teams/runTeamTransaction.ts';
import {countBlockedQueries} from './locks.ts';
import {database} from './testServer.ts';

/** Lets both requests pass their access check, and then run in the given order. */
export async function runOverlapping(team, firstRequest, secondRequest) {
  const responses = [];
  await database.transaction(async transaction => {
    await transaction.select().from(teams).where(eq(teams.id, team.id)).for('no key update');
    responses.push(Promise.resolve(firstRequest));
    await vi.waitUntil(async () => (await countBlockedQueries()) > 0, 20_000);

    // The second request waits either in the process's queue or for the team's row.
    const transactionSpy = vi.spyOn(teamTransactions, 'runTeamTransaction');
    responses.push(Promise.resolve(secondRequest));
    await vi.waitUntil(
      async () => transactionSpy.mock.calls.length > 0 || (await countBlockedQueries()) > 1,
      20_000,
    );
    transactionSpy.mockRestore();
  });
  return (await Promise.all(responses)).map(response => response.status);
}
