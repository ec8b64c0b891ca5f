import type pg from 'pg';

const RELEASE_CHANNEL = 'lock_release';

/** The keepalives make PostgreSQL free the locks of a host that vanished within a minute. */
const SESSION_SETUP = `listen ${RELEASE_CHANNEL};
  set tcp_keepalives_idle = 20; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3`;

export type ReleaseLock = () => Promise<void>;

/** Named locks across all server processes. PostgreSQL frees those of a process that dies. */
export interface AdvisoryLocks {
  /**
   * Undefined if the lock is taken. `onReleaseRequest` is called when `requestRelease` names the
   * lock, and when the lock was lost with its connection.
   */
  tryLock(name: string, onReleaseRequest?: () => void): Promise<ReleaseLock | undefined>;
  requestRelease(name: string): Promise<void>;
}

/** All locks share the only connection of `pool`, so no number of them can exhaust anything. */
export function createAdvisoryLocks(pool: pg.Pool): AdvisoryLocks {
  // PostgreSQL grants a lock again to the connection that holds it, so this process checks first.
  const holdersByName = new Map<string, {onReleaseRequest?: () => void}>();

  pool.on('connect', client =>
    client.on('notification', ({payload = ''}) => holdersByName.get(payload)?.onReleaseRequest?.()),
  );
  pool.on('remove', () => holdersByName.forEach(holder => holder.onReleaseRequest?.()));

  async function releaseLock(name: string): Promise<void> {
    // After a failure the pool closes the connection, which releases the lock too.
    await pool
      .query('select pg_advisory_unlock(hashtextextended($1, 0))', [name])
      .catch(() => undefined);
    holdersByName.delete(name);
  }

  return {
    async tryLock(name, onReleaseRequest) {
      if (holdersByName.has(name)) {
        return undefined;
      }
      holdersByName.set(name, {});
      let isLocked = false;
      try {
        await pool.query(SESSION_SETUP);
        const {rows} = await pool.query<{isLocked: boolean}>(
          'select pg_try_advisory_lock(hashtextextended($1, 0)) as "isLocked"',
          [name],
        );
        isLocked = rows[0]?.isLocked === true;
      } finally {
        if (isLocked) {
          holdersByName.set(name, {onReleaseRequest});
        } else {
          holdersByName.delete(name);
        }
      }
      return isLocked ? () => releaseLock(name) : undefined;
    },
    async requestRelease(name) {
      await pool.query('select pg_notify($1, $2)', [RELEASE_CHANNEL, name]);
    },
  };
}
