import { SECOND_MS } from '@reach/contracts/durations';
import { ApiError } from '@reach/contracts/errors';
import { getTableName } from 'drizzle-orm';
import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import type { ServerContext } from '../../context';
import { rateLimits } from '../../infrastructure/database/schema/auth';

const BATCHES_PER_LIMIT = 20;

/**
 * Returns a function that counts one API call by `subject`, and throws `rate_limited` past the limit.
 * Calls are counted in memory and added to the count that all processes share in batches, so most calls cost
 * no query. The limit is exact for one process; with several, each can admit up to one more batch.
 */
export function createApiRateLimiter(context: ServerContext): (subject: string) => Promise<void> {
  const limit = context.settings.RATE_LIMIT_PER_MINUTE;
  const batchSize = Math.ceil(limit / BATCHES_PER_LIMIT);
  const windowOptions = { points: limit, duration: 60 };
  const localCounter = new RateLimiterMemory(windowOptions);
  const sharedCounter = new RateLimiterPostgres({
    ...windowOptions,
    storeClient: context.database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
  });

  return async (subject) => {
    let { consumedPoints: callCount } = await localCounter.penalty(subject);
    if (callCount <= limit && callCount % batchSize === 0) {
      const sharedWindow = await sharedCounter.penalty(subject, batchSize);
      callCount = sharedWindow.consumedPoints;
      if (callCount >= limit) await localCounter.block(subject, Math.max(1, sharedWindow.msBeforeNext / SECOND_MS));
    }
    if (callCount > limit) throw new ApiError('rate_limited', "You're going too fast. Try again in a minute.");
  };
}
