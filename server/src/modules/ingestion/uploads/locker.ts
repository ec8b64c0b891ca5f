import {setTimeout as delay} from 'node:timers/promises';
import {ERRORS, type Lock, type Locker} from '@tus/utils';
import type pg from 'pg';

const RELEASE_CHANNEL = 'upload_lock_release';
const ACQUIRE_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 200;

/** Polls for the lock, and asks its holder on any process to release it. */
async function acquireLock(client: pg.PoolClient, id: string, signal: AbortSignal): Promise<void> {
  const deadline = Date.now() + ACQUIRE_TIMEOUT_MS;
  while (!signal.aborted && Date.now() < deadline) {
    const {rows} = await client.query<{isLocked: boolean}>(
      'select pg_try_advisory_lock(hashtextextended($1, 0)) as "isLocked"',
      [id],
    );
    if (rows[0]?.isLocked) {
      return;
    }
    await client.query('select pg_notify($1, $2)', [RELEASE_CHANNEL, id]);
    await delay(POLL_INTERVAL_MS);
  }
  throw ERRORS.ERR_LOCK_TIMEOUT;
}

function createLock(pool: pg.Pool, id: string): Lock {
  let client: pg.PoolClient | undefined;

  async function unlock(): Promise<void> {
    // Closing the connection releases the lock even if the statement fails.
    await client?.query('select pg_advisory_unlock_all()').catch(() => undefined);
    client?.release(true);
  }

  return {
    async lock(signal, requestRelease) {
      client = await pool.connect();
      try {
        await acquireLock(client, id, signal);
        // A lost connection means a lost lock, so the request must stop writing.
        client.on('error', () => void requestRelease());
        client.on('notification', ({payload}) => payload === id && void requestRelease());
        await client.query(`listen ${RELEASE_CHANNEL}`);
      } catch (error) {
        await unlock();
        throw error;
      }
    },
    unlock,
  };
}

/**
 * Serializes the requests for one upload across server processes, on PostgreSQL advisory locks.
 * A lock holds a connection for the whole request, so `pool` must not be the one for queries.
 */
export function createUploadLocker(pool: pg.Pool): Locker {
  return {newLock: id => createLock(pool, id)};
}
