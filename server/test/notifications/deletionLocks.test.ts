import {expect, onTestFinished, test} from 'vitest';
import {connectClient} from '../../src/db/connect.ts';
import {pushMessages} from '../../src/db/schema/notifications.ts';
import {createItem, createLeader, createMember, createShare} from '../support/factories.ts';
import {database, dependencies} from '../support/testServer.ts';

const LOCK_SQL = 'select from push_messages where share_id = $1 for update nowait';
const BLOCKED_SQL = `select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

test("an account's deletion locks push messages in the order of a push batch", async () => {
  const leader = await createLeader();
  const [member, item] = [await createMember(leader), await createItem(leader)];
  const shares = [await createShare(member, item), await createShare(member, item)];
  const [firstId, lastId] = shares.map(share => share.id).sort();
  await database.insert(pushMessages).values([
    {shareId: lastId, userId: member.userId, createdAt: new Date(1)},
    {shareId: firstId, userId: member.userId, createdAt: new Date(2)},
  ]);
  const pushBatch = await connectClient(dependencies.config.DATABASE_URL);
  onTestFinished(() => pushBatch.end());
  await pushBatch.query('begin');
  await pushBatch.query(LOCK_SQL, [firstId]);

  const deletion = member.client.delete('/me').then(response => response.status);
  await expect.poll(async () => (await dependencies.pool.query(BLOCKED_SQL)).rowCount).toBe(1);
  await pushBatch.query(LOCK_SQL, [lastId]);
  await pushBatch.query('commit');

  expect(await deletion).toBe(204);
});
