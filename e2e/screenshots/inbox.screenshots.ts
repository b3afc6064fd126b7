import { HOUR_MS } from '@reach/contracts/durations';
import type { Creator, TestApi } from '@reach/test-support/test-api';
import { test } from '../support/fixtures';
import {
  captureLoadingAndError,
  captureOffline,
  captureWhenVisible,
  LONGEST_PROFILE,
  pressButton,
} from '../support/page-states';
import { createCreatorWithPortrait } from './portraits';

const QUESTION = 'My first marathon is in six weeks and I fade at 30 km every time. What would you change?';

/** Sends a DM from a new Seeker, and then advances the clock by `hourCount`. */
async function sendDm(
  api: TestApi,
  creator: Creator,
  { displayName = 'trailkid', body = QUESTION, hourCount = 0 } = {},
) {
  const request = await api.sendDm(await api.createSeeker({ displayName }), creator, body);
  await api.advanceClock(hourCount * HOUR_MS);
  return request;
}

test('Home and Inbox while loading and after an error', async ({ api, openApp }) => {
  const account = await createCreatorWithPortrait(api);
  await captureLoadingAndError(await openApp({ account }), '**/v1/me/request-summary', 'home');
  await captureLoadingAndError(await openApp({ account, path: '/inbox' }), '**/v1/requests*', 'inbox');
});

test('Home and Inbox of a new Creator', async ({ api, openApp }) => {
  const page = await openApp({ account: await createCreatorWithPortrait(api) });
  await captureWhenVisible(page, 'Open · $50', 'home-empty');
  await page.getByRole('switch', { name: 'Calls' }).click();
  await captureWhenVisible(page, 'Set my hours', 'home-missing-hours');

  await page.getByRole('switch', { name: 'DMs' }).click();
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await captureWhenVisible(page, 'DMs are off', 'inbox-off-empty');
  await pressButton(page, 'Turn on DMs');
  await captureWhenVisible(page, "You're all caught up", 'inbox-empty');
  await page.getByRole('tab', { name: 'Past' }).click();
  await captureWhenVisible(page, 'No past DMs', 'inbox-past-empty');
});

test('Home and Inbox with DMs', async ({ api, openApp }) => {
  const creator = await createCreatorWithPortrait(api, { callEnabled: true, callFee: 18_000 });
  await sendDm(api, creator, { displayName: 'hillrepeats', body: 'What do you eat on race morning?', hourCount: 24 });
  await api.answerDm(creator, (await sendDm(api, creator, { displayName: 'parkrunner' })).id);
  await sendDm(api, creator, { body: `${QUESTION} Text me on 0491 570 006`, hourCount: 27 });
  await sendDm(api, creator, {
    displayName: 'sunny_pace',
    body: 'Could you wish my sister luck for her first half on Saturday?',
    hourCount: 68,
  });
  await sendDm(api, creator, {
    displayName: 'kmcounter',
    body: 'How did you stay positive through your stress fracture?',
    hourCount: 55,
  });
  await sendDm(api, creator, { displayName: 'bluegum', body: 'Which shoes do you race in?', hourCount: 14.75 });
  await api.bookCall(await api.createSeeker(), creator);
  await api.runJobs();
  const page = await openApp({ account: creator });
  await pressButton(page, 'Not now');
  await captureWhenVisible(page, 'Call with trailkid', 'home');

  await page.getByRole('tab', { name: 'Inbox' }).click();
  await captureWhenVisible(page, 'sunny_pace', 'inbox');
  await pressButton(page, 'Decline');
  await captureWhenVisible(page, 'Decline this DM?', 'inbox-decline');
  await pressButton(page, 'Keep it');

  await page.getByRole('tab', { name: 'Past' }).click();
  await captureWhenVisible(page, 'parkrunner', 'inbox-past');
  await page.getByRole('tab', { name: 'Pending' }).click();
  await captureOffline(page, 'inbox');
  await page.getByRole('tab', { name: 'Home' }).click();
  await captureOffline(page, 'home');
});

test('a full Inbox with the longest values', async ({ api, openApp }) => {
  const creator = await api.createCreator({ ...LONGEST_PROFILE, dmActiveLimit: 2 });
  await sendDm(api, creator, {
    displayName: LONGEST_PROFILE.displayName,
    body: `${QUESTION} `.repeat(12).slice(0, 1000),
  });
  await sendDm(api, creator, { hourCount: 144.5 });
  const page = await openApp({ account: creator, path: '/inbox' });
  await captureWhenVisible(page, 'Your inbox is full', 'inbox-full');

  await page.getByRole('tab', { name: 'Home' }).click();
  await captureWhenVisible(page, '$20,000', 'home-longest');
  await page.getByRole('switch', { name: 'DMs' }).click();
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await captureWhenVisible(page, 'DMs are off', 'inbox-off');
});

test('Inbox during an upload', async ({ api, openApp }) => {
  const creator = await createCreatorWithPortrait(api);
  await sendDm(api, creator);
  await sendDm(api, creator, { displayName: 'bluegum', body: 'Which shoes do you race in?' });
  const page = await openApp({ account: creator, path: '/inbox' });
  await page.route(/video-upload/, () => undefined);
  await pressButton(page, 'Record reply');
  await pressButton(page, 'Start recording');
  await pressButton(page, 'Stop recording');
  await pressButton(page, 'Send reply');
  await pressButton(page, 'Done');
  await captureWhenVisible(page, 'Sending your reply', 'inbox-uploading');

  await page.route(/video-upload/, (route) => route.abort());
  await page.reload();
  await captureWhenVisible(page, "Your reply wasn't sent", 'inbox-upload-failed');
});
