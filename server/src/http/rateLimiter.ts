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

export type RateLimitUse = [limit: RateLimit, subject: string];

export interface RateLimiter {
  /** Counts one use by `subject`, and throws a 429 once `limit.maxCount` is exceeded. */
  consume(limit: RateLimit, subject: string): Promise<void>;
  /** Like `consume` for each entry, but a refusal leaves every count as it was. */
  consumeAll(uses: RateLimitUse[]): Promise<void>;
  refundAll(uses: RateLimitUse[]): Promise<void>;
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

  const rateLimiter: RateLimiter = {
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
    async consumeAll(uses) {
      for (const [index, use] of uses.entries()) {
        await rateLimiter.consume(...use).catch(async (error: unknown) => {
          if (error instanceof ApiError) {
            await rateLimiter.refundAll(uses.slice(0, index + 1));
          }
          throw error;
        });
      }
    },
    async refundAll(uses) {
      await Promise.all(uses.map(use => rateLimiter.refund(...use)));
    },
  };
  return rateLimiter;
}

export async function deleteExpiredRateLimits(database: Database): Promise<void> {
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
