import type {Dependencies} from '../../dependencies.ts';
import {rooms} from '../../realtime/rooms.ts';
import {schedulePush} from '../notifications/pushOpens.ts';
import {presentProgress, type ProgressColumns} from '../shares/progress.ts';
import {SHARE_BODY_SQL} from '../shares/queries.ts';
import type {UserAgentClass} from './classifyRequest.ts';
import {PAGE_COLUMNS_SQL, type PageContent} from './pageContent.ts';

/** A share after an open, with what its page shows. `itemType` is null if the item was deleted. */
export type OpenedShare = ProgressColumns & {
  userId: string;
  openId: string;
  recipientName: string | null;
} & (PageContent | {itemType: null});

const RECORD_OPEN_SQL = `
  with opened as (
    update shares set
      open_count = open_count + ($2::user_agent_class = 'human')::int,
      first_opened_at = coalesce(first_opened_at, case when $2 = 'human' then now() end),
      last_opened_at = case when $2 = 'human' then now() else last_opened_at end
    where slug = $1
    returning *
  ), event as (
    insert into open_events (share_id, user_agent_class)
    select id, $2::user_agent_class from opened
    returning id
  )
  select
    shares.id, shares.user_id as "userId", event.id as "openId",
    open_count as "openCount", max_watch_pct as "maxWatchPct", followed_up_at as "followedUpAt",
    first_opened_at as "firstOpenedAt", last_opened_at as "lastOpenedAt",
    recipient_name as "recipientName", ${SHARE_BODY_SQL} as body, ${PAGE_COLUMNS_SQL}
  from opened as shares
  cross join event
  join users on users.id = shares.user_id
  left join teams on teams.id = shares.team_id
  left join items on items.id = shares.item_id`;

/** Commits the open and reads the page's content in one statement. Undefined if `slug` is unknown. */
export async function recordOpen(
  dependencies: Dependencies,
  slug: string,
  userAgentClass: UserAgentClass,
): Promise<OpenedShare | undefined> {
  const {pool, publisher} = dependencies;
  const {rows} = await pool.query<OpenedShare>({
    name: 'record_open',
    text: RECORD_OPEN_SQL,
    values: [slug, userAgentClass],
  });
  const [share] = rows;
  if (share && userAgentClass === 'human') {
    publisher.publishEvent(rooms.forMember(share.userId), 'share:opened', presentProgress(share));
    schedulePush(dependencies, share);
  }
  return share;
}
