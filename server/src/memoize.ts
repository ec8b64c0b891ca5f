import {LRUCache} from 'lru-cache';

/** Returns `compute` with its `maxCount` most recently used results cached. */
export function memoize<Result extends NonNullable<unknown>>(
  maxCount: number,
  compute: (key: string) => Result,
): (key: string) => Result {
  const results = new LRUCache<string, Result>({max: maxCount});
  return key => {
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}
