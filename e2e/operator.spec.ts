import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { confirmAction, enterEmailCode, openSection, signInAsOperator } from './support/operator-console';

test.use({ viewport: { width: 1280, height: 800 } });

test('the Operator reviews a reported reply, refunds it and removes it', async ({ api, page }) => {
  const seeker = await api.createSeeker();
  const creator = await api.createCreator();
  const { id } = await api.sendDm(seeker, creator, 'How do I pace a marathon?');
  await api.answerDm(creator, id);
  await api.callRoute(seeker, `POST /v1/requests/${id}/reports`, { reason: "The reply isn't a real answer" });
  await signInAsOperator(page, api);

  await page.getByRole('link', { name: 'Review' }).click();
  await expect(page.getByText('How do I pace a marathon?')).toBeVisible();
  await expect(page.getByLabel('Reply video')).not.toHaveJSProperty('videoWidth', 0);
  await confirmAction(page, 'Refund $50.00');
  await confirmAction(page, 'Remove reply');
  await api.runJobs();

  await expect(page.getByText('This reply is no longer available')).toBeVisible();
  expect(await api.getRequest(seeker, id)).toMatchObject({ status: 'refunded', refundReason: 'operator_refund' });
});

test('the Operator suspends a reported Creator and restores them', async ({ api, page }) => {
  const { handle } = await api.createCreator();
  await api.callRoute(await api.createSeeker(), `POST /v1/creators/${handle}/reports`, { reason: 'Spam or a scam' });
  await signInAsOperator(page, api);

  await page.getByRole('link', { name: 'Review' }).click();
  await confirmAction(page, 'Suspend creator');
  await openSection(page, 'Suspended');
  await confirmAction(page, 'Restore');

  await expect(page.getByRole('status')).toHaveText('Account restored');
  await expect(page.getByText('Nobody is suspended')).toBeVisible();
});

test('the Operator grants the verified badge', async ({ api, page }) => {
  const creator = await api.createCreator();
  await api.callRoute(creator, 'POST /v1/me/verification', { url: 'social.example.com/mia' });
  await signInAsOperator(page, api);

  await openSection(page, 'Verification');
  await confirmAction(page, 'Grant badge');

  expect(await api.callRoute(creator, `GET /v1/creators/${creator.handle}`)).toMatchObject({ isVerified: true });
});

test('the Operator exports what is owed and marks it as paid', async ({ api, page }) => {
  const creator = await api.createCreator({ handle: 'mia_runs' });
  const { id } = await api.sendDm(await api.createSeeker(), creator);
  await api.answerDm(creator, id);
  await signInAsOperator(page, api);

  await openSection(page, 'Payouts');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export CSV' }).click(),
  ]);
  await page.getByRole('button', { name: 'Mark as paid' }).click();
  await page.getByLabel('Bank reference').fill('January');
  await page.getByLabel('Bank reference').press('Enter');

  expect(await readFile(await download.path(), 'utf8')).toContain(
    'mia_runs,Mia Runs,active,Example Pty Ltd,062000,12345678,50.00',
  );
  await expect(page.getByText('Everyone is paid')).toBeVisible();
});

test('a person without the app deletes their account on the web', async ({ api, page }) => {
  const seeker = await api.createSeeker();
  await page.goto(`${api.apiUrl}/support`);

  await page.getByRole('link', { name: 'delete it on the web' }).click();
  await enterEmailCode(page, api, seeker.email);
  await page.getByRole('button', { name: 'Delete my account forever' }).click();

  await expect(page.getByRole('heading', { name: 'Your account has been deleted' })).toBeVisible();
  await expect(api.callRoute(seeker, 'GET /v1/me')).rejects.toThrow('status=401');
});
