import { expect } from '@playwright/test';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';

const LONGEST_NAME = 'The Extraordinarily Long-Named Ultramarathon Coach';
const BLOCKED_USERS_PATH = '/account/blocked-users';

test('report and block as a Seeker', async ({ api, openApp }) => {
  const seeker = await api.createSeeker();
  const { id } = await api.sendDm(seeker, await api.createCreator());
  const page = await openApp({ account: seeker, path: `/requests/${id}` });

  await page.getByRole('button', { name: 'Report or block' }).click();
  await captureScreen(page, 'safety-menu');

  await page.getByRole('button', { name: 'Block Mia Runs' }).click();
  await captureScreen(page, 'safety-block-seeker');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Report or block' }).click();
  await page.getByRole('button', { name: 'Tell us what went wrong' }).click();
  await captureScreen(page, 'safety-report-reasons');

  await page.getByRole('button', { name: 'Harassment or threats' }).click();
  await captureScreen(page, 'safety-report');

  await page.getByRole('button', { name: 'Change' }).click();
  await page.getByRole('button', { name: 'Something else' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Tell us what happened')).toBeVisible();
  await captureScreen(page, 'safety-report-invalid');
});

test('block the longest name as a Creator', async ({ api, openApp }) => {
  const creator = await api.createCreator();
  const { id } = await api.sendDm(await api.createSeeker({ displayName: LONGEST_NAME }), creator);
  const page = await openApp({ account: creator, path: `/requests/${id}` });

  await page.getByRole('button', { name: 'Report or block' }).click();
  await page.getByRole('button', { name: `Block ${LONGEST_NAME}` }).click();
  await captureScreen(page, 'safety-block-creator');
});

test('report a profile while offline', async ({ api, openApp, context }) => {
  const { handle } = await api.createCreator();
  const page = await openApp({ account: await api.createSeeker(), path: `/creators/${handle}` });

  await page.getByRole('button', { name: 'Report profile' }).click();
  await page.getByRole('button', { name: 'Pretending to be someone else' }).click();
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Send report' })).toBeDisabled();
  await captureScreen(page, 'safety-report-profile-offline');
});

test('Blocked users', async ({ api, openApp }) => {
  const creator = await api.createCreator();
  const page = await openApp({ account: creator, path: BLOCKED_USERS_PATH });
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await captureScreen(page, 'safety-blocked-users-empty');

  for (const displayName of [LONGEST_NAME, 'nightowl', 'trailkid']) {
    const { id } = await api.sendDm(await api.createSeeker({ displayName }), creator);
    await api.callRoute(creator, `POST /v1/requests/${id}/block`);
  }
  const listPage = await openApp({ account: creator, path: BLOCKED_USERS_PATH });
  await expect(listPage.getByText('nightowl')).toBeVisible();
  await captureScreen(listPage, 'safety-blocked-users');
});

test('Blocked users while loading', async ({ api, openApp, context }) => {
  await context.route('**/v1/blocks*', () => undefined);
  const page = await openApp({ account: await api.createSeeker(), path: BLOCKED_USERS_PATH });
  await expect(page.getByRole('heading', { name: 'Blocked users' })).toBeVisible();
  await captureScreen(page, 'safety-blocked-users-loading');
});

test('Blocked users after an error', async ({ api, openApp, context }) => {
  await context.route('**/v1/blocks*', (route) => route.abort());
  const page = await openApp({ account: await api.createSeeker(), path: BLOCKED_USERS_PATH });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'safety-blocked-users-error');
});
