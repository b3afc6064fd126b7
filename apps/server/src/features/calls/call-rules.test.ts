import { describe, expect, test } from 'vitest';
import { decideOutcome, findStartTime, findStayDeadline } from './call-rules';

const COMPLETED = { refundReason: null, noShow: 'none' };
const CALL_FAILED = { refundReason: 'call_failed', noShow: 'none' };
const SEEKER_NO_SHOW = { refundReason: null, noShow: 'seeker' };

function toInstant(minuteOffset) {
  return minuteOffset === null ? null : new Date(Date.UTC(2027, 0, 13) + minuteOffset * 60_000);
}

/** A presence is `[joined, left]` in minutes after the booked time; `left` is null while the party is present. */
function buildCall({ creator = [], seeker = [], ...flags }) {
  const toPresences = (role, intervals) =>
    intervals.map(([joined, left]) => ({ role, joinedAt: toInstant(joined), leftAt: toInstant(left) }));
  return {
    callStart: toInstant(0),
    startedAt: null,
    presences: [...toPresences('creator', creator), ...toPresences('seeker', seeker)],
    hasMediaConnected: false,
    hasMediaFailed: false,
    ...flags,
  };
}

describe('the outcome table', () => {
  test('row 1: refunds a call that has not started', () => {
    const call = buildCall({ seeker: [[0, 10]] });

    expect(decideOutcome(call)).toEqual({ refundReason: 'creator_no_show', noShow: 'creator' });
  });

  test('row 2: completes a call in which the Creator blocks a Seeker they have met', () => {
    const call = buildCall({ creator: [[0, 1]], seeker: [[0, 9]], hasMediaFailed: true, isBlockedByCreator: true });

    expect(decideOutcome(call)).toEqual(COMPLETED);
  });

  test('row 3: refunds a call whose media failed and never connected', () => {
    const call = buildCall({ creator: [[0, 15]], seeker: [[0, 15]], hasMediaFailed: true });

    expect(decideOutcome(call)).toEqual(CALL_FAILED);
  });

  test('row 4: refunds a Seeker who waited 2 minutes after under 5 minutes together', () => {
    const call = buildCall({ creator: [[0, 4]], seeker: [[0, 6]] });

    expect(decideOutcome(call)).toEqual(CALL_FAILED);
  });

  test('row 5: completes a call in which the parties were together', () => {
    const call = buildCall({ creator: [[0, 15]], seeker: [[0, 1]] });

    expect(decideOutcome(call)).toEqual(COMPLETED);
  });

  test('row 6: completes a call that the Seeker missed', () => {
    const call = buildCall({ creator: [[0, 10]] });

    expect(decideOutcome(call)).toEqual(SEEKER_NO_SHOW);
  });

  test('completes a call whose media connected despite a failure report', () => {
    const call = buildCall({ creator: [[0, 15]], seeker: [[0, 15]], hasMediaFailed: true, hasMediaConnected: true });

    expect(decideOutcome(call)).toEqual(COMPLETED);
  });
});

describe("the Seeker's wait", () => {
  // prettier-ignore
  test.each([
    ['does not count after exactly 5 minutes together', [[0, 5]], [[0, 15]], COMPLETED],
    ['does not count when two presences add up to 5 minutes together', [[0, 2], [6, 9]], [[0, 15]], COMPLETED],
    ['is too short at just under 2 minutes', [[0, 1]], [[0, 2.99]], COMPLETED],
    ['adds up across reconnections', [[0, 1]], [[0, 2], [3, 4]], CALL_FAILED],
    ['excludes the time before a late Creator arrived', [[6, 9]], [[0, 9]], COMPLETED],
    ['excludes the time before the booked start', [[-5, -4]], [[-5, 1]], COMPLETED],
    ['counts when the Creator left before the Seeker came', [[0, 1]], [[2, 4]], CALL_FAILED],
    ['counts when the Seeker left before a late Creator came', [[8, 23]], [[0, 5]], CALL_FAILED],
    ['excludes the time from 10 minutes after the start', [[0, 9]], [[9, 15]], SEEKER_NO_SHOW],
  ])('%s', (_title, creator, seeker, expectedOutcome) => {
    expect(decideOutcome(buildCall({ creator, seeker }))).toEqual(expectedOutcome);
  });
});

describe('the start', () => {
  test.each([
    ['is the moment at which both are present early', [[-4, null]], [[-2, null]], -2],
    ['is the booked time when the Creator is early and alone', [[-4, null]], [], 0],
    ["is a late Creator's arrival", [[7, null]], [[-1, null]], 7],
    ['does not wait for a late Seeker', [[0, null]], [[6, null]], 0],
    ['is absent when the Creator left before the booked time', [[-4, -1]], [[0, null]], null],
  ])('%s', (_title, creator, seeker, expectedMinute) => {
    expect(findStartTime(buildCall({ creator, seeker }))).toEqual(toInstant(expectedMinute));
  });
});

describe('the stay deadline', () => {
  test.each([
    ["is the Creator's deadline for a Seeker before the start", 'seeker', { creator: [], seeker: [[0, null]] }, 10],
    ['is 2 minutes after an early departure of the Creator', 'seeker', { creator: [[0, 3]], seeker: [[0, null]] }, 5],
    ['is absent for a Seeker after 5 minutes together', 'seeker', { creator: [[0, 6]], seeker: [[0, null]] }, null],
    ['is 10 minutes after the start for a Creator', 'creator', { creator: [[2, null]], seeker: [] }, 12],
    ['is absent for a Creator after 5 minutes together', 'creator', { creator: [[0, null]], seeker: [[0, 6]] }, null],
  ])('%s', (_title, role, presences, expectedMinute) => {
    expect(findStayDeadline(buildCall(presences), role)).toEqual(toInstant(expectedMinute));
  });
});
