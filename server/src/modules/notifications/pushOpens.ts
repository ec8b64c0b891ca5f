import {createBatcher} from '../../db/createBatcher.ts';
import {prepareOnce} from '../../db/prepareOnce.ts';
import type {Dependencies} from '../../dependencies.ts';
import {composeMessage, type PushSubject} from './composeMessage.ts';

/**
 * Stores a message for each share without one in the last hour. The order prevents deadlocks, and
 * the lock keeps a share that was just deleted from failing the others.
 */
const CLAIM_PUSHES_SQL = `
  insert into push_messages (share_id, user_id)
  select id, user_id from shares where id = any((select $1::uuid[])::uuid[]) order by id for key share
  on conflict (share_id) do update set created_at = now()
  where push_messages.created_at <= now() - interval '1 hour'
  returning share_id as "shareId", created_at as "createdAt"`;

/** Pushes for a batch of human opens in one statement. `shares` may repeat a share. */
export async function pushOpens(
  {pool, pushSender}: Dependencies,
  shares: PushSubject[],
): Promise<void> {
  const {rows} = await pool.query<{shareId: string; createdAt: Date}>({
    name: 'claim_pushes',
    text: CLAIM_PUSHES_SQL,
    values: [shares.map(share => share.id)],
  });
  const sharesById = new Map(shares.map(share => [share.id, share]));
  const messages = rows.flatMap(({shareId, createdAt}) => {
    const share = sharesById.get(shareId);
    return share ? [composeMessage(share, createdAt)] : [];
  });
  if (messages.length > 0) {
    await pushSender.sendMessages(messages);
  }
}

/** One statement at a time, so that claims that wait for a lock never fill the pool. */
const getBatcher = prepareOnce((dependencies: Dependencies) =>
  createBatcher(async (shareGroups: PushSubject[][]) => {
    await pushOpens(dependencies, shareGroups.flat());
    return [];
  }),
);

/** Pushes after the current event loop turn. A failure is logged and never reaches an open. */
export function schedulePush(dependencies: Dependencies, shares: PushSubject[]): void {
  getBatcher(dependencies)(shares).catch(error =>
    dependencies.logger.error({error}, 'Push failed'),
  );
}
