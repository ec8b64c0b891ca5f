import {setTimeout as delay} from 'node:timers/promises';
import {ERRORS, type Lock} from '@tus/utils';
import type {AdvisoryLocks, ReleaseLock} from '../../../db/advisoryLocks.ts';

const ACQUIRE_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 200;

/** Serializes the requests for one upload across processes. A new request asks the holder to stop. */
export function createUploadLock(advisoryLocks: AdvisoryLocks, sourceKey: string): Lock {
  let releaseLock: ReleaseLock | undefined;
  return {
    async lock(signal, requestRelease) {
      const deadline = Date.now() + ACQUIRE_TIMEOUT_MS;
      while (!signal.aborted && Date.now() < deadline) {
        releaseLock = await advisoryLocks.tryLock(sourceKey, () => void requestRelease());
        if (releaseLock) {
          return;
        }
        await advisoryLocks.requestRelease(sourceKey);
        await delay(POLL_INTERVAL_MS);
      }
      throw ERRORS.ERR_LOCK_TIMEOUT;
    },
    unlock: async () => releaseLock?.(),
  };
}
