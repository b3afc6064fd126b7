import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { DAY_MS } from '@reach/contracts/durations';
import type { Creator, TestApi } from '@reach/test-support/test-api';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import {
  captureLoadingAndError,
  captureOffline,
  captureWhenVisible,
  LONGEST_PROFILE,
  pressButton,
} from '../support/page-states';
import { setCameraPortrait } from './portraits';

const POSTER_PATH = path.resolve(import.meta.dirname, '../../apps/server/dev/demo/sample-poster.jpg');
const QUESTION = 'My first marathon is in six weeks and I fade at 30 km every time. What would you change?';
const LONGEST_NAME = LONGEST_PROFILE.displayName;

/** Leaves every matching request unanswered. */
function stallRequests(page: Page, urlPattern: RegExp) {
  return page.route(urlPattern, () => undefined);
}

async function sendDm(api: TestApi, creator: Creator, displayName = 'trailkid', body = QUESTION) {
  const seeker = await api.createSeeker({ displayName });
  return { seeker, id: (await api.sendDm(seeker, creator, body)).id };
}

async function createAnsweredDm(...[api, creator, ...message]: Parameters<typeof sendDm>) {
  const request = await sendDm(api, creator, ...message);
  const route = `POST /v1/requests/${request.id}/reply/upload-url`;
  const { posterUploadUrl } = await api.callRoute<{ posterUploadUrl: string }>(creator, route);
  await fetch(posterUploadUrl, { method: 'PUT', body: await readFile(POSTER_PATH) });
  await api.answerDm(creator, request.id);
  return request;
}

function setPlaybackRate(page: Page, playbackRate: number) {
  return page.locator('video').evaluate((video: HTMLVideoElement, rate) => (video.playbackRate = rate), playbackRate);
}

async function recordReply(page: Page) {
  await pressButton(page, 'Start recording');
  await pressButton(page, 'Stop recording');
}

test.beforeEach(({ context }) => setCameraPortrait(context, 'Mia Runs'));

