import pg from 'pg';
import {ConfigurationError} from '../config.ts';

const fixesByErrorCode: Record<string, string> = {
  '28000': 'Create the role: sudo -u postgres createuser --createdb "$USER"',
  '28P01': 'Correct the user name and password in DATABASE_URL.',
  '3D000': 'Create the database that DATABASE_URL names.',
};

/** Opens one connection. A failure becomes a `ConfigurationError` that names the fix. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({connectionString: databaseUrl, connectionTimeoutMillis: 10_000});
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    const {code = '', message} = error as NodeJS.ErrnoException;
    const fix = fixesByErrorCode[code] ?? 'Start PostgreSQL, or set DATABASE_URL to its address.';
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}" ` +
        `(DATABASE_URL): ${message || code}\n${fix}`,
    );
  }
}
