import type { Availability, AvailabilityRange } from '@reach/contracts/availability';
import { NO_PROFILE_MESSAGE } from '@reach/contracts/creators';
import { ApiError } from '@reach/contracts/errors';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/database';
import { aliasFields, withDriverRows } from '../../infrastructure/database/driver-rows';
import { definePreparedQuery } from '../../infrastructure/database/prepared-query';
import { availabilities } from '../../infrastructure/database/schema/availability';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import { isReservedAttempt, paymentAttempts } from '../../infrastructure/database/schema/payments';
import { isScheduledCall, requests } from '../../infrastructure/database/schema/requests';
import type { Schedule } from './slots';

const takenSlotsMs = sql<number[]>`array(
  select extract(epoch from ${requests.callStart})::float8 * 1000 from ${requests}
  where ${requests.creatorId} = ${creatorProfiles.userId} and ${isScheduledCall}
  union all
  select extract(epoch from ${paymentAttempts.callStart})::float8 * 1000 from ${paymentAttempts}
  where ${paymentAttempts.creatorId} = ${creatorProfiles.userId} and ${paymentAttempts.purpose} = 'call'
    and ${isReservedAttempt(sql.placeholder('now'))}
)`;

const scheduleFields = {
  timeZone: creatorProfiles.timeZone,
  ranges: availabilities.ranges,
  excludedDates: availabilities.excludedDates,
  takenSlotsMs,
};

const getScheduleQuery = definePreparedQuery((executor) => {
  const query = executor
    .select(aliasFields(scheduleFields))
    .from(creatorProfiles)
    .leftJoin(availabilities, eq(availabilities.creatorId, creatorProfiles.userId))
    .where(eq(creatorProfiles.userId, sql.placeholder('creatorId')));
  return withDriverRows(executor, query);
});

export async function getSchedule(executor: Executor, creatorId: string, now: Date): Promise<Schedule> {
  const [row] = await getScheduleQuery(executor).execute({ creatorId, now });
  if (!row) throw new ApiError('not_found', NO_PROFILE_MESSAGE);
  return { ...row, ranges: row.ranges ?? [], excludedDates: row.excludedDates ?? [] };
}

/** Sorts `ranges` and joins those that overlap or touch. */
function mergeRanges(ranges: AvailabilityRange[]): AvailabilityRange[] {
  const sortedRanges = ranges.toSorted(
    (left, right) => left.weekday - right.weekday || left.startMinute - right.startMinute,
  );
  const mergedRanges: AvailabilityRange[] = [];
  for (const range of sortedRanges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange?.weekday === range.weekday && range.startMinute <= previousRange.endMinute) {
      previousRange.endMinute = Math.max(previousRange.endMinute, range.endMinute);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

/** Stores `availability` in its normal form, and returns that. Existing bookings are unaffected. */
export async function replaceAvailability(
  executor: Executor,
  creatorId: string,
  availability: Availability,
): Promise<Availability> {
  const normalForm = {
    ranges: mergeRanges(availability.ranges),
    excludedDates: [...new Set(availability.excludedDates)].sort(),
  };
  await executor
    .insert(availabilities)
    .values({ creatorId, ...normalForm })
    .onConflictDoUpdate({ target: availabilities.creatorId, set: normalForm });
  return normalForm;
}

export async function deleteAvailability(executor: Executor, creatorId: string): Promise<void> {
  await executor.delete(availabilities).where(eq(availabilities.creatorId, creatorId));
}
