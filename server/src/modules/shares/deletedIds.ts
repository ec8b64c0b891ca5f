import {and, eq, lt, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {filterByArray} from '../../db/columns.ts';
import {createBatcher} from '../../db/createBatcher.ts';
import {definePreparedQuery} from '../../db/definePreparedQuery.ts';
import {deletedShares} from '../../db/schema/shares.ts';
import {memoizeByOwner} from '../../memoizeByOwner.ts';

type DeletedId = Pick<typeof deletedShares.$inferSelect, 'userId' | 'shareId'>;

const getDeletedIdsQuery = definePreparedQuery(database =>
  database
    .select({userId: deletedShares.userId, shareId: deletedShares.shareId})
    .from(deletedShares)
    .where(
      and(
        filterByArray(deletedShares.userId, 'userIds'),
        filterByArray(deletedShares.shareId, 'shareIds'),
      ),
    )
    .prepare('list_deleted_ids'),
);

const getBatcher = memoizeByOwner((database: Database) =>
  createBatcher(async (ids: DeletedId[]) => {
    const rows = await getDeletedIdsQuery(database).execute({
      userIds: ids.map(id => id.userId),
      shareIds: ids.map(id => id.shareId),
    });
    return ids.map(id => rows.find(row => row.userId === id.userId && row.shareId === id.shareId));
  }),
);

/** Every creation asks, so simultaneous calls share one statement. */
export async function isDeletedId(
  database: Database,
  userId: string,
  shareId: string,
): Promise<boolean> {
  return (await getBatcher(database)({userId, shareId})) !== undefined;
}

/** Also forgets the user's IDs that are older than any delayed request. */
export async function recordDeletedId(
  transaction: Database,
  userId: string,
  shareId: string,
): Promise<void> {
  const isExpired = lt(deletedShares.deletedAt, sql`now() - interval '7 days'`);
  await transaction.delete(deletedShares).where(and(eq(deletedShares.userId, userId), isExpired));
  await transaction.insert(deletedShares).values({userId, shareId}).onConflictDoNothing();
}
