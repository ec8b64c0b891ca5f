import {LRUCache} from 'lru-cache';
import {createBatcher, type Batcher} from '../../db/createBatcher.ts';

export type LockOption = 'skip locked' | '';

/**
 * Batches writes to shares. `runBatch` gives no output for a slug that is unknown or skipped.
 *
 * A batch of several shares skips the locked ones, so it neither waits nor deadlocks. What it
 * skipped runs again in a batch of that share alone, which waits for the lock on one connection.
 */
export function createShareBatcher<Input extends {slug: string}, Output>(
  runBatch: (inputs: Input[], lockOption: LockOption) => Promise<(Output | undefined)[]>,
): Batcher<Input, Output> {
  const writeIfUnlocked = createBatcher((inputs: Input[]) => runBatch(inputs, 'skip locked'));
  const waitingBatchersBySlug = new LRUCache<string, Batcher<Input, Output>>({
    max: 1_000,
    memoMethod: () => createBatcher((inputs: Input[]) => runBatch(inputs, '')),
  });
  return async input =>
    (await writeIfUnlocked(input)) ?? waitingBatchersBySlug.memo(input.slug)(input);
}
