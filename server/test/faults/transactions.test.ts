import {sql} from 'drizzle-orm';
import {expect, test, vi} from 'vitest';
import {createPool, createPooledDatabase} from '../../src/db/client.ts';
import {database, dependencies} from '../support/testServer.ts';

test('a transaction that loses a deadlock runs again', async () => {
  const lockedKeys = new Set();
  async function lockInOrder(firstKey, secondKey) {
    let attemptCount = 0;
    await database.transaction(async transaction => {
      attemptCount++;
      await transaction.execute(sql`select pg_advisory_xact_lock(${firstKey})`);
      lockedKeys.add(firstKey);
      await vi.waitUntil(() => lockedKeys.has(secondKey), {timeout: 20_000});
      await transaction.execute(sql`select pg_advisory_xact_lock(${secondKey})`);
    });
    return attemptCount;
  }
  const attemptCounts = await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)]);
  expect(Math.max(...attemptCounts)).toBeGreaterThan(1);
});

test('a transaction whose connection is lost before it begins returns its client', async () => {
  const lostPool = createPool(dependencies.config.DATABASE_URL, dependencies.logger);
  lostPool.on('acquire', client => void client.end());
  await expect(createPooledDatabase(lostPool).transaction(async () => {})).rejects.toThrow('begin');
  expect(lostPool.totalCount).toBe(0);
});
