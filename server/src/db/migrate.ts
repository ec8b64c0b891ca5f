import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {runMigrations} from 'graphile-worker';
import {resolvePackagePath} from '../paths.ts';
import {connectClient} from './connect.ts';

/**
 * Applies the pending migrations of the server and of the job queue. An advisory lock serializes
 * processes that start simultaneously.
 */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle({client}), {migrationsFolder: resolvePackagePath('migrations')});
    await runMigrations({connectionString: databaseUrl});
  } finally {
    await client.end();
  }
}
