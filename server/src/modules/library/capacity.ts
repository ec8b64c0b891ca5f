import {count, eq, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {categories, items, versions} from '../../db/schema/library.ts';
import {formatCount, formatMegabytes} from '../../format.ts';
import {limits} from '../../limits.ts';
import {createLibraryFullError} from './errors.ts';

export type LibraryUsage = {categoryCount: number; itemCount: number; textBytes: number};

function sumBytes(text: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(octet_length(${text}::text)), 0)`.mapWith(Number);
}

async function getLibraryUsage(transaction: Database, teamId: string): Promise<LibraryUsage> {
  const isTeamItem = eq(items.teamId, teamId);
  const {itemCount, guideBytes, buttonBytes} = getOnlyRow(
    await transaction
      .select({
        itemCount: count(),
        guideBytes: sumBytes(items.guideBody),
        buttonBytes: sumBytes(items.buttons),
      })
      .from(items)
      .where(isTeamItem),
  );
  const {bodyBytes} = getOnlyRow(
    await transaction
      .select({bodyBytes: sumBytes(versions.body)})
      .from(versions)
      .innerJoin(items, eq(items.id, versions.itemId))
      .where(isTeamItem),
  );
  const categoryCount = await transaction.$count(categories, eq(categories.teamId, teamId));
  return {categoryCount, itemCount, textBytes: guideBytes + buttonBytes + bodyBytes};
}

function assertUsageFits({categoryCount, itemCount, textBytes}: LibraryUsage): void {
  if (categoryCount > limits.categoriesPerTeam) {
    throw createLibraryFullError(
      `A library can have at most ${formatCount(limits.categoriesPerTeam)} categories.`,
      `categoryCount would be ${categoryCount}; the limit is ${limits.categoriesPerTeam}`,
    );
  }
  if (itemCount > limits.itemsPerTeam) {
    throw createLibraryFullError(
      `A library can have at most ${formatCount(limits.itemsPerTeam)} items.`,
      `itemCount would be ${itemCount}; the limit is ${limits.itemsPerTeam}`,
    );
  }
  if (textBytes > limits.libraryTextBytes) {
    throw createLibraryFullError(
      `A library can hold at most ${formatMegabytes(limits.libraryTextBytes)} of text. Delete or shorten something first.`,
      `textBytes would be ${textBytes}; the limit is ${limits.libraryTextBytes}`,
    );
  }
}

/** Call this inside `editLibrary` after a write: the error rolls that write back. */
export async function assertLibraryCapacity(transaction: Database, teamId: string): Promise<void> {
  assertUsageFits(await getLibraryUsage(transaction, teamId));
}

export function measureAddition(
  categoryCount: number,
  items: {guideBody: string | null}[],
  versions: {body: string}[],
): LibraryUsage {
  const texts = [...items.map(item => item.guideBody ?? ''), ...versions.map(({body}) => body)];
  const textBytes = texts.reduce((sum, text) => sum + Buffer.byteLength(text), 0);
  return {categoryCount, itemCount: items.length, textBytes};
}

/** Checks before a write. Adding nothing fits even a library that is over a limit. */
export async function assertAdditionFits(
  database: Database,
  teamId: string,
  addition: LibraryUsage,
): Promise<void> {
  if (Object.values(addition).some(Boolean)) {
    const usage = await getLibraryUsage(database, teamId);
    assertUsageFits({
      categoryCount: usage.categoryCount + addition.categoryCount,
      itemCount: usage.itemCount + addition.itemCount,
      textBytes: usage.textBytes + addition.textBytes,
    });
  }
}
