import { expect, type Page } from '@playwright/test';
import { addDuration, MINUTE_MS } from '@reach/contracts/durations';
import type { PaidRequest } from '@reach/contracts/requests';
import type { TestApi } from '@reach/test-support/test-api';
import { renderPortrait, type PortraitOptions } from '../../apps/server/dev/demo/portraits';
import {
  expectRemoteVideoToPlay,
  joinFirstCall,
  restrictMediaToLoopback,
  setCallMinute,
} from '../support/call-actions';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';

const CREATOR_PORTRAIT: PortraitOptions = { hair: 45, body: 8, lips: 23, gradientIndex: 0 };
const SEEKER_PORTRAIT: PortraitOptions = { hair: 20, body: 3, lips: 25, gradientIndex: 4 };
const NOTE = 'Can we go over my race plan? I fade at 30 km every time.';
const LONGEST_NAME = 'Wilhelmina Featherstonehaugh-Cholmondeley of Perth';

/** Replaces the page's camera image with a drawn portrait. */
async function setCameraPortrait(page: Page, portrait: PortraitOptions) {
  const imageUrl = `data:image/jpeg;base64,${(await renderPortrait(portrait)).toString('base64')}`;
  await page.evaluate(async (source) => {
    const image = Object.assign(new Image(), { src: source });
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width: 400, height: 720 });
    const canvasContext = canvas.getContext('2d')!;
    // The top row of the square image is stretched over the space above it.
    canvasContext.drawImage(image, 0, 0, image.width, 1, -60, 0, 520, 201);
    setInterval(() => canvasContext.drawImage(image, -60, 200, 520, 520), 1000);
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async () => {
      const stream = await getUserMedia({ audio: true });
      stream.addTrack(Object.assign(canvas.captureStream().getVideoTracks()[0]!, { contentHint: 'detail' }));
      return stream;
    };
  }, imageUrl);
}

async function bookCall(api: TestApi, { displayName = 'Mia Runs', callFee = 15_000, body = NOTE } = {}) {
  const seeker = await api.createSeeker();
  const creator = await api.createCreator({ callEnabled: true, displayName, callFee });
  const { url } = await api.callRoute<{ url: string }>(creator, 'POST /v1/me/avatar/upload-url');
  const avatar = new Uint8Array(await renderPortrait(CREATOR_PORTRAIT));
  await fetch(url, { method: 'PUT', headers: { 'content-type': 'image/jpeg' }, body: avatar });
  return { seeker, creator, request: await api.bookCall(seeker, creator, { body }) };
}

function getLaterSlot(request: PaidRequest, minuteOffset: number) {
  return addDuration(new Date(request.callStart!), minuteOffset * MINUTE_MS).toISOString();
}

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).first().click();
}

