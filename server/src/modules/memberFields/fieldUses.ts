import {and, asc, eq, exists, or, sql, type Column, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {items, versions} from '../../db/schema/library.ts';
import type {MemberFieldRow} from '../../db/schema/memberFields.ts';
import {teamPages} from '../../db/schema/teamPages.ts';
import {formatPlaceholder} from '../../placeholders.ts';

function filterByUse(field: MemberFieldRow, ...columns: Column[]): SQL | undefined {
  return or(
    ...columns.map(column => sql`strpos(${column}::text, ${formatPlaceholder(field.key)}) > 0`),
  );
}

/** Describes everything that holds the field's placeholder, as in `“Order here”`. */
export async function listFieldUses(database: Database, field: MemberFieldRow): Promise<string[]> {
  const usingVersions = database
    .select({id: versions.id})
    .from(versions)
    .where(and(eq(versions.itemId, items.id), filterByUse(field, versions.body)));
  const isUsingItem = or(
    filterByUse(
      field,
      items.title,
      items.recipientTitle,
      items.url,
      items.guideBody,
      items.buttons,
    ),
    exists(usingVersions),
  );
  const itemRows = await database
    .select({title: items.title})
    .from(items)
    .where(and(eq(items.teamId, field.teamId), isUsingItem))
    .orderBy(asc(items.title));
  const [page] = await database.select().from(teamPages).where(eq(teamPages.teamId, field.teamId));
  const buttons = (page?.buttons ?? []).filter(button =>
    JSON.stringify(button).includes(formatPlaceholder(field.key)),
  );
  return [
    ...buttons.map(({label}) => `the button “${label}”`),
    ...itemRows.map(({title}) => `“${title}”`),
  ];
}
