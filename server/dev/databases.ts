import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';
import {ConfigurationError} from '../src/config.ts';
import {connectClient} from '../src/db/connect.ts';

const INSUFFICIENT_PRIVILEGE = '42501';
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** `DATABASE_URL`, or the local PostgreSQL as the current user. */
export function getDevelopmentDatabaseUrl(): string {
  // Debian asks for a password over TCP, but not over its socket.
  const host = existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : 'localhost';
  const user = encodeURIComponent(userInfo().username);
  return (
    process.env.DATABASE_URL ||
    `postgresql://${user}@${encodeURIComponent(host)}/pitchkey_development`
  );
}

/** Splits a connection URL around its database name. `URL` rejects those without a host. */
const DATABASE_URL_PATTERN = /^(\w+:\/\/[^/?]*)\/?([^?]*)(.*)$/;

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return databaseUrl.replace(DATABASE_URL_PATTERN, `$1/${databaseName}$3`);
}

async function runMaintenanceQuery(
  databaseUrl: string,
  text: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return await client.query(text, values);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
      throw new ConfigurationError(
        `The role "${client.user}" (DATABASE_URL) cannot create databases.\n` +
          `Allow it: sudo -u postgres psql -c 'alter role "${client.user}" createdb'`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(databaseUrl.replace(DATABASE_URL_PATTERN, '$2'));
  if (!name) {
    throw new ConfigurationError('DATABASE_URL names no database. Append one, such as /pitchkey.');
  }
  const {rowCount} = await runMaintenanceQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await runMaintenanceQuery(
      databaseUrl,
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
}

/** Creates an empty database beside the development one, which it never touches. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `pitchkey_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    url,
    async drop() {
      await runMaintenanceQuery(url, `drop database ${name}`);
    },
  };
}
