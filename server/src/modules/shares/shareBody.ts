import {asc, eq, sql, type SQL} from 'drizzle-orm';
import {alias, QueryBuilder, type PgColumn} from 'drizzle-orm/pg-core';
import {items, versions} from '../../db/schema/library.ts';
import {shares} from '../../db/schema/shares.ts';
import type {Language} from '../../languages.ts';

const itemVersions = alias(versions, 'item_versions');

/** Selects `column` of the joined item's first version. */
function selectFromFirstVersion(column: PgColumn): SQL {
  return sql`${new QueryBuilder({casing: 'snake_case'})
    .select({column})
    .from(itemVersions)
    .where(eq(itemVersions.itemId, items.id))
    .orderBy(asc(itemVersions.sortIndex))
    .limit(1)}`;
}

export const isSharedVersion = eq(versions.id, shares.versionId);

/**
 * The current body of a share's version, or of the item's first version if that was deleted. It
 * needs the joins `isSharedItem` and `isSharedVersion`.
 */
export const shareBody: SQL<string | null> =
  sql`coalesce(${versions.body}, ${selectFromFirstVersion(itemVersions.body)})`;

/** The language of the version that `shareBody` reads. Null for the team's. */
export const shareLanguage: SQL<Language | null> = sql`case when ${versions.id} is null
  then ${selectFromFirstVersion(itemVersions.language)} else ${versions.language} end`;
