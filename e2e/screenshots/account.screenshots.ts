import { expect, type Page, type Route } from '@playwright/test';
import { MINUTE_MS } from '@reach/contracts/durations';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { pressButton } from '../support/page-states';
import { renderUserPortrait } from './portraits';

async function requestCode(page: Page, email: string) {
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Email me a code');
}

test('Welcome', async ({ api, openApp }) => {
  const page = await openApp();
  await expect(page.getByLabel('Email address')).toBeVisible();
  await captureScreen(page, 'welcome');

  await page.route(`${api.apiUrl}/**`, (route) => route.abort());
  await requestCode(page, 'trailkid@example.com');
  await expect(page.getByText('Try again later')).toBeVisible();
  await captureScreen(page, 'welcome-unreachable');
});

test('code entry', async ({ openApp }) => {
  const page = await openApp();
  await requestCode(page, 'trailkid@example.com');
  await page.getByLabel('Sign-in code').fill('482');
  await captureScreen(page, 'sign-in-code');

  await page.getByLabel('Sign-in code').fill('482910');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-code-wrong');

  for (const code of ['482911', '482912', '482913', '482914', '482915']) {
    await Promise.all([page.waitForResponse('**/auth/sessions'), page.getByLabel('Sign-in code').fill(code)]);
    await page.getByRole('alert').waitFor();
  }
  await expect(page.getByText(/Too many/)).toBeVisible();
  await captureScreen(page, 'sign-in-code-too-many-attempts');
});

test('expired code', async ({ api, openApp }) => {
  const email = api.createEmail();
  const page = await openApp();
  await requestCode(page, email);
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
  await api.advanceClock(10 * MINUTE_MS);
  await page.getByLabel('Sign-in code').fill(await api.readSignInCode(email));
  await expect(page.getByText('That code has expired')).toBeVisible();
  await captureScreen(page, 'sign-in-code-expired');
});

test('suspended account', async ({ api, openApp }) => {
  const page = await openApp();
  const error = { code: 'account_suspended', message: 'This account is suspended.' };
  await page.route('**/auth/sessions', (route) => route.fulfill({ status: 403, json: { error } }));
  await requestCode(page, api.createEmail());
  await page.getByLabel('Sign-in code').fill('482910');
  await expect(page.getByText('Your account is suspended')).toBeVisible();
  await captureScreen(page, 'account-suspended');
});

test('role choice', async ({ api, openApp }) => {
  const page = await openApp({ account: { email: api.createEmail(), user: null } });
  await expect(page.getByLabel('Display name')).toBeVisible();
  await captureScreen(page, 'sign-up');

  await pressButton(page, 'Create account');
  await expect(page.getByText('Enter a display name')).toBeVisible();
  await captureScreen(page, 'sign-up-errors');
});

test('Creator onboarding', async ({ api, openApp }) => {
  await api.createCreator({ handle: 'mia' });
  const page = await openApp({ account: await api.createUser('creator') });
  await page.getByLabel('Handle').fill('mia');
  await expect(page.getByText('That handle is taken')).toBeVisible();
  await captureScreen(page, 'onboarding-handle-taken');

  await page.getByLabel('Handle').fill('mia_runs');
  await page.getByRole('radio', { name: 'Athlete' }).click();
  await page.getByLabel('Bio').fill('Marathoner and coach. Ask me about training, race nerves or injury.');
  await expect(page.getByText('Available')).toBeVisible();
  await captureScreen(page, 'onboarding-profile');

  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Registered for GST' }).click();
  await page.getByLabel('ABN').fill('51 824 753 557');
  await page.getByLabel('Legal or business name').fill('Example Pty Ltd');
  await pressButton(page, 'Continue');
  await expect(page.getByText("That ABN isn't valid")).toBeVisible();
  await captureScreen(page, 'onboarding-invalid-abn');

  await page.getByLabel('ABN').fill('51 824 753 556');
  await pressButton(page, 'Continue');
  await page.getByLabel('Account name').fill('Example Pty Ltd');
  await page.getByLabel('BSB').fill('062-000');
  await page.getByLabel('Account number').fill('12345678');
  await captureScreen(page, 'onboarding-payout');

  await pressButton(page, 'Create profile');
  await expect(page.getByText('Direct messages')).toBeVisible();
  await captureScreen(page, 'onboarding-photo');

  const uploadRoute = new Promise<Route>((resolve) => page.route('**/avatar/upload-url', resolve, { times: 1 }));
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose a photo')]);
  await fileChooser.setFiles({
    name: 'portrait.jpg',
    mimeType: 'image/jpeg',
    buffer: await renderUserPortrait('Mia Runs'),
  });
  const route = await uploadRoute;
  await captureScreen(page, 'onboarding-photo-uploading');
  await route.continue();
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeEnabled();
  await captureScreen(page, 'onboarding-photo-uploaded');
});

test('Creator onboarding after a restart', async ({ api, openApp }) => {
  const page = await openApp({ account: await api.createUser('creator') });
  await page.getByLabel('Handle').fill('mia_resumes');
  await page.getByRole('radio', { name: 'Athlete' }).click();
  await expect(page.getByText('Available')).toBeVisible();
  await pressButton(page, 'Continue');
  await expect(page.getByText('Do you charge GST?')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Do you charge GST?')).toBeVisible();
  await captureScreen(page, 'onboarding-resumed');
});

test('Account of a Seeker', async ({ api, openApp }) => {
  const page = await openApp({ account: await api.createSeeker({ email: 'seeker@example.com' }), path: '/account' });
  await expect(page.getByText('seeker@example.com')).toBeVisible();
  await captureScreen(page, 'account-seeker');

  await pressButton(page, 'Sign out');
  await expect(page.getByText('Sign out?')).toBeVisible();
  await captureScreen(page, 'account-sign-out');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Display name');
  await expect(page.getByText('Change your name')).toBeVisible();
  await captureScreen(page, 'account-display-name');
});

test('Account of a Creator with the longest name', async ({ api, openApp }) => {
  const account = await api.createCreator({ displayName: 'The Extraordinarily Long Distance Running Campaign' });
  const page = await openApp({ account, path: '/settings/account' });
  await expect(page.getByText(account.email)).toBeVisible();
  await captureScreen(page, 'account-creator');

  await pressButton(page, 'Delete account');
  await expect(page.getByText('Download your invoices first')).toBeVisible();
  await captureScreen(page, 'account-delete');
});
