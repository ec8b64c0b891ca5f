import {cp, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {resolvePackagePath} from '../../src/paths.ts';

/** Gives an empty database the schema of an earlier release. */
export async function applyMigrations(client, migrationCount) {
  const directory = await mkdtemp(path.join(tmpdir(), 'pitchkey-migrations-'));
  await cp(resolvePackagePath('migrations'), directory, {recursive: true});
  const journalPath = path.join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath));
  await writeFile(
    journalPath,
    JSON.stringify({...journal, entries: journal.entries.slice(0, migrationCount)}),
  );
  await migrate(drizzle({client}), {migrationsFolder: directory});
  await rm(directory, {recursive: true});
}
