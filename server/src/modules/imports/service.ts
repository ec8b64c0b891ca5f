import {isDeepStrictEqual} from 'node:util';
import {eq} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {teams} from '../../db/schema/teams.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {assertAdditionFits} from '../library/capacity.ts';
import {editLibrary} from '../library/editLibrary.ts';
import {formatLibraryEtag, listCategories, listItems} from '../library/queries.ts';
import {getSerializedLibrary} from '../library/serializedLibrary.ts';
import {listMemberFields} from '../memberFields/queries.ts';
import {runImportTask} from './importProcess.ts';
import type {ImportInput} from './importTasks.ts';
import type {ImportQuery, ImportResult} from './schemas.ts';
import {writePlan} from './writePlan.ts';

type LibrarySnapshot = Pick<ImportInput, 'libraryJson' | 'fields'> & {etag: string};

async function readSnapshot(database: Database, {team}: MemberCaller): Promise<LibrarySnapshot> {
  const {etag, json} = await getSerializedLibrary(database, team, 'all');
  return {etag, libraryJson: json, fields: await listMemberFields(database, team.id)};
}

/** Inside `editLibrary`, which has incremented the revision: the library if it changed otherwise. */
async function readChangedSnapshot(
  transaction: Database,
  teamId: string,
  snapshot: LibrarySnapshot,
): Promise<Omit<LibrarySnapshot, 'etag'> | undefined> {
  const team = getOnlyRow(await transaction.select().from(teams).where(eq(teams.id, teamId)));
  const fields = await listMemberFields(transaction, teamId);
  const etag = formatLibraryEtag(teamId, team.libraryRevision - 1, 'all');
  if (etag === snapshot.etag && isDeepStrictEqual(fields, snapshot.fields)) {
    return undefined;
  }
  const categories = await listCategories(transaction, teamId);
  const items = await listItems(transaction, teamId);
  return {fields, libraryJson: Buffer.from(JSON.stringify({categories, items}))};
}

/** Returns an `ImportPreview` as JSON. It takes no lock, and fails whenever the import would. */
export async function previewImport(
  database: Database,
  caller: MemberCaller,
  bytes: Buffer,
  query: ImportQuery,
): Promise<Buffer> {
  const input = {bytes, query, ...(await readSnapshot(database, caller))};
  const {json, addition} = await runImportTask(caller.team.id, 'buildPreview', input);
  await assertAdditionFits(database, caller.team.id, addition);
  return json;
}

/** Adds what the library lacks in one transaction, and skips the items that have a problem. */
export async function importFile(
  dependencies: Dependencies,
  caller: MemberCaller,
  bytes: Buffer,
  query: ImportQuery,
): Promise<ImportResult> {
  const teamId = caller.team.id;
  const snapshot = await readSnapshot(dependencies.database, caller);
  // The team's lock is held for the writes only, unless the library changes before it is taken.
  const plan = await runImportTask(teamId, 'buildPlan', {bytes, query, ...snapshot});
  const {result} = await editLibrary(dependencies, caller.membership, async transaction => {
    const changedSnapshot = await readChangedSnapshot(transaction, teamId, snapshot);
    const currentPlan = changedSnapshot
      ? await runImportTask(teamId, 'buildPlan', {bytes, query, ...changedSnapshot})
      : plan;
    return writePlan(transaction, caller.membership, currentPlan);
  });
  return result;
}
