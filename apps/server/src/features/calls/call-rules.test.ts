import { describe, expect, test } from 'vitest';
import { decideOutcome, findFeeSecuredTime, findStartTime, findStayDeadline } from './call-rules';

const COMPLETED = { refundReason: null, noShow: 'none' };
const CALL_FAILED = { refundReason: 'call_failed', noShow: 'none' };
const SEEKER_NO_SHOW = { refundReason: null, noShow: 'seeker' };
const CREATOR_NO_SHOW = { refundReason: 'creator_no_show', noShow: 'creator' };
const INTERRUPTED = true;

function toInstant(minuteOffset) {
  return minuteOffset === null ? null : new Date(Date.UTC(2027, 0, 13) + minuteOffset * 60_000);
}

/**
 * A presence is `[joined, left]` in minutes after the booked time; `left` is null while the party is present.
 * A third element of `INTERRUPTED` means that the server ended it.
 */
function buildCall({ creator = [], seeker = [], ...flags }) {
  const toPresences = (role, intervals) =>
    intervals.map(([joined, left, isInterrupted = false]) => ({
      role,
      joinedAt: toInstant(joined),
      leftAt: toInstant(left),
      isInterrupted,
    }));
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
  test('refunds a call that has not started', () => {
    const call = buildCall({ seeker: [[0, 10]] });

    expect(decideOutcome(call)).toEqual(CREATOR_NO_SHOW);
  });

  test('completes a call in which the Creator blocks a Seeker they have met', () => {
    const call = buildCall({ creator: [[0, 1]], seeker: [[0, 9]], hasMediaFailed: true, isBlockedByCreator: true });

    expect(decideOutcome(call)).toEqual(COMPLETED);
  });

  test('refunds a call whose media failed and never connected', () => {
    const call = buildCall({ creator: [[0, 15]], seeker: [[0, 15]], hasMediaFailed: true });

    expect(decideOutcome(call)).toEqual(CALL_FAILED);
  });

  test('refunds a Seeker who waited 2 minutes after under 5 minutes together', () => {
    const call = buildCall({ creator: [[0, 4]], seeker: [[0, 6]] });

    expect(decideOutcome(call)).toEqual(CALL_FAILED);
  });

  test('completes a call in which the parties were together', () => {
    const call = buildCall({ creator: [[0, 15]], seeker: [[0, 1]] });

    expect(decideOutcome(call)).toEqual(COMPLETED);
  });

  test('completes a call that the Seeker missed', () => {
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

describe('a server outage', () => {
  // prettier-ignore
  test.each([
    ['refunds a Seeker who could not join', [[0, 1, INTERRUPTED]], [], CALL_FAILED],
    ['refunds a call that it cut short before media connected', [[0, 4, INTERRUPTED]], [[0, 4, INTERRUPTED]], CALL_FAILED],
    ["refunds a Seeker whose wait it cut short", [[0, 1]], [[0, 2, INTERRUPTED]], CALL_FAILED],
    ['is not counted as a no-show of a Creator who came early', [[-4, -2, INTERRUPTED]], [], CALL_FAILED],
    ['counts at exactly 2 minutes', [[0, 1, INTERRUPTED], [3, 15]], [], CALL_FAILED],
    ['is too short at just under 2 minutes', [[0, 1, INTERRUPTED], [2.99, 15]], [], SEEKER_NO_SHOW],
    ['adds up across interruptions', [[0, 1, INTERRUPTED], [2, 3, INTERRUPTED], [4, 15]], [], CALL_FAILED],
    ['ends when the other party joins', [[-4, -3, INTERRUPTED]], [[-2, 10]], CREATOR_NO_SHOW],
    ['does not count while the other party is present', [[0, 15]], [[0, 1, INTERRUPTED]], COMPLETED],
    ['does not count after 5 minutes together', [[0, 5, INTERRUPTED]], [[0, 5, INTERRUPTED]], COMPLETED],
    ['does not count when 5 minutes together follow it', [[0, 1, INTERRUPTED], [6, 15]], [[6, 15]], COMPLETED],
    ['excludes the time before the booked start', [[-5, -4, INTERRUPTED], [0, 15]], [], SEEKER_NO_SHOW],
    ['excludes the time from 10 minutes after the start', [[0, 9, INTERRUPTED]], [], SEEKER_NO_SHOW],
  ])('%s', (_title, creator, seeker, expectedOutcome) => {
    expect(decideOutcome(buildCall({ creator, seeker }))).toEqual(expectedOutcome);
  });

  // prettier-ignore
  test.each([
    ['is ignored when both parties have connected media', [[0, 4, INTERRUPTED]], [[0, 4.05, INTERRUPTED]], COMPLETED],
    ['counts when one party hung up seconds before it', [[0, 1]], [[0, 1.1, INTERRUPTED]], CALL_FAILED],
    ['counts when one party had left the connected call', [[0, 1]], [[0, 2, INTERRUPTED]], CALL_FAILED],
  ])('%s', (_title, creator, seeker, expectedOutcome) => {
    expect(decideOutcome(buildCall({ creator, seeker, hasMediaConnected: true }))).toEqual(expectedOutcome);
  });

  test("does not override the Creator's block", () => {
    const call = buildCall({ creator: [[0, 1, INTERRUPTED]], seeker: [[0, 1, INTERRUPTED]], isBlockedByCreator: true });

    expect(decideOutcome(call)).toEqual(COMPLETED);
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

describe('the time from which the Creator can leave', () => {
  // prettier-ignore
  test.each([
    ['is after 5 minutes together', { creator: [[0, null]], seeker: [[2, null]] }, 7],
    ['is at most 10 minutes after the start', { creator: [[0, null]], seeker: [[8, null]] }, 10],
    ['is after 5 minutes together when the Seeker has waited', { creator: [[0, 1], [8, null]], seeker: [[0, null]] }, 12],
    ['is after 5 minutes together following an outage', { creator: [[0, 1, INTERRUPTED], [7, null]], seeker: [[7, null]] }, 12],
    ['is absent while a refund is expected', { creator: [[0, null]], seeker: [[0, null]], hasMediaFailed: true }, null],
  ])('%s', (_title, call, expectedMinute) => {
    expect(findFeeSecuredTime(buildCall(call))).toEqual(toInstant(expectedMinute));
  });

  test.each([
    [2, 7],
    [8, 10],
  ])('with the Seeker joining at minute %d, leaving at minute %d completes the call', (joinMinute, leaveMinute) => {
    expect(decideOutcome(buildCall({ creator: [[0, leaveMinute]], seeker: [[joinMinute, null]] }))).toEqual(COMPLETED);
  });
});
