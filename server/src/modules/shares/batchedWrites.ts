// The server's only hand-written statements. Each commits a whole batch in one round trip, which
// Drizzle's query builder cannot express. The subqueries around the parameters hide the arrays'
// lengths, so that PostgreSQL keeps one plan for every batch.
import {randomBytes} from 'node:crypto';
import type pg from 'pg';
import {v7 as generateTimeOrderedId} from 'uuid';
import type {userAgentClass} from '../../db/schema/shares.ts';
import type {LockOption} from './createShareBatcher.ts';
import type {ProgressColumns} from './progress.ts';
import {PUSH_INTERVAL_SEC} from './pushLimit.ts';

export interface Open {
  slug: string;
  userAgentClass: (typeof userAgentClass.enumValues)[number];
}

export interface WrittenOpen extends ProgressColumns {
  openId: string;
  userId: string;
  isSent: boolean;
  /** Null unless the open's batch stored a push message for the share. */
  pushedAt: Date | null;
}

export interface ProgressReport {
  slug: string;
  watchedSec: number;
  /** Of the file that was played. Defaults to that of the item's current file. */
  durationSec?: number;
  openId?: string;
}

/** The columns other than `slug` are set only if `hasIncreased`. */
export interface WrittenReport extends ProgressColumns {
  slug: string;
  userId: string;
  hasIncreased: boolean;
}

const UUID_BYTE_COUNT = 16;

const ISO_FORMAT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

const PROGRESS_COLUMNS = `
  shares.id, open_count as "openCount", max_watch_pct as "maxWatchPct",
  viewed_page_count as "viewedPageCount", page_count as "pageCount",
  to_char(first_opened_at at time zone 'UTC', ${ISO_FORMAT}) as "firstOpenedAt",
  to_char(last_opened_at at time zone 'UTC', ${ISO_FORMAT}) as "lastOpenedAt",
  to_char(followed_up_at at time zone 'UTC', ${ISO_FORMAT}) as "followedUpAt",
  conversion_id as "conversionId"`;

function buildOpensStatement(lockOption: LockOption): string {
  return `
  with opens as (
    select shares.id as share_id, class, open_id,
      class = 'human' and pending_click_id is null and coalesce(
        pushed_at <= now() - interval '${PUSH_INTERVAL_SEC} seconds', true) as is_push_due
    from unnest((select $1::text[]), (select $2::user_agent_class[]), (select $3::uuid[]))
      as requests (slug, class, open_id)
    join shares using (slug)
    for no key update of shares ${lockOption}
  ), events as (
    insert into open_events (id, share_id, user_agent_class)
    select open_id, share_id, class from opens
  ), opened as (
    update shares set
      open_count = open_count + human_count,
      first_opened_at = coalesce(first_opened_at, case when human_count > 0 then now() end),
      last_opened_at = greatest(last_opened_at, case when human_count > 0 then now() end),
      followed_up_at = case
        when is_follow_up_provisional and first_opened_at is null and human_count > 0 then null
        else followed_up_at end,
      pushed_at = case when is_pushed then now() else pushed_at end
    from (
      select share_id, count(*) filter (where class = 'human') as human_count,
        bool_or(is_push_due) as is_pushed
      from opens group by share_id
    ) as counts
    where id = share_id
    returning shares.*, is_pushed
  ), pushes as (
    insert into push_messages (share_id, user_id, created_at)
    select id, user_id, pushed_at from opened where is_pushed
  )
  select open_id as "openId", user_id as "userId", is_sent as "isSent",
    case when is_pushed then pushed_at end as "pushedAt", ${PROGRESS_COLUMNS}
  from opens join opened as shares on shares.id = opens.share_id`;
}

/** Commits the opens with their push messages. A slug that is unknown or skipped has no result. */
export async function writeOpens(
  pool: pg.Pool,
  opens: Open[],
  lockOption: LockOption,
): Promise<(WrittenOpen | undefined)[]> {
  // One call for the whole batch, because the call costs more than its bytes.
  const random = randomBytes(UUID_BYTE_COUNT * opens.length);
  const openIds = opens.map((_open, index) =>
    generateTimeOrderedId({random: random.subarray(UUID_BYTE_COUNT * index)}),
  );
  const {rows} = await pool.query<WrittenOpen>({
    name: `write_opens ${lockOption}`,
    text: buildOpensStatement(lockOption),
    values: [opens.map(open => open.slug), opens.map(open => open.userAgentClass), openIds],
  });
  const rowsByOpenId = new Map(rows.map(row => [row.openId, row]));
  return openIds.map(openId => rowsByOpenId.get(openId));
}

/**
 * A report without `openId` belongs to the latest human open. One whose open was removed changes
 * nothing. A share is locked before its events, in the same order as every other writer.
 */
function buildReportsStatement(lockOption: LockOption): string {
  return `
  with reports as (
    select slug, shares.id as share_id, open_id,
      least(100, case when duration_sec is null then 0
        else round(watched_sec * 100 / coalesce(file_sec, duration_sec)) end)::int as pct,
      coalesce(open_id, (
        select id from open_events where share_id = shares.id and user_agent_class = 'human'
        order by opened_at desc limit 1)) as event_id
    from unnest((select $1::text[]), (select $2::numeric[]), (select $3::uuid[]), (select $4::int[]))
      as requests (slug, watched_sec, open_id, file_sec)
    join shares using (slug)
    left join items on items.id = shares.item_id and items.team_id = shares.team_id
    for no key update of shares ${lockOption}
  ), events as (
    update open_events set watch_pct = greatest(watch_pct, pct)
    from (select share_id, event_id, max(pct) as pct from reports group by 1, 2) as highest
    where id = event_id and open_events.share_id = highest.share_id
      and user_agent_class = 'human' and pct > 0
    returning id, open_events.share_id
  ), updated as (
    update shares set max_watch_pct = pct
    from (
      select share_id, max(pct) as pct from reports
      where open_id is null or (open_id, share_id) in (select id, share_id from events)
      group by share_id
    ) as highest
    where id = share_id and max_watch_pct < pct
    returning shares.*
  )
  select slug, shares.id is not null as "hasIncreased", user_id as "userId", ${PROGRESS_COLUMNS}
  from (select distinct slug from reports) as locked left join updated as shares using (slug)`;
}

/** Keeps the highest watch percents. Returns one row for each slug that is neither unknown nor skipped. */
export async function writeReports(
  pool: pg.Pool,
  reports: ProgressReport[],
  lockOption: LockOption,
): Promise<WrittenReport[]> {
  const {rows} = await pool.query<WrittenReport>({
    name: `write_reports ${lockOption}`,
    text: buildReportsStatement(lockOption),
    values: [
      reports.map(report => report.slug),
      reports.map(report => report.watchedSec),
      reports.map(report => report.openId),
      reports.map(report => report.durationSec),
    ],
  });
  return rows;
}
