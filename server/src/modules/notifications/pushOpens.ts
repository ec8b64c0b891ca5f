import type {Dependencies} from '../../dependencies.ts';
import {composeMessage, type PushSubject} from './composeMessage.ts';

/** Stores a message for each share without one in the last hour. The order prevents deadlocks. */
const CLAIM_PUSHES_SQL = `
  insert into push_messages (share_id, user_id)
  select distinct * from unnest($1::uuid[], $2::uuid[]) order by 1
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
    values: [shares.map(share => share.id), shares.map(share => share.userId)],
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

/** Pushes after the current request has replied. A failure is logged and never reaches the open. */
export function schedulePush(dependencies: Dependencies, share: PushSubject): void {
  setImmediate(() => {
    pushOpens(dependencies, [share]).catch(error =>
      dependencies.logger.error({error, shareId: share.id}, 'Push failed'),
    );
  });
}
