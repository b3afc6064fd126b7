import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { captureScreen, OUTPUT_DIRECTORY } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { captureLoadingAndError, captureOffline, LONGEST_PROFILE, pressButton } from '../support/page-states';

const DEMO_CREATOR_EMAIL = 'creator@example.com';

test.use({ hasDemoData: true });

async function waitForImages(page: Page) {
  // Images load lazily, so those of a covered screen never complete.
  await page.waitForFunction(() =>
    Array.from(document.images).every((image) => image.complete || !image.checkVisibility()),
  );
}

async function captureWithImages(page: Page, visibleText: string, name: string) {
  await expect(page.getByText(visibleText)).toBeVisible();
  await waitForImages(page);
  await captureScreen(page, name);
}

async function captureWebPage(page: Page, url: string, name: string) {
  await page.goto(url);
  await captureScreen(page, name);
  await page.setViewportSize({ width: 1280, height: 800 });
  await waitForImages(page);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.desktop-${colorScheme}.png`) });
  }
}

test('Connect Tools', async ({ api, openApp }) => {
  const account = { email: DEMO_CREATOR_EMAIL, handle: 'mia_runs', user: null };
  const page = await openApp({
    account: { ...account, user: await api.callRoute(account, 'GET /v1/me') },
    path: '/connect-tools',
  });
  await captureWithImages(page, 'Ready-made post', 'connect-tools');

  await pressButton(page, 'Open Story banner');
  await captureWithImages(page, '1080 × 1920', 'banner-story');
  await page.getByRole('tab', { name: 'Post' }).click();
  await captureWithImages(page, '1080 × 1080', 'banner-post');
  await page.getByRole('tab', { name: 'Link card' }).click();
  await captureWithImages(page, '1200 × 630', 'banner-link-card');

  await pressButton(page, 'Back');
  await captureOffline(page, 'connect-tools');
  await captureLoadingAndError(page, '**/v1/me/promotion', 'connect-tools');
});

test('Connect Tools with the longest values', async ({ api, openApp }) => {
  const account = await api.createCreator({ ...LONGEST_PROFILE, handle: 'maximiliana_wolfeschlegelstein' });
  const page = await openApp({ account, path: '/connect-tools' });
  await captureWithImages(page, 'Ready-made post', 'connect-tools-longest');
});

test('Connect Tools with both modes off and failed images', async ({ api, context, openApp }) => {
  const page = await openApp({ account: await api.createCreator({ dmEnabled: false }), path: '/connect-tools' });
  await captureWithImages(page, 'DMs and calls are off', 'connect-tools-modes-off');

  await context.route('**/media/promotion/**', (route) => route.abort());
  await page.reload();
  await captureWithImages(page, "QR code didn't load", 'connect-tools-failed-images');
});

test('public profile page', async ({ api, page }) => {
  await api.createCreator({ ...LONGEST_PROFILE, handle: 'wolfeschlegelstein_maximiliana' });
  await api.createCreator({ displayName: 'Александра', handle: 'sasha', bio: 'I write <b>HTML</b>.' });

  await captureWebPage(page, `${api.apiUrl}/@mia_runs`, 'web-profile');
  await captureWebPage(page, `${api.apiUrl}/@wolfeschlegelstein_maximiliana`, 'web-profile-longest');
  await captureWebPage(page, `${api.apiUrl}/@sasha`, 'web-profile-calls-off');
  await captureWebPage(page, `${api.apiUrl}/@nobody`, 'web-profile-not-found');
});
