import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@reach/contracts/durations';
import type { Account, TestApi } from '@reach/test-support/test-api';
import { OUTPUT_DIRECTORY } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { confirmAction, enterEmailCode, openSection, signInAsOperator } from '../support/operator-console';
import { LONGEST_PROFILE } from '../support/page-states';

const SECTION_NAMES = ['Reports', 'Verification', 'Suspended', 'Failed payments', 'Payouts', 'Jobs', 'Audit log'];
const VARIANTS = [
  { suffix: 'light', colorScheme: 'light', viewport: { width: 1200, height: 720 } },
  { suffix: 'small', colorScheme: 'dark', viewport: { width: 320, height: 568 } },
  { suffix: 'dark', colorScheme: 'dark', viewport: { width: 1200, height: 720 } },
] as const;

/** Like `captureScreen`, but for a whole web page at desktop width. Fails if the page scrolls horizontally. */
async function captureWebPage(page: Page, name: string) {
  for (const { suffix, colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${suffix}.png`), fullPage: true });
    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', viewport.width);
  }
}

async function captureSections(page: Page, prefix: string) {
  for (const sectionName of SECTION_NAMES) {
    await openSection(page, sectionName);
    await captureWebPage(page, `${prefix}-${sectionName.toLowerCase().replace(' ', '-')}`);
  }
}

async function openReport(page: Page, reason: string) {
  await openSection(page, 'Reports');
  await page.getByRole('row', { name: reason }).getByRole('link', { name: 'Review' }).click();
}

async function joinCall(page: Page, api: TestApi, account: Account, requestId: string) {
  const { signalingUrl } = await api.callRoute<{ signalingUrl: string }>(
    account,
    `POST /v1/requests/${requestId}/call/token`,
  );
  await page.evaluate(
    (url) => new Promise<void>((resolve) => new WebSocket(url).addEventListener('message', () => resolve())),
    signalingUrl,
  );
}

/** Leaves a reported call, and a call whose renewal was declined. */
async function arrangeCalls(page: Page, api: TestApi) {
  const creator = await api.createCreator({ displayName: 'Chef Theo', handle: 'chef_theo', callEnabled: true });
  const seeker = await api.createSeeker({ displayName: 'nightowl' });
  const callStartMs = Math.ceil(Date.now() / HOUR_MS) * HOUR_MS + 10 * DAY_MS;
  const { id } = await api.bookCall(seeker, creator, {
    callStart: new Date(callStartMs).toISOString(),
    body: 'Help with my sourdough',
  });
  await api.bookCall(await api.createSeeker({ displayName: 'breadhead', card: 'decline_after_first' }), creator, {
    callStart: new Date(callStartMs + 36 * HOUR_MS).toISOString(),
  });

  await page.goto(`${api.apiUrl}/health`);
  await api.setClock(new Date(callStartMs).toISOString());
  await joinCall(page, api, creator, id);
  await joinCall(page, api, seeker, id);
  await api.advanceClock(4 * MINUTE_MS);
  await api.callRoute(creator, `POST /v1/requests/${id}/block`);
}

async function arrangeReportedDm(api: TestApi) {
  const seeker = await api.createSeeker();
  const creator = await api.createCreator({ handle: 'mia_runs', dmFee: 1_000_000 });
  const { id } = await api.sendDm(seeker, creator, 'My first marathon is in six weeks and I fade at 30 km every time.');
  await api.answerDm(creator, id);
  const reason = "The reply isn't a real answer\nIt lasts eight seconds and never mentions pacing.";
  await api.callRoute(seeker, `POST /v1/requests/${id}/reports`, { reason });
  await api.callRoute(creator, 'POST /v1/me/verification', { url: 'social.example.com/mia_runs' });
}

async function arrangeReportedProfile(api: TestApi) {
  const creator = await api.createCreator({ ...LONGEST_PROFILE, handle: 'the_real_ultramarathon_coach_x' });
  const reason = `Pretending to be someone else\n${'This is not their account. '.repeat(33)}`;
  await api.callRoute(await api.createSeeker(), `POST /v1/creators/${creator.handle}/reports`, { reason });
  await api.callRoute(creator, 'POST /v1/me/verification', { url: `social.example.com/${'coach'.repeat(20)}` });
}

test('public pages', async ({ api, page }) => {
  for (const name of ['terms', 'privacy', 'support', 'delete-account']) {
    await page.goto(`${api.apiUrl}/${name}`);
    await captureWebPage(page, `web-${name}`);
  }
  await enterEmailCode(page, api, 'trailkid@example.com');
  await page.getByLabel('6-digit code').fill('12345');
  await page.getByRole('button', { name: 'Delete my account forever' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureWebPage(page, 'web-delete-account-wrong-code');
});

test('empty console', async ({ api, page }) => {
  await page.goto(`${api.apiUrl}/operator`);
  await captureWebPage(page, 'operator-sign-in');
  await signInAsOperator(page, api);
  await captureSections(page, 'operator-empty');
  await page.goto(`${api.apiUrl}/operator/reports/${crypto.randomUUID()}`);
  await captureWebPage(page, 'operator-error');
});

test('console with data', async ({ api, page }) => {
  test.slow();
  await arrangeCalls(page, api);
  await arrangeReportedDm(api);
  await arrangeReportedProfile(api);
  await api.advanceClock(2 * HOUR_MS);
  await signInAsOperator(page, api);

  await openReport(page, 'Blocked during a call');
  await captureWebPage(page, 'operator-report-call');
  await openReport(page, "The reply isn't a real answer");
  await expect(page.getByLabel('Reply video')).not.toHaveJSProperty('videoWidth', 0);
  await captureWebPage(page, 'operator-report-dm');
  await openReport(page, 'Pretending to be someone else');
  await confirmAction(page, 'Suspend creator');
  await captureWebPage(page, 'operator-report-profile');

  await captureSections(page, 'operator');
  await openSection(page, 'Payouts');
  await page.getByRole('button', { name: 'Mark as paid' }).first().click();
  await captureWebPage(page, 'operator-confirmation');
});
