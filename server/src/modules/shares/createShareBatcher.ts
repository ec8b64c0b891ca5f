import {LRUCache} from 'lru-cache';
import pLimit from 'p-limit';
import {createBatcher, type Batcher} from '../../db/createBatcher.ts';

/** Far below the pool's size, so that waiting for locks never leaves other requests without one. */
const MAX_WAITING_CONNECTION_COUNT = 2;

export type LockOption = 'skip locked' | '';

/**
 * Batches writes to shares. `runBatch` gives no output for a slug that is unknown or skipped.
 *
 * A batch of several shares skips the locked ones, so it neither waits nor deadlocks. What it
 * skipped runs again in a batch of that share alone, which waits for the lock.
 */
export function createShareBatcher<Input extends {slug: string}, Output>(
  runBatch: (inputs: Input[], lockOption: LockOption) => Promise<(Output | undefined)[]>,
): Batcher<Input, Output> {
  const writeIfUnlocked = createBatcher((inputs: Input[]) => runBatch(inputs, 'skip locked'));
  const limitConcurrency = pLimit(MAX_WAITING_CONNECTION_COUNT);
  const waitingBatchersBySlug = new LRUCache<string, Batcher<Input, Output>>({
    max: 1_000,
    memoMethod: () => createBatcher((inputs: Input[]) => limitConcurrency(runBatch, inputs, '')),
  });
  return async input =>
    (await writeIfUnlocked(input)) ?? waitingBatchersBySlug.memo(input.slug)(input);
}
