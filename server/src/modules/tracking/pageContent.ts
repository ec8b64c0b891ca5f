import type {ItemType} from '../../db/schema/library.ts';
import type {Dependencies} from '../../dependencies.ts';

/** What a recipient may see of an item and its sender. */
export interface PageContent {
  senderName: string | null;
  teamName: string | null;
  itemId: string;
  itemType: ItemType;
  itemUpdatedAt: Date;
  title: string;
  body: string | null;
  linkUrl: string | null;
  guideBody: string | null;
  mediaKey: string | null;
  thumbnailKey: string | null;
  posterKey: string | null;
  durationSec: number | null;
  videoWidth: number | null;
  videoHeight: number | null;
}

type UntrackedContent = PageContent & {isSenderOnTeam: boolean};

/** Every field of `PageContent` but `body`, from the tables `items`, `teams` and `users`. */
export const PAGE_COLUMNS_SQL = `
  users.display_name as "senderName", teams.name as "teamName",
  items.id as "itemId", items.type as "itemType", items.updated_at as "itemUpdatedAt",
  coalesce(items.recipient_title, items.title) as title,
  items.url as "linkUrl", items.guide_body as "guideBody", items.media_key as "mediaKey",
  items.thumbnail_key as "thumbnailKey", items.poster_key as "posterKey",
  items.duration_sec as "durationSec",
  items.video_width as "videoWidth", items.video_height as "videoHeight"`;

/** A published item with its first version, as `senderId` would send it. */
export async function findPageContent(
  {pool}: Dependencies,
  itemId: string,
  senderId: string | null,
): Promise<UntrackedContent | undefined> {
  const {rows} = await pool.query<UntrackedContent>(
    `select ${PAGE_COLUMNS_SQL}, users.id is not null as "isSenderOnTeam",
      (select body from versions where item_id = items.id order by sort_index limit 1) as body
    from items
    join teams on teams.id = items.team_id
    left join memberships on memberships.team_id = teams.id
      and memberships.user_id = $2 and memberships.status = 'active'
    left join users on users.id = memberships.user_id
    where items.id = $1 and items.status = 'published'`,
    [itemId, senderId],
  );
  return rows[0];
}
