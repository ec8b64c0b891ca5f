import type {Config} from '../../config.ts';
import type {ItemRow} from '../../db/schema/library.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {buildPlaceholderValues} from '../../placeholders.ts';
import {presentProgress, type ProgressColumns} from './progress.ts';
import type {Share} from './schemas.ts';
import {composeShareText} from './shareText.ts';

export type SelectedShare = ProgressColumns &
  Pick<
    Share,
    'slug' | 'contactId' | 'recipientName' | 'channel' | 'isSent' | 'createdAt' | 'convertedAt'
  >;

export interface ShareContent {
  versionId: string | null;
  item: Pick<
    ItemRow,
    'id' | 'teamId' | 'title' | 'recipientTitle' | 'type' | 'durationSec' | 'pageCount'
  > | null;
  body: string | null;
}

/** A user who left the item's team sees only the title that its link shows. */
function presentItem(item: NonNullable<ShareContent['item']>, caller: MemberCaller): Share['item'] {
  const title = item.teamId === caller.team.id ? item.title : (item.recipientTitle ?? item.title);
  return {title, type: item.type, durationSec: item.durationSec};
}

export function presentShare(
  config: Config,
  caller: MemberCaller,
  row: SelectedShare,
  {item, versionId, body}: ShareContent,
): Share {
  const url = `${config.PUBLIC_URL}/s/${row.slug}`;
  // A link from a former team must not get this team's values.
  const fieldValues = item?.teamId === caller.team.id ? caller.memberFieldValues : null;
  const values = buildPlaceholderValues(row.recipientName, caller.user.displayName, fieldValues);
  return Object.assign(presentProgress(row), {
    pageCount: row.pageCount ?? item?.pageCount ?? null,
    itemId: item?.id ?? null,
    versionId,
    item: item && presentItem(item, caller),
    slug: row.slug,
    url,
    text: composeShareText(body, values, url),
    contactId: row.contactId,
    recipientName: row.recipientName,
    channel: row.channel,
    isSent: row.isSent,
    createdAt: row.createdAt,
    followedUpAt: row.followedUpAt,
    convertedAt: row.convertedAt,
  });
}
