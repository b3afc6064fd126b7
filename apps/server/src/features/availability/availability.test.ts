import { expect, test } from 'vitest';
import { fetchResult } from '../../../test/api-client';
import { createCreator, createScheduledCall, reloadRequest } from '../../../test/factories';
import { createTestContext } from '../../../test/test-context';

const context = await createTestContext();

test('merges overlapping ranges', async () => {
  const ranges = [
    { weekday: 2, startMinute: 600, endMinute: 720 },
    { weekday: 2, startMinute: 540, endMinute: 630 },
  ];

  const availability = await fetchResult(context, await createCreator(context), 'PUT /v1/me/availability', {
    ranges,
  });

  expect(availability.ranges).toEqual([{ weekday: 2, startMinute: 540, endMinute: 720 }]);
});

test('never moves a booking when the time zone changes', async () => {
  const call = await createScheduledCall(context, { callStart: '2027-01-13T00:00:00.000Z' });

  await fetchResult(context, call.creator, 'PATCH /v1/me/creator-profile', { timeZone: 'Europe/London' });

  expect((await reloadRequest(context, call)).callStart).toBe('2027-01-13T00:00:00.000Z');
});