test('Record Reply', async ({ api, openApp }) => {
  const creator = await api.createCreator();
  const { id } = await sendDm(api, creator);
  await sendDm(api, creator, 'sunny_pace', 'Could you wish my sister luck for her first half on Saturday?');
  const page = await openApp({ account: creator, path: `/requests/${id}/record` });
  await expect(page.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  await captureScreen(page, 'record-ready');

  await pressButton(page, 'Start recording');
  await expect(page.getByRole('button', { name: 'Stop recording' })).toBeEnabled();
  await captureScreen(page, 'record-recording');

  await pressButton(page, 'Stop recording');
  await captureWhenVisible(page, 'Preview', 'record-preview');

  await pressButton(page, 'Close');
  await captureWhenVisible(page, 'Discard this recording?', 'record-discard');
  await pressButton(page, 'Cancel');

  await stallRequests(page, /video-upload/);
  await pressButton(page, 'Send reply');
  await captureWhenVisible(page, 'Your reply is on its way', 'record-sending');

  await pressButton(page, 'Stop sending');
  await page.unrouteAll();
  await pressButton(page, 'Send reply');
  await captureWhenVisible(page, 'to your earnings', 'record-sent');
});

test('a failed upload', async ({ api, openApp }) => {
  const creator = await api.createCreator();
  const { id } = await sendDm(api, creator, 'sunny_pace');
  await createAnsweredDm(api, creator);
  const page = await openApp({ account: creator, path: `/requests/${id}/record` });
  await recordReply(page);
  await page.route(/video-upload/, (route) => route.abort());
  await pressButton(page, 'Send reply');
  await captureWhenVisible(page, 'Not now', 'record-failed');

  await stallRequests(page, /video-upload/);
  await page.goto(new URL('/replies', page.url()).href);
  await captureWhenVisible(page, 'Sending to sunny_pace', 'my-replies-sending');
});

test('Record Reply with the longest values, offline and closed', async ({ api, context, openApp }) => {
  const creator = await api.createCreator({ dmFee: 1_000_000 });
  const { id } = await sendDm(api, creator, LONGEST_NAME, `${QUESTION} `.repeat(12).slice(0, 1000));
  const page = await openApp({ account: creator, path: `/requests/${id}/record` });
  await expect(page.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  await captureWhenVisible(page, 'Maximiliana… asked', 'record-longest');

  await recordReply(page);
  await context.setOffline(true);
  await captureWhenVisible(page, 'Send it from your Inbox', 'record-offline');

  await context.setOffline(false);
  await api.callRoute(creator, `POST /v1/requests/${id}/decline`);
  await captureWhenVisible(page, 'This request is closed', 'record-closed');
});

for (const [state, heading] of [
  ['prompt', 'Allow camera and microphone'],
  ['denied', 'Turn on camera and microphone'],
] as const) {
  test(`Record Reply with the permission state ${state}`, async ({ api, context, openApp }) => {
    const creator = await api.createCreator();
    const { id } = await sendDm(api, creator);
    await context.addInitScript((permissionState) => {
      navigator.permissions.query = async () => ({ state: permissionState }) as PermissionStatus;
    }, state);
    const page = await openApp({ account: creator, path: `/requests/${id}/record` });
    await captureWhenVisible(page, heading, `record-permission-${state}`);
  });
}

test('the reply player on a phone that blocks capture', async ({ api, context, openApp }) => {
  const { id, seeker } = await createAnsweredDm(api, await api.createCreator());
  await context.addInitScript(() => sessionStorage.setItem('preview.capture', 'blocked'));
  await captureWhenVisible(
    await openApp({ account: seeker, path: `/requests/${id}` }),
    'Protected',
    'player-protected',
  );
});

test('the reply player', async ({ api, openApp }) => {
  const creator = await api.createCreator();
  const { id, seeker } = await createAnsweredDm(api, creator);
  const page = await openApp({ account: seeker, path: `/requests/${id}` });
  await captureWhenVisible(page, "can't block screenshots", 'player-ready');

  await pressButton(page, 'Show the whole video');
  await captureScreen(page, 'player-expanded');
  await pressButton(page, 'Make the video smaller');

  await page.route(/seeker-playback/, (route) => route.abort());
  await pressButton(page, 'Play');
  await captureWhenVisible(page, "This reply didn't load", 'player-failed');

  await stallRequests(page, /seeker-playback/);
  await pressButton(page, 'Retry');
  await expect(page.getByLabel('Loading the video')).toBeVisible();
  await captureScreen(page, 'player-loading');

  await page.unrouteAll();
  await page.reload();
  await pressButton(page, 'Play');
  await expect(page.getByText(/^0:0[1-7]$/)).toBeVisible();
  // At the normal rate, the 8-second sample ends before all variants are captured.
  await setPlaybackRate(page, 0.1);
  await captureScreen(page, 'player-playing');
  await setPlaybackRate(page, 1);

  await expect(page.getByRole('button', { name: 'Watch again' })).toBeVisible();
  const track = (await page.getByRole('slider').boundingBox())!;
  await page.mouse.move(track.x + track.width - 2, track.y + track.height / 2);
  await page.mouse.down();
  await page.mouse.move(track.x + track.width * 0.45, track.y + track.height / 2, { steps: 5 });
  await page.mouse.up();
  await captureWhenVisible(page, '0:03', 'player-paused');

  await api.advanceClock(61 * DAY_MS);
  const laterPage = await openApp({ account: seeker, path: `/requests/${id}` });
  await captureWhenVisible(laterPage, 'This reply is no longer available', 'player-unavailable');
});

test('My Replies without replies', async ({ api, openApp }) => {
  const page = await openApp({ account: await api.createCreator(), path: '/replies' });
  await captureWhenVisible(page, 'No replies yet', 'my-replies-empty');
  await captureLoadingAndError(page, '**/v1/replies*', 'my-replies');
});

test('My Replies', async ({ api, openApp }) => {
  const creator = await api.createCreator();
  await api.answerDm(creator, (await sendDm(api, creator, LONGEST_NAME)).id);
  await api.advanceClock(1.5 * DAY_MS);
  await createAnsweredDm(api, creator, 'hillrepeats', 'What do you eat on race morning?');
  await api.advanceClock(29 * DAY_MS);
  await createAnsweredDm(api, creator, 'parkrunner', 'Is it too late to start at 52?');
  await api.advanceClock(29 * DAY_MS);
  await createAnsweredDm(api, creator);
  const page = await openApp({ account: creator, path: '/replies' });
  await captureWhenVisible(page, 'Deleted in 60 days', 'my-replies');

  await captureOffline(page, 'my-replies');

  const downloadButton = page.getByRole('button', { name: 'Download' }).first();
  await downloadButton.click();
  await captureWhenVisible(page, 'Saved to your photos', 'my-replies-saved');

  await expect(page.getByRole('alert')).toBeHidden();
  await page.evaluate(() => sessionStorage.setItem('preview.photoPermission', 'denied'));
  await downloadButton.click();
  await captureWhenVisible(page, 'Allow access to your photos', 'my-replies-permission-denied');
  await page.getByRole('dialog').getByRole('button', { name: 'Not now' }).click();

  await stallRequests(page, /\/download\?/);
  await downloadButton.click();
  await captureWhenVisible(page, '0%', 'my-replies-downloading');
});
