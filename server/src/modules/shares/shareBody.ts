import {asc, eq, sql, type SQL} from 'drizzle-orm';
import {alias, QueryBuilder} from 'drizzle-orm/pg-core';
import {items, versions} from '../../db/schema/library.ts';
import {shares} from '../../db/schema/shares.ts';

const itemVersions = alias(versions, 'item_versions');

const firstVersionBody = new QueryBuilder({casing: 'snake_case'})
  .select({body: itemVersions.body})
  .from(itemVersions)
  .where(eq(itemVersions.itemId, items.id))
  .orderBy(asc(itemVersions.sortIndex))
  .limit(1);

export const isSharedVersion = eq(versions.id, shares.versionId);

/**
 * The current body of a share's version, or of the item's first version if that was deleted. It
 * needs the joins `isSharedItem` and `isSharedVersion`.
 */
export const shareBody: SQL<string | null> = sql`coalesce(${versions.body}, ${firstVersionBody})`;
