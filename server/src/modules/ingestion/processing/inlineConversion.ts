import pLimit, {type LimitFunction} from 'p-limit';
import {createConverterError} from '../../media/errors.ts';

/** Below the 60 seconds after which a proxy ends the request. It includes the wait for a slot. */
const TIMEOUT_MS = 55_000;

/** Bounds the memory of all converters that this process starts for requests. */
const limitAllConversions = pLimit(3);
const limitersByOwnerId = new Map<string, {limit: LimitFunction; callCount: number}>();

/**
 * Runs a conversion that a request waits for. Each team or user (`ownerId`) holds at most one slot,
 * so that its 20 photos never delay another's one.
 */
export async function runInlineConversion<Result>(
  ownerId: string,
  convert: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const limiter = limitersByOwnerId.get(ownerId) ?? {limit: pLimit(1), callCount: 0};
  limitersByOwnerId.set(ownerId, limiter);
  limiter.callCount += 1;
  try {
    return await limiter.limit(limitAllConversions, () => {
      signal.throwIfAborted();
      return convert(signal);
    });
  } catch (error) {
    throw signal.aborted ? createConverterError(`The conversion exceeded ${TIMEOUT_MS} ms`) : error;
  } finally {
    limiter.callCount -= 1;
    if (limiter.callCount === 0) {
      limitersByOwnerId.delete(ownerId);
    }
  }
}
