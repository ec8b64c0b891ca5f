import {sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {formatCount, formatMegabytes} from '../../format.ts';
import {limits} from '../../limits.ts';
import {createLibraryFullError} from './errors.ts';

export type LibraryUsage = {categoryCount: number; itemCount: number; textBytes: number};

async function getLibraryUsage(transaction: Database, teamId: string): Promise<LibraryUsage> {
  const {rows} = await transaction.execute<LibraryUsage>(sql`
    select
      (select count(*) from categories where team_id = ${teamId})::int as "categoryCount",
      count(*)::int as "itemCount",
      (coalesce(sum(octet_length(guide_body)), 0) + coalesce(sum(octet_length(buttons::text)), 0) + (
        select coalesce(sum(octet_length(body)), 0)
        from versions join items on items.id = versions.item_id where team_id = ${teamId}
      ))::int as "textBytes"
    from items where team_id = ${teamId}`);
  return getOnlyRow(rows);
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
