import type {Config} from '../../config.ts';
import type {ItemRow} from '../../db/schema/library.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {buildPlaceholderValues} from '../../placeholders.ts';
import {presentProgress, type ProgressColumns} from './progress.ts';
import type {Share} from './schemas.ts';
import {composeShareText} from './shareText.ts';

export interface SelectedShare
  extends
    ProgressColumns,
    Pick<
      Share,
      | 'slug'
      | 'contactId'
      | 'recipientName'
      | 'channel'
      | 'isSent'
      | 'createdAt'
      | 'convertedAt'
      | 'versionId'
    > {
  item: Pick<
    ItemRow,
    'id' | 'teamId' | 'title' | 'recipientTitle' | 'type' | 'durationSec' | 'pageCount'
  > | null;
  body: string | null;
}

/** A user who left the item's team sees only the title that its link shows. */
function presentItem(
  item: NonNullable<SelectedShare['item']>,
  caller: MemberCaller,
): Share['item'] {
  const title = item.teamId === caller.team.id ? item.title : (item.recipientTitle ?? item.title);
  return {title, type: item.type, durationSec: item.durationSec};
}

export function presentShare(config: Config, caller: MemberCaller, row: SelectedShare): Share {
  const url = `${config.PUBLIC_URL}/s/${row.slug}`;
  // A link from a former team must not get this team's values.
  const fieldValues = row.item?.teamId === caller.team.id ? caller.memberFieldValues : null;
  const values = buildPlaceholderValues(row.recipientName, caller.user.displayName, fieldValues);
  return Object.assign(presentProgress(row), {
    pageCount: row.pageCount ?? row.item?.pageCount ?? null,
    itemId: row.item?.id ?? null,
    versionId: row.versionId,
    item: row.item && presentItem(row.item, caller),
    slug: row.slug,
    url,
    text: composeShareText(row.body, values, url),
    contactId: row.contactId,
    recipientName: row.recipientName,
    channel: row.channel,
    isSent: row.isSent,
    createdAt: row.createdAt,
    followedUpAt: row.followedUpAt,
    convertedAt: row.convertedAt,
  });
}
