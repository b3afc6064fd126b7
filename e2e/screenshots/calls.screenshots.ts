import type { Page } from '@playwright/test';
import { addDuration, MINUTE_MS } from '@reach/contracts/durations';
import type { PaidRequest } from '@reach/contracts/requests';
import type { TestApi } from '@reach/test-support/test-api';
import { expectVideoToPlay, joinFirstCall, restrictMediaToLoopback } from '../support/call-actions';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { captureOffline, captureWhenVisible, fulfillWithServerError } from '../support/page-states';
import { createCreatorWithPortrait, setCameraPortrait } from './portraits';

const NOTE = 'Can we go over my race plan? I fade at 30 km every time.';
const LONGEST_NAME = 'Wilhelmina Featherstonehaugh-Cholmondeley of Perth';

async function bookCall(api: TestApi, { displayName = 'Mia Runs', callFee = 15_000, body = NOTE } = {}) {
  const seeker = await api.createSeeker();
  const creator = await createCreatorWithPortrait(api, { callEnabled: true, displayName, callFee });
  return { seeker, creator, request: await api.bookCall(seeker, creator, { body }) };
}

function getLaterSlot(request: PaidRequest, minuteOffset: number) {
  return addDuration(new Date(request.callStart!), minuteOffset * MINUTE_MS).toISOString();
}

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).first().click();
}

test.describe.configure({ timeout: 400_000 });
test.beforeEach(async ({ context }) => {
  await restrictMediaToLoopback(context);
  await setCameraPortrait(context, 'trailkid');
});

test('Calls tab', async ({ api, context, openApp }) => {
  const { seeker, creator, request } = await bookCall(api);
  const longestCreator = await api.createCreator({ callEnabled: true, displayName: LONGEST_NAME, callFee: 1_000_000 });
  await api.bookCall(seeker, longestCreator, { callStart: getLaterSlot(request, 3000), body: `${NOTE} `.repeat(17) });
  const declinedCall = await api.bookCall(seeker, creator, { callStart: getLaterSlot(request, 60), body: NOTE });
  await api.callRoute(creator, `POST /v1/requests/${declinedCall.id}/decline`);
  await api.setCallMinute(request, -4);
  const page = await openApp({ account: seeker, path: '/calls' });
  await captureWhenVisible(page, /^Starts in/, 'calls-upcoming');

  await page.getByRole('tab', { name: 'Past' }).click();
  await captureWhenVisible(page, 'Refunded', 'calls-past');

  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await context.setOffline(true);
  await captureWhenVisible(page, 'Reconnect to join', 'calls-offline');
});

test('Calls tab without data', async ({ api, openApp }) => {
  const page = await openApp({ account: await api.createCreator(), path: '/calls' });
  await captureWhenVisible(page, 'No upcoming calls', 'calls-empty');

  const pastCallsPattern = /\/v1\/requests\?.*phase=past/;
  await page.route(pastCallsPattern, () => undefined);
  await page.getByRole('tab', { name: 'Past' }).click();
  await captureScreen(page, 'calls-loading');

  await page.route(pastCallsPattern, fulfillWithServerError);
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await page.getByRole('tab', { name: 'Past' }).click();
  await captureWhenVisible(page, 'Retry', 'calls-error');
});

