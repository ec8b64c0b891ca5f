import {and, asc, eq} from 'drizzle-orm';
import {filterByArray} from '../../db/columns.ts';
import {definePreparedQuery} from '../../db/definePreparedQuery.ts';
import {items, versions} from '../../db/schema/library.ts';
import {cacheByRevision} from '../library/cacheByRevision.ts';

const sharedItemColumns = {
  id: items.id,
  teamId: items.teamId,
  title: items.title,
  recipientTitle: items.recipientTitle,
  type: items.type,
  durationSec: items.durationSec,
  pageCount: items.pageCount,
};

const getContentQuery = definePreparedQuery(database =>
  database
    .select({
      item: sharedItemColumns,
      isTeamOnly: items.isTeamOnly,
      linkUrl: items.url,
      guideBody: items.guideBody,
      versionId: versions.id,
      body: versions.body,
    })
    .from(items)
    .leftJoin(versions, eq(versions.itemId, items.id))
    .where(and(filterByArray(items.id, 'itemIds'), eq(items.status, 'published')))
    .orderBy(asc(versions.sortIndex))
    .prepare('list_share_contents'),
);

/** A published item, with one row for each version. */
export const listContents = cacheByRevision((database, itemIds) =>
  getContentQuery(database).execute({itemIds}),
);