async function captureState(page: Page, visibleText: string | RegExp, name: string) {
  await expect(page.getByText(visibleText).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test.describe.configure({ timeout: 400_000 });
test.beforeEach(({ context }) => restrictMediaToLoopback(context));

test('Calls tab', async ({ api, context, openApp }) => {
  const { seeker, creator, request } = await bookCall(api);
  const longestCreator = await api.createCreator({ callEnabled: true, displayName: LONGEST_NAME, callFee: 1_000_000 });
  await api.bookCall(seeker, longestCreator, { callStart: getLaterSlot(request, 3000), body: `${NOTE} `.repeat(17) });
  const declinedCall = await api.bookCall(seeker, creator, { callStart: getLaterSlot(request, 60), body: NOTE });
  await api.callRoute(creator, `POST /v1/requests/${declinedCall.id}/decline`);
  await setCallMinute(api, request, -4);
  const page = await openApp({ account: seeker, path: '/calls' });
  await captureState(page, /^Starts in/, 'calls-upcoming');

  await page.getByRole('tab', { name: 'Past' }).click();
  await captureState(page, 'Refunded', 'calls-past');

  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await context.setOffline(true);
  await captureState(page, 'Reconnect to join', 'calls-offline');
});

test('Calls tab without data', async ({ api, openApp }) => {
  const page = await openApp({ account: await api.createCreator(), path: '/calls' });
  await captureState(page, 'No upcoming calls', 'calls-empty');

  const pastCallsPattern = /\/v1\/requests\?.*phase=past/;
  await page.route(pastCallsPattern, () => undefined);
  await page.getByRole('tab', { name: 'Past' }).click();
  await captureScreen(page, 'calls-loading');

  const error = { code: 'internal_error', message: 'Something went wrong. Try again.' };
  await page.route(pastCallsPattern, async (route) =>
    route.fulfill({ response: await route.fetch(), status: 500, json: { error } }),
  );
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await page.getByRole('tab', { name: 'Past' }).click();
  await captureState(page, 'Retry', 'calls-error');
});

test('a completed call', async ({ api, openApp }) => {
  const { seeker, creator, request } = await bookCall(api);
  await api.bookCall(await api.createSeeker({ displayName: 'bluegum' }), creator, {
    callStart: getLaterSlot(request, 15),
  });
  await setCallMinute(api, request, -4);
  const page = await openApp({ account: seeker, path: '/calls' });
  await setCameraPortrait(page, SEEKER_PORTRAIT);
  await pressButton(page, 'Join');
  await captureState(page, 'Camera and microphone on', 'call-device-check');

  await pressButton(page, 'Join call');
  await captureState(page, 'Waiting for Mia Runs', 'call-waiting');

  await setCallMinute(api, request, 5);
  const creatorPage = await openApp({ account: creator, path: '/calls' });
  await setCameraPortrait(creatorPage, CREATOR_PORTRAIT);
  await joinFirstCall(creatorPage);
  await expectRemoteVideoToPlay(page);
  await captureScreen(page, 'call-connected');

  await pressButton(page, 'Leave call');
  await captureState(page, 'Leave this call?', 'call-leave-prompt');
  await pressButton(page, 'Stay');

  await pressButton(creatorPage, 'Turn camera off');
  await pressButton(creatorPage, 'Mute');
  await captureState(page, 'Mia Runs is muted', 'call-other-camera-off');

  await pressButton(creatorPage, 'Turn camera on');
  await pressButton(creatorPage, 'Unmute');
  await setCallMinute(api, request, 15);
  await captureState(creatorPage, 'Your next call is waiting', 'call-next-waiting');

  await pressButton(page, 'Turn camera off');
  const { call } = await api.getRequest(seeker, request.id);
  await api.setClock(addDuration(new Date(call!.endsAt!), -MINUTE_MS).toISOString());
  await captureState(page, 'Less than a minute left', 'call-last-minute');

  await api.advanceClock(MINUTE_MS);
  await captureState(page, 'Call completed', 'call-outcome-completed');
  await captureState(creatorPage, 'Call completed', 'call-outcome-completed-creator');
});

test('a call that the Creator misses, with the longest values', async ({ api, openApp }) => {
  const longestValues = { displayName: LONGEST_NAME, callFee: 1_000_000, body: `${NOTE} `.repeat(17) };
  const { seeker, request } = await bookCall(api, longestValues);
  await setCallMinute(api, request, -30);
  const page = await openApp({ account: seeker, path: `/requests/${request.id}/call` });
  await captureState(page, 'Camera and microphone on', 'call-before-join-window');

  await setCallMinute(api, request, 0);
  await page.reload();
  await pressButton(page, 'Join call');
  await captureState(page, 'Waiting for', 'call-waiting-longest');

  await setCallMinute(api, request, 10);
  await captureState(page, 'we released', 'call-outcome-creator-no-show');
});

test('a call that the Seeker misses, on a failing network', async ({ api, context, openApp }) => {
  const { creator, request } = await bookCall(api);
  await setCallMinute(api, request, 0);
  let isSignalingReachable = false;
  await context.routeWebSocket(/signaling/, (socket) =>
    isSignalingReachable ? socket.connectToServer() : socket.close(),
  );
  await context.clock.install();
  const page = await openApp({ account: creator, path: '/calls' });
  await setCameraPortrait(page, CREATOR_PORTRAIT);
  await joinFirstCall(page);
  await captureState(page, 'Call unavailable, retrying', 'call-retrying');

  await context.clock.fastForward(2 * MINUTE_MS);
  await captureState(page, "We couldn't connect your call", 'call-retries-exhausted');

  isSignalingReachable = true;
  await pressButton(page, 'Try again');
  await pressButton(page, 'Join call');
  await captureState(page, 'Waiting for trailkid', 'call-waiting-creator');

  await api.advanceClock(15 * MINUTE_MS);
  await captureState(page, 'you still earned', 'call-outcome-seeker-no-show');
});

test('a call that the Creator leaves early', async ({ api, openApp }) => {
  const { seeker, creator, request } = await bookCall(api);
  await setCallMinute(api, request, 0);
  const page = await openApp({ account: seeker, path: '/calls' });
  const creatorPage = await openApp({ account: creator, path: '/calls' });
  await setCameraPortrait(page, SEEKER_PORTRAIT);
  await joinFirstCall(page);
  await joinFirstCall(creatorPage);
  await expectRemoteVideoToPlay(page);
  await pressButton(creatorPage, 'Leave call');
  await pressButton(creatorPage, 'Leave');
  await captureState(page, 'Mia Runs left the call', 'call-other-left');

  await api.advanceClock(15 * MINUTE_MS);
  await captureState(page, 'we released', 'call-outcome-failed');
});
