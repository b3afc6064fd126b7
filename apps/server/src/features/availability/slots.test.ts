import { afterEach, describe, expect, test, vi } from 'vitest';
import slotCases from './slot-cases.json';
import { listOpenSlots } from './slots';

const NOW = new Date('2027-01-11T00:00:00Z');
const ALWAYS_OPEN = {
  timeZone: 'Australia/Sydney',
  ranges: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, startMinute: 0, endMinute: 1440 })),
  excludedDates: [],
  takenSlotsMs: [],
};

function filterByLocalDate(slots, timeZone, localDates) {
  const dateFormat = new Intl.DateTimeFormat('sv', { timeZone });
  return slots.filter((slot) => localDates.includes(dateFormat.format(new Date(slot))));
}

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'America/Los_Angeles', 'Australia/Lord_Howe'])('with the server in %s', (serverTimeZone) => {
  test.each(slotCases)('$name', ({ timeZone, availability, now, localDates, expectedSlots }) => {
    vi.stubEnv('TZ', serverTimeZone);

    const slots = listOpenSlots({ ...ALWAYS_OPEN, timeZone, ranges: availability }, new Date(now));

    expect(filterByLocalDate(slots, timeZone, localDates)).toEqual(
      expectedSlots.map((slot) => new Date(slot).toISOString()),
    );
  });
});

test('lists slots from 24 hours to 30 days ahead, inclusive', () => {
  const slots = listOpenSlots(ALWAYS_OPEN, NOW);

  expect([slots.at(0), slots.at(-1)]).toEqual(['2027-01-12T00:00:00.000Z', '2027-02-10T00:00:00.000Z']);
});

test("omits a day off by the Creator's local date", () => {
  const slots = listOpenSlots({ ...ALWAYS_OPEN, excludedDates: ['2027-01-26'] }, NOW);

  expect(slots[slots.indexOf('2027-01-25T12:45:00.000Z') + 1]).toBe('2027-01-26T13:00:00.000Z');
});

test('omits a taken slot', () => {
  const slots = listOpenSlots({ ...ALWAYS_OPEN, takenSlotsMs: [Date.parse('2027-01-12T00:15:00Z')] }, NOW, 2);

  expect(slots).toEqual(['2027-01-12T00:00:00.000Z', '2027-01-12T00:30:00.000Z']);
});
