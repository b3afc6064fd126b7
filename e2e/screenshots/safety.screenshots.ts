import { test } from '../support/fixtures';
import {
  captureLoadingAndError,
  captureOffline,
  captureWhenVisible,
  LONGEST_PROFILE,
  pressButton,
} from '../support/page-states';
import { createCreatorWithPortrait } from './portraits';

const BLOCKED_USERS_PATH = '/account/blocked-users';

test('report and block as a Seeker', async ({ api, openApp }) => {
  const seeker = await api.createSeeker();
  const { id } = await api.sendDm(seeker, await createCreatorWithPortrait(api));
  const page = await openApp({ account: seeker, path: `/requests/${id}` });

  await pressButton(page, 'Report or block');
  await captureWhenVisible(page, 'Tell us what went wrong', 'safety-menu');

  await pressButton(page, /^Block Mia Runs/);
  await captureWhenVisible(page, 'Block Mia Runs?', 'safety-block-seeker');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Report or block');
  await pressButton(page, /Tell us what went wrong/);
  await captureWhenVisible(page, 'What went wrong?', 'safety-report-reasons');

  await pressButton(page, 'Harassment or threats');
  await captureWhenVisible(page, 'Details (optional)', 'safety-report');

  await pressButton(page, /Change$/);
  await pressButton(page, 'Something else');
  await pressButton(page, 'Send report');
  await captureWhenVisible(page, 'Tell us what happened', 'safety-report-invalid');
});

test('block the longest name as a Creator', async ({ api, openApp }) => {
  const creator = await createCreatorWithPortrait(api);
  const { id } = await api.sendDm(await api.createSeeker({ displayName: LONGEST_PROFILE.displayName }), creator);
  const page = await openApp({ account: creator, path: `/requests/${id}` });

  await pressButton(page, 'Report or block');
  await pressButton(page, /^Block /);
  await captureWhenVisible(page, 'declined and refunded in full', 'safety-block-creator');
});

test('report a profile', async ({ api, openApp }) => {
  const { handle } = await createCreatorWithPortrait(api);
  const page = await openApp({ account: await api.createSeeker(), path: `/creators/${handle}` });

  await pressButton(page, 'Report profile');
  await captureWhenVisible(page, 'Report this profile', 'safety-report-profile');

  await pressButton(page, 'Pretending to be someone else');
  await captureOffline(page, 'safety-report-profile');
});

test('Blocked users without a block', async ({ api, openApp }) => {
  const page = await openApp({ account: await api.createSeeker(), path: BLOCKED_USERS_PATH });
  await captureWhenVisible(page, "You haven't blocked anyone", 'safety-blocked-users-empty');
  await captureLoadingAndError(page, '**/v1/blocks*', 'safety-blocked-users');
});

test('Blocked users', async ({ api, openApp }) => {
  const creator = await createCreatorWithPortrait(api);
  for (const displayName of [LONGEST_PROFILE.displayName, 'nightowl', 'trailkid']) {
    const { id } = await api.sendDm(await api.createSeeker({ displayName }), creator);
    await api.callRoute(creator, `POST /v1/requests/${id}/block`);
  }
  const page = await openApp({ account: creator, path: BLOCKED_USERS_PATH });
  await captureWhenVisible(page, 'nightowl', 'safety-blocked-users');
  await captureOffline(page, 'safety-blocked-users');
});
