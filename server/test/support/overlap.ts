import {eq} from 'drizzle-orm';
import {vi} from 'vitest';
import {teams} from '../../src/db/schema/teams.ts';
import {countBlockedQueries} from './locks.ts';
import {database} from './testServer.ts';

/** Lets both requests pass their access check, and then run in the given order. */
export async function runOverlapping(team, firstRequest, secondRequest) {
  const responses = [];
  await database.transaction(async transaction => {
    await transaction.select().from(teams).where(eq(teams.id, team.id)).for('no key update');
    for (const request of [firstRequest, secondRequest]) {
      responses.push(Promise.resolve(request));
      await vi.waitUntil(async () => (await countBlockedQueries()) >= responses.length, 20_000);
    }
  });
  return (await Promise.all(responses)).map(response => response.status);
}
