import {lt} from 'drizzle-orm';
import type pg from 'pg';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {computeHmac} from '../crypto.ts';
import type {Database} from '../db/client.ts';
import {rateLimits} from '../db/schema/rateLimits.ts';
import {formatCount} from '../format.ts';
import {ApiError} from './ApiError.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSec: number;
  /** Returns the refusal that the user sees. `maxCount` is formatted. */
  formatTitle(maxCount: string): string;
}

export interface RateLimiter {
  /** Counts one use by `subject`, and throws a 429 once `limit.maxCount` is exceeded. */
  consume(limit: RateLimit, subject: string): Promise<void>;
  /** Takes back one use. A limit on failures consumes first and refunds on success. */
  refund(limit: RateLimit, subject: string): Promise<void>;
}

/** Counters live in PostgreSQL. Subjects are hashed, because they are emails and IP addresses. */
export function createRateLimiter(pool: pg.Pool, secretKey: string): RateLimiter {
  const stores = new Map<RateLimit, RateLimiterPostgres>();

  function getStore(limit: RateLimit): RateLimiterPostgres {
    const store =
      stores.get(limit) ??
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: limit.name,
        points: limit.maxCount,
        duration: limit.windowSec,
      });
    stores.set(limit, store);
    return store;
  }

  return {
    async consume(limit, subject) {
      try {
        await getStore(limit).consume(computeHmac(secretKey, subject));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) {
          throw error;
        }
        throw new ApiError({
          status: 429,
          code: 'rate_limited',
          title: limit.formatTitle(formatCount(limit.maxCount)),
          detail: `${limit.name} allows ${limit.maxCount} requests in ${limit.windowSec} s`,
          retryAfterSec: Math.ceil(error.msBeforeNext / 1000),
        });
      }
    },
    async refund(limit, subject) {
      await getStore(limit).reward(computeHmac(secretKey, subject));
    },
  };
}

export async function deleteExpiredRateLimits(database: Database): Promise<void> {
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
