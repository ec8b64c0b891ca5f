import {TIME_ORDERED_ID_SQL} from '../../db/columns.ts';
import {prepareOnce} from '../../db/prepareOnce.ts';
import type {Dependencies} from '../../dependencies.ts';
import {sendPushes} from '../notifications/sendPushes.ts';
import {PROGRESS_COLUMNS_SQL, publishProgress, type ProgressColumns} from '../shares/progress.ts';
import {SHARE_BODY_SQL, SHARE_CONTENT_JOINS_SQL} from '../shares/queries.ts';
import type {UserAgentClass} from './classifyRequest.ts';
import {createShareBatcher, type LockOption} from './createShareBatcher.ts';
import {PAGE_COLUMNS_SQL, type PageContent} from './pageContent.ts';

interface Open {
  slug: string;
  userAgentClass: UserAgentClass;
}

/** A share after an open, with what its page shows. `itemType` is null if the item was deleted. */
type OpenedShare = ProgressColumns & {
  userId: string;
  openId: string;
  recipientName: string | null;
  /** Null unless the open's batch stored a push message for the share. */
  pushedAt: Date | null;
} & (PageContent | {itemType: null});

/** The subqueries hide the arrays' lengths, so that PostgreSQL keeps one plan for every batch. */
function buildRecordOpensSql(lockOption: LockOption): string {
  return `
  with opens as (
    select shares.id as share_id, class, ordinality::int - 1 as index, ${TIME_ORDERED_ID_SQL} as id,
      class = 'human' and coalesce(pushed_at <= now() - interval '1 hour', true) as is_push_due
    from unnest((select $1::text[]), (select $2::user_agent_class[]))
      with ordinality as requests (slug, class)
    join shares using (slug)
    for no key update of shares ${lockOption}
  ), events as (
    insert into open_events (id, share_id, user_agent_class) select id, share_id, class from opens
  ), opened as (
    update shares set
      open_count = open_count + human_count,
      first_opened_at = coalesce(first_opened_at, case when human_count > 0 then now() end),
      last_opened_at = greatest(last_opened_at, case when human_count > 0 then now() end),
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
  select opens.index, opens.id as "openId", user_id as "userId", recipient_name as "recipientName",
    case when is_pushed then pushed_at end as "pushedAt",
    ${PROGRESS_COLUMNS_SQL}, ${SHARE_BODY_SQL} as body, ${PAGE_COLUMNS_SQL}
  from opens
  join opened as shares on shares.id = opens.share_id
  join users on users.id = shares.user_id
  left join teams on teams.id = shares.team_id
  ${SHARE_CONTENT_JOINS_SQL}`;
}

async function recordOpens(
  dependencies: Dependencies,
  opens: Open[],
  lockOption: LockOption,
): Promise<(OpenedShare | undefined)[]> {
  const {rows} = await dependencies.pool.query<OpenedShare & {index: number}>({
    name: `record_opens ${lockOption}`,
    text: buildRecordOpensSql(lockOption),
    values: [opens.map(open => open.slug), opens.map(open => open.userAgentClass)],
  });
  const humanOpens = rows.filter(row => opens[row.index]?.userAgentClass === 'human');
  const openedShares = [...new Map(humanOpens.map(share => [share.id, share])).values()];
  openedShares.forEach(share => publishProgress(dependencies.publisher, share));
  sendPushes(dependencies, openedShares);
  const rowsByIndex = new Map(rows.map(row => [row.index, row]));
  return opens.map((_open, index) => rowsByIndex.get(index));
}

const getBatcher = prepareOnce((dependencies: Dependencies) =>
  createShareBatcher((opens: Open[], lockOption) => recordOpens(dependencies, opens, lockOption)),
);

/**
 * Commits the open with its push message, and reads the page's content, in one statement.
 * Undefined if `slug` is unknown.
 */
export function recordOpen(
  dependencies: Dependencies,
  open: Open,
): Promise<OpenedShare | undefined> {
  return getBatcher(dependencies)(open);
}
