import { expect, type Page } from '@playwright/test';
import type { TestApi } from '@reach/test-support/test-api';
import { test } from './support/fixtures';
import { getVisibleText, pressButton } from './support/page-states';

const FIRST_QUESTION = 'How do I pace my first marathon?';
const SECOND_QUESTION = 'Which shoes do you race in?';

async function signUp(page: Page, api: TestApi, { role, displayName }: { role: string; displayName: string }) {
  const email = api.createEmail();
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Email me a code');
  await expect(getVisibleText(page, 'Check your email')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await api.readSignInCode(email));
  await page.getByRole('radio', { name: role }).click();
  await page.getByLabel('Display name').fill(displayName);
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Create account');
}

async function completeOnboarding(page: Page) {
  await page.getByLabel('Handle').fill('mia_runs');
  await page.getByRole('radio', { name: 'Athlete' }).click();
  await page.getByLabel('Bio').fill('Marathoner and coach.');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Not registered' }).click();
  await pressButton(page, 'Continue');
  await page.getByLabel('Account name').fill('Example Pty Ltd');
  await page.getByLabel('BSB').fill('062-000');
  await page.getByLabel('Account number').fill('12345678');
  await pressButton(page, 'Create profile');
  await pressButton(page, 'Skip for now');
}

async function payAndSend(page: Page) {
  await pressButton(page, /^Pay \$50/);
  await expect(getVisibleText(page, 'Waiting for a reply')).toBeVisible();
}

test('a paid DM is answered on video', async ({ api, openApp }) => {
  const creatorPage = await openApp();
  const seekerPage = await openApp();

  await test.step('a new Creator and a new Seeker sign up', async () => {
    await signUp(creatorPage, api, { role: 'Creator', displayName: 'Mia Runs' });
    await completeOnboarding(creatorPage);
    await creatorPage.getByRole('tab', { name: 'Inbox' }).click();
    await expect(getVisibleText(creatorPage, "You're all caught up")).toBeVisible();
    await signUp(seekerPage, api, { role: 'Seeker', displayName: 'trailkid' });
  });

  await test.step('the Seeker pays for a DM', async () => {
    await pressButton(seekerPage, /^Mia Runs/);
    await pressButton(seekerPage, /^Send DM/);
    await seekerPage.getByRole('textbox', { name: 'Message' }).fill(FIRST_QUESTION);
    await pressButton(seekerPage, 'Add a card to pay');
    await seekerPage.frameLocator('[title="Card page"]').getByRole('button', { name: 'Approves' }).click();
    await payAndSend(seekerPage);
  });

  await test.step('it appears in the Inbox without a reload', async () => {
    await expect(getVisibleText(creatorPage, FIRST_QUESTION)).toBeVisible();
    await expect(getVisibleText(creatorPage, '1 of 20 active DMs')).toBeVisible();
  });

  await test.step('the Creator records a reply with the camera', async () => {
    await pressButton(creatorPage, 'Record reply');
    await pressButton(creatorPage, 'Start recording');
    await pressButton(creatorPage, 'Stop recording');
    await pressButton(creatorPage, 'Send reply');
    await expect(creatorPage.getByRole('heading', { name: 'Reply sent' })).toBeVisible();
    await pressButton(creatorPage, 'Done');
  });

  await test.step('the Seeker watches it', async () => {
    await pressButton(seekerPage, 'Play');
    const video = seekerPage.locator('video');
    await expect
      .poll(() => video.evaluate((element: HTMLVideoElement) => element.getVideoPlaybackQuality().totalVideoFrames))
      .toBeGreaterThan(10);
    await expect(getVisibleText(seekerPage, '$50.00 charged')).toBeVisible();
  });
});

test('a second DM that the Creator declines shows Refunded', async ({ api, openApp }) => {
  const seeker = await api.createSeeker();
  const creator = await api.createCreator();
  const { id } = await api.sendDm(seeker, creator, FIRST_QUESTION);
  await api.answerDm(creator, id);
  const creatorPage = await openApp({ account: creator, path: '/inbox' });
  const seekerPage = await openApp({ account: seeker, path: `/requests/${id}` });
  await pressButton(seekerPage, 'Send another DM');
  await seekerPage.getByRole('textbox', { name: 'Message' }).fill(SECOND_QUESTION);
  await payAndSend(seekerPage);
  await expect(getVisibleText(creatorPage, SECOND_QUESTION)).toBeVisible();

  await pressButton(creatorPage, 'Decline');
  await pressButton(creatorPage, 'Decline DM');

  await expect(getVisibleText(seekerPage, /^Refunded$/)).toBeVisible();
  await expect(getVisibleText(seekerPage, 'we released your $50.00 in full')).toBeVisible();
});
