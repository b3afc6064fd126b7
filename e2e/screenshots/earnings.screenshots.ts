import { expect, type Page } from '@playwright/test';
import type { User } from '@reach/contracts/users';
import type { TestApi } from '@reach/test-support/test-api';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { captureWhenVisible, fulfillWithServerError } from '../support/page-states';

/** The PNG of an empty PDF viewer is smaller than this. */
const MIN_RENDERED_PDF_BYTES = 20_000;

/** Chromium's PDF viewer has no event for a rendered page. */
async function waitForRenderedPdf(page: Page) {
  const getImageSize = async () => (await page.locator('iframe').screenshot()).length;
  await expect.poll(getImageSize).toBeGreaterThan(MIN_RENDERED_PDF_BYTES);
}

async function getDemoCreator(api: TestApi) {
  const email = 'creator@example.com';
  return { email, handle: 'mia_runs', user: await api.callRoute<User>({ email, user: null }, 'GET /v1/me') };
}

/** Captures the screen while requests to `urlPattern` are pending, and again after they have failed. */
async function captureLoadingAndError(page: Page, urlPattern: string, name: string) {
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, async (route) => {
    await release;
    await fulfillWithServerError(route);
  });
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await captureScreen(page, `${name}-loading`);
  releaseRequests();
  await captureWhenVisible(page, 'Retry', `${name}-error`);
}

test.describe('with demo data', () => {
  test.use({ hasDemoData: true });

  test('Earnings and payouts', async ({ api, openApp }) => {
    const page = await openApp({ account: await getDemoCreator(api), path: '/earnings' });
    await captureWhenVisible(page, /^INV-/, 'earnings');

    await page.getByRole('button', { name: /^Payouts/ }).click();
    await captureWhenVisible(page, /^\d+ \w+ \d{4}$/, 'earnings-payouts');

    await page.getByRole('button', { name: 'Back' }).click();
    await page.context().setOffline(true);
    await captureWhenVisible(page, /You're offline/, 'earnings-offline');

    await page.getByRole('button', { name: /^INV-/ }).first().click();
    await captureWhenVisible(page, 'No connection', 'invoice-offline');
  });

  test('report', async ({ api, openApp }) => {
    const page = await openApp({ account: await getDemoCreator(api), path: '/earnings/report' });
    await captureWhenVisible(page, 'Sales less credits', 'earnings-report-month');

    await page.getByRole('tab', { name: 'Tax year' }).click();
    await captureWhenVisible(page, 'Sales less credits', 'earnings-report-year');

    await page.route(/format=pdf/, () => undefined);
    await page.getByRole('tab', { name: 'Quarter' }).click();
    await page.getByRole('button', { name: 'Previous quarter' }).click();
    await page.getByRole('button', { name: 'Share PDF' }).click();
    await captureWhenVisible(page, 'Sales less credits', 'earnings-report-downloading');
  });
});

test('no earnings', async ({ api, openApp }) => {
  const account = await api.createCreator();
  await captureWhenVisible(await openApp({ account, path: '/earnings' }), 'No earnings yet', 'earnings-empty');
  await captureWhenVisible(
    await openApp({ account, path: '/earnings/report' }),
    'No sales this month',
    'earnings-report-empty',
  );
  await captureWhenVisible(
    await openApp({ account, path: '/earnings/payouts' }),
    'No payouts yet',
    'earnings-payouts-empty',
  );
});

test('Earnings loading and failed', async ({ api, openApp, context }) => {
  await context.route('**/v1/earnings', () => undefined);
  const page = await openApp({ account: await api.createCreator(), path: '/earnings' });
  await captureLoadingAndError(page, '**/v1/earnings', 'earnings');
});

test('the highest fee, and a credit note', async ({ api, openApp }) => {
  const account = await api.createCreator({ gstRegistered: true, gstNumber: '51824753556', dmFee: 1_000_000 });
  const seeker = await api.createSeeker();
  await api.answerDm(account, (await api.sendDm(seeker, account)).id);
  const { id } = await api.answerDm(account, (await api.sendDm(seeker, account)).id);
  await api.callRoute(account, `POST /v1/requests/${id}/refund`);
  await api.sendDm(seeker, account);
  await api.runJobs();

  const page = await openApp({ account, path: '/earnings' });
  await captureWhenVisible(page, 'CN-000001', 'earnings-credit-note');

  await page.getByRole('button', { name: /^CN-000001/ }).click();
  await waitForRenderedPdf(page);
  await captureWhenVisible(page, 'The Seeker never sees this document.', 'invoice');
  await captureLoadingAndError(page, '**/pdf-url', 'invoice');
});
