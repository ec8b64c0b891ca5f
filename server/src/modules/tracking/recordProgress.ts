import type {Dependencies} from '../../dependencies.ts';
import {rooms} from '../../realtime/rooms.ts';
import {presentProgress, type ProgressColumns} from '../shares/progress.ts';

export interface ProgressReport {
  watchedSec: number;
  openId?: string;
}

/** The share's columns are set only if `hasIncreased`. */
type ProgressRow = ProgressColumns & {userId: string; hasIncreased: boolean};

/**
 * A report without `openId` belongs to the latest human open. One whose open was removed changes
 * nothing. The share is locked before its event, in the same order as every other writer.
 */
const RECORD_PROGRESS_SQL = `
  with report as (
    select shares.id, least(100, coalesce(round($2::numeric * 100 / duration_sec), 0))::int as pct
    from shares left join items on items.id = shares.item_id
    where slug = $1
    for no key update of shares
  ), event as (
    update open_events set watch_pct = greatest(watch_pct, pct)
    from report
    where pct > 0 and share_id = report.id and user_agent_class = 'human'
      and open_events.id = coalesce($3::uuid, (
        select id from open_events where share_id = report.id and user_agent_class = 'human'
        order by opened_at desc limit 1))
    returning open_events.id
  ), updated as (
    update shares set max_watch_pct = pct
    from report
    where shares.id = report.id and max_watch_pct < pct
      and ($3 is null or exists (select from event))
    returning shares.*
  )
  select
    updated.id is not null as "hasIncreased", updated.id, user_id as "userId",
    open_count as "openCount", max_watch_pct as "maxWatchPct", followed_up_at as "followedUpAt",
    first_opened_at as "firstOpenedAt", last_opened_at as "lastOpenedAt"
  from report left join updated on true`;

/** Keeps the highest watch percent of the open and of the share. False if `slug` is unknown. */
export async function recordProgress(
  {pool, publisher}: Dependencies,
  slug: string,
  {watchedSec, openId}: ProgressReport,
): Promise<boolean> {
  const {rows} = await pool.query<ProgressRow>({
    name: 'record_progress',
    text: RECORD_PROGRESS_SQL,
    values: [slug, watchedSec, openId],
  });
  const [share] = rows;
  if (share?.hasIncreased) {
    publisher.publishEvent(rooms.forMember(share.userId), 'share:opened', presentProgress(share));
  }
  return share !== undefined;
}