test('a completed call', async ({ api, context, openApp }) => {
  const { seeker, creator, request } = await bookCall(api);
  await api.bookCall(await api.createSeeker({ displayName: 'bluegum' }), creator, {
    callStart: getLaterSlot(request, 15),
  });
  await api.setCallMinute(request, -4);
  const page = await openApp({ account: seeker, path: '/calls' });
  await pressButton(page, /^Join,/);
  await expectVideoToPlay(page, 'self-video');
  await captureWhenVisible(page, 'Camera and mic on', 'call-device-check');
  await captureOffline(page, 'call-device-check');

  await pressButton(page, 'Join call');
  await captureWhenVisible(page, 'Waiting for Mia Runs', 'call-waiting');

  await api.setCallMinute(request, 5);
  await setCameraPortrait(context, 'Mia Runs');
  const creatorPage = await openApp({ account: creator, path: '/calls' });
  await joinFirstCall(creatorPage);
  await expectVideoToPlay(page);
  await captureScreen(page, 'call-connected');

  await pressButton(page, 'Leave call');
  await captureWhenVisible(page, 'Leave this call?', 'call-leave-prompt');
  await pressButton(page, 'Stay');

  await pressButton(creatorPage, 'Turn camera off');
  await pressButton(creatorPage, 'Mute');
  await captureWhenVisible(page, 'Mia Runs is muted', 'call-other-camera-off');

  await pressButton(creatorPage, 'Turn camera on');
  await pressButton(creatorPage, 'Unmute');
  await api.setCallMinute(request, 15);
  await captureWhenVisible(creatorPage, 'Your next call is waiting', 'call-next-waiting');

  await pressButton(page, 'Turn camera off');
  const { call } = await api.getRequest(seeker, request.id);
  await api.setClock(addDuration(new Date(call!.endsAt!), -MINUTE_MS).toISOString());
  await captureWhenVisible(page, 'Less than a minute left', 'call-last-minute');

  await api.advanceClock(MINUTE_MS);
  await captureWhenVisible(page, 'Call completed', 'call-outcome-completed');
  await captureWhenVisible(creatorPage, 'Call completed', 'call-outcome-completed-creator');

  await pressButton(page, 'View details');
  await captureWhenVisible(page, '$150.00 charged', 'request-completed');
  await pressButton(creatorPage, 'View details');
  await captureWhenVisible(creatorPage, '$150.00 earned', 'request-completed-creator');
});

test('a call that the Creator misses, with the longest values', async ({ api, openApp }) => {
  const longestValues = { displayName: LONGEST_NAME, callFee: 1_000_000, body: `${NOTE} `.repeat(17) };
  const { seeker, request } = await bookCall(api, longestValues);
  await api.setCallMinute(request, -30);
  const page = await openApp({ account: seeker, path: `/requests/${request.id}/call` });
  await expectVideoToPlay(page, 'self-video');
  await captureWhenVisible(page, 'Camera and mic on', 'call-before-join-window');

  await api.setCallMinute(request, 0);
  await page.reload();
  await pressButton(page, 'Join call');
  await captureWhenVisible(page, 'Waiting for', 'call-waiting-longest');

  await api.setCallMinute(request, 10);
  await captureWhenVisible(page, 'we released', 'call-outcome-creator-no-show');
});

test('a call that the Seeker misses, on a failing network', async ({ api, context, openApp }) => {
  const { creator, request } = await bookCall(api);
  await api.setCallMinute(request, 0);
  let isSignalingReachable = false;
  await context.routeWebSocket(/signaling/, (socket) =>
    isSignalingReachable ? socket.connectToServer() : socket.close(),
  );
  await context.clock.install();
  await setCameraPortrait(context, 'Mia Runs');
  const page = await openApp({ account: creator, path: '/calls' });
  await joinFirstCall(page);
  await captureWhenVisible(page, 'Call unavailable, retrying', 'call-retrying');

  await context.clock.fastForward(2 * MINUTE_MS);
  await captureWhenVisible(page, "We couldn't connect your call", 'call-retries-exhausted');

  isSignalingReachable = true;
  await pressButton(page, 'Rejoin');
  await pressButton(page, 'Join call');
  await captureWhenVisible(page, 'Waiting for trailkid', 'call-waiting-creator');

  await api.advanceClock(15 * MINUTE_MS);
  await captureWhenVisible(page, 'you still earned', 'call-outcome-seeker-no-show');
});

test('a call that the Creator leaves early', async ({ api, openApp }) => {
  const { seeker, creator, request } = await bookCall(api);
  await api.setCallMinute(request, 0);
  const page = await openApp({ account: seeker, path: '/calls' });
  const creatorPage = await openApp({ account: creator, path: '/calls' });
  await joinFirstCall(page);
  await joinFirstCall(creatorPage);
  await expectVideoToPlay(page);
  await pressButton(creatorPage, 'Leave call');
  await pressButton(creatorPage, 'Leave');
  await captureWhenVisible(page, 'Mia Runs left the call', 'call-other-left');

  await api.advanceClock(15 * MINUTE_MS);
  await captureWhenVisible(page, 'we released', 'call-outcome-failed');
});
