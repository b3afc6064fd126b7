import { expect } from '@playwright/test';
import type { User } from '@reach/contracts/users';
import type { TestApi } from '@reach/test-support/test-api';
import { test } from '../support/fixtures';
import {
  captureLoadingAndError,
  captureOffline,
  captureWhenVisible,
  getVisibleText,
  LONGEST_PROFILE,
  pressButton,
} from '../support/page-states';

test.use({ hasDemoData: true });

async function getDemoCreator(api: TestApi) {
  const email = 'creator@example.com';
  return { email, user: await api.callRoute<User>({ email, user: null }, 'GET /v1/me'), handle: 'mia_runs' };
}

test('Settings & Modes', async ({ api, openApp }) => {
  const page = await openApp({ account: await getDemoCreator(api), path: '/settings' });
  await captureWhenVisible(page, 'Days off', 'settings');
  await captureOffline(page, 'settings');

  await pressButton(page, /^DM fee/);
  await page.getByLabel('Fee in AUD').fill('49.95');
  await pressButton(page, 'Save');
  await captureWhenVisible(page, 'Use whole dollars', 'settings-fee-invalid');
  await captureLoadingAndError(page, '**/v1/me/creator-profile', 'settings');
});

test('availability', async ({ api, openApp }) => {
  const page = await openApp({ account: await api.createCreator(), path: '/settings' });
  await page.getByRole('switch', { name: 'Direct messages' }).click();
  await page.getByRole('switch', { name: 'Video calls' }).click();
  await captureWhenVisible(page, 'no one can book until', 'settings-no-availability');

  await pressButton(page, 'Add hours on Monday');
  await page.getByRole('checkbox', { name: 'Wednesday' }).click();
  await captureWhenVisible(page, 'Add hours', 'settings-add-hours');

  await pressButton(page, /^Add 9:00/);
  await pressButton(page, 'Add hours on Monday');
  await pressButton(page, /^Add 11:00/);
  await expect(page.getByText('Add hours')).toHaveCount(0);
  await page.getByText('Weekly availability').evaluate((heading) => heading.scrollIntoView());
  await captureWhenVisible(page, '11:00 am – 12:00 pm', 'settings-availability');

  await pressButton(page, /^Edit Wednesday/);
  await captureWhenVisible(page, 'Edit hours', 'settings-edit-hours');
});

test('days off', async ({ api, openApp }) => {
  const page = await openApp({ account: await api.createCreator(), path: '/settings/days-off' });
  await pressButton(page, 'Next month');
  await page.getByRole('checkbox').nth(14).click();
  await page.getByRole('checkbox').nth(15).click();
  await captureWhenVisible(page, /\w+\s16\s\w+/, 'days-off');
});

test('time zone', async ({ api, openApp }) => {
  const page = await openApp({ account: await api.createCreator(), path: '/settings/time-zone' });
  await captureWhenVisible(page, 'Adelaide', 'time-zone');

  await page.getByRole('searchbox').fill('Atlantis');
  await captureWhenVisible(page, 'No time zones found', 'time-zone-empty');
});

test('edit profile and GST details', async ({ api, openApp }) => {
  const account = await getDemoCreator(api);
  const page = await openApp({ account, path: '/settings/profile' });
  await page.getByLabel('Display name').fill('Coach Mia');
  await captureWhenVisible(page, 'removes your verified badge', 'edit-profile');

  await captureWhenVisible(await openApp({ account, path: '/settings/gst' }), 'Registered for GST', 'gst-details');
});

test('payout details', async ({ api, openApp }) => {
  const page = await openApp({ account: await getDemoCreator(api), path: '/settings/payout' });
  await captureWhenVisible(page, 'Your payouts go here now', 'payout-details');

  await page.getByLabel('Account name').fill('Example Pty Ltd');
  await page.getByLabel('BSB').fill('062-000');
  await page.getByLabel('Account number').fill('98765432');
  await pressButton(page, 'Email me a code');
  await captureWhenVisible(page, 'Check your email', 'payout-details-code');
});

test('verification', async ({ api, openApp }) => {
  const page = await openApp({ account: await api.createCreator(), path: '/settings' });
  await pressButton(page, /^Verification/);
  await captureWhenVisible(page, "Show it's really you", 'verification');

  await page.getByLabel(/Enter the address/).fill('example.com/mia');
  await pressButton(page, 'Ask for verification');
  await getVisibleText(page, 'In review').waitFor();
  await page.reload();
  await pressButton(page, /^Verification/);
  await captureWhenVisible(page, 'Your request is in review', 'verification-pending');

  const verifiedPage = await openApp({ account: await getDemoCreator(api), path: '/settings/verification' });
  await captureWhenVisible(verifiedPage, "You're verified", 'verification-granted');
});

test('the longest values', async ({ api, openApp }) => {
  const page = await openApp({
    account: await api.createCreator({ ...LONGEST_PROFILE, handle: 'maximiliana_wolfeschlegelstein' }),
    path: '/settings',
  });
  await expect(page.getByText('Days off')).toBeVisible();
  await page.getByText('Notifications, blocked users').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, '@maximiliana', 'settings-longest');
});
