import {eq, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {teams} from '../../db/schema/teams.ts';
import type {Dependencies} from '../../dependencies.ts';
import {formatCount} from '../../format.ts';
import {limits} from '../../limits.ts';
import {assertLibraryCapacity} from '../library/capacity.ts';
import {editLibrary, type LibraryEditor} from '../library/editLibrary.ts';
import {createLibraryFullError} from '../library/errors.ts';
import {listCategories, listItems} from '../library/queries.ts';
import {planImport, type ImportPlan} from './planImport.ts';
import {readImportFile, type ImportRow} from './readImportFile.ts';
import type {ImportPreview, ImportResult} from './schemas.ts';
import {starterCategoryIcons, starterRows} from './starterLibrary.ts';
import {writePlan, type CategoryIcons} from './writePlan.ts';

/** Refuses an oversized plan at once. `assertLibraryCapacity` would only after all of its writes. */
function assertItemCount({items}: ImportPlan): void {
  if (items.length > limits.itemsPerTeam) {
    throw createLibraryFullError(
      `This file has ${formatCount(items.length)} items. A library can have at most ${formatCount(limits.itemsPerTeam)}.`,
      `The file's itemCount is ${items.length}; the limit is ${limits.itemsPerTeam}`,
    );
  }
}

/** The caller holds a lock on the team's row, so the library cannot change meanwhile. */
async function writeRows(
  transaction: Database,
  teamId: string,
  rows: ImportRow[],
  icons?: CategoryIcons,
): Promise<ImportPlan> {
  const categories = await listCategories(transaction, teamId);
  const items = await listItems(transaction, teamId);
  const plan = planImport(rows, categories, items);
  assertItemCount(plan);
  await writePlan(transaction, {teamId, categories, items}, plan, icons);
  await assertLibraryCapacity(transaction, teamId);
  return plan;
}

/** Runs the import and rolls it back, so that a preview fails whenever the import would. */
export async function previewImport(
  database: Database,
  teamId: string,
  bytes: Buffer,
): Promise<ImportPreview> {
  const {rows, skippedSheetNames} = await readImportFile(bytes);
  return database.transaction(async transaction => {
    await transaction.select({id: teams.id}).from(teams).where(eq(teams.id, teamId)).for('share');
    await transaction.execute(sql`savepoint preview`);
    const plan = await writeRows(transaction, teamId, rows);
    await transaction.execute(sql`rollback to savepoint preview`);
    return {...plan, skippedSheetNames};
  });
}

async function importRows(
  dependencies: Dependencies,
  editor: LibraryEditor,
  rows: ImportRow[],
  icons?: CategoryIcons,
): Promise<ImportResult> {
  const {teamId} = editor;
  const {plan} = await editLibrary(dependencies, editor, async transaction => {
    const writtenPlan = await writeRows(transaction, teamId, rows, icons);
    const requiresRefetch = writtenPlan.items.some(item => item.status !== 'existing');
    return {plan: writtenPlan, requiresRefetch};
  });
  return {
    addedCategoryCount: plan.newCategoryNames.length,
    addedItemCount: plan.items.filter(item => item.status === 'new').length,
    extendedItemCount: plan.items.filter(item => item.status === 'extended').length,
  };
}

/** Adds what the library lacks in one transaction, and skips the rows that have a problem. */
export async function importFile(
  dependencies: Dependencies,
  editor: LibraryEditor,
  bytes: Buffer,
): Promise<ImportResult> {
  return importRows(dependencies, editor, (await readImportFile(bytes)).rows);
}

export function addStarterLibrary(
  dependencies: Dependencies,
  editor: LibraryEditor,
): Promise<ImportResult> {
  return importRows(dependencies, editor, starterRows, starterCategoryIcons);
}
