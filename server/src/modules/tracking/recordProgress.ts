import {prepareOnce} from '../../db/prepareOnce.ts';
import {SHARED_ITEM_SQL} from '../../db/schema/shares.ts';
import type {Dependencies} from '../../dependencies.ts';
import {PROGRESS_COLUMNS_SQL, publishProgress, type ProgressColumns} from '../shares/progress.ts';
import {createShareBatcher, type LockOption} from './createShareBatcher.ts';

interface ProgressReport {
  slug: string;
  watchedSec: number;
  openId?: string;
}

/** The columns other than `slug` are set only if `hasIncreased`. */
type ProgressRow = ProgressColumns & {slug: string; userId: string; hasIncreased: boolean};

/**
 * A report without `openId` belongs to the latest human open. One whose open was removed changes
 * nothing. A share is locked before its events, in the same order as every other writer.
 */
function buildRecordReportsSql(lockOption: LockOption): string {
  return `
  with reports as (
    select slug, shares.id as share_id, open_id,
      least(100, coalesce(round(watched_sec * 100 / duration_sec), 0))::int as pct,
      coalesce(open_id, (
        select id from open_events where share_id = shares.id and user_agent_class = 'human'
        order by opened_at desc limit 1)) as event_id
    from unnest((select $1::text[]), (select $2::numeric[]), (select $3::uuid[]))
      as requests (slug, watched_sec, open_id)
    join shares using (slug)
    left join items on ${SHARED_ITEM_SQL}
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
  select slug, shares.id is not null as "hasIncreased", user_id as "userId", ${PROGRESS_COLUMNS_SQL}
  from (select distinct slug from reports) as locked left join updated as shares using (slug)`;
}

async function recordReports(
  {pool, publisher}: Dependencies,
  reports: ProgressReport[],
  lockOption: LockOption,
): Promise<(ProgressRow | undefined)[]> {
  const {rows} = await pool.query<ProgressRow>({
    name: `record_reports ${lockOption}`,
    text: buildRecordReportsSql(lockOption),
    values: [
      reports.map(report => report.slug),
      reports.map(report => report.watchedSec),
      reports.map(report => report.openId),
    ],
  });
  rows.filter(row => row.hasIncreased).forEach(row => publishProgress(publisher, row));
  const rowsBySlug = new Map(rows.map(row => [row.slug, row]));
  return reports.map(report => rowsBySlug.get(report.slug));
}

const getBatcher = prepareOnce((dependencies: Dependencies) =>
  createShareBatcher((reports: ProgressReport[], lockOption) =>
    recordReports(dependencies, reports, lockOption),
  ),
);

/** Keeps the highest watch percent of the open and of the share. False if the slug is unknown. */
export async function recordProgress(
  dependencies: Dependencies,
  report: ProgressReport,
): Promise<boolean> {
  return (await getBatcher(dependencies)(report)) !== undefined;
}
