import { expect } from '@playwright/test';
import { MINUTE_MS } from '@reach/contracts/durations';
import type { PaidRequest } from '@reach/contracts/requests';
import { expectRemoteAudioToPlay, instrumentPages } from './support/page-instrumentation';
import { expectVideoToPlay, joinFirstCall, restrictMediaToLoopback } from './support/call-actions';
import { test } from './support/fixtures';

test.beforeEach(async ({ context }) => {
  await restrictMediaToLoopback(context);
  await instrumentPages(context);
});

test('a booked call carries video and audio both ways and ends as Completed', async ({ api, openApp }) => {
  const seeker = await api.createSeeker();
  const creator = await api.createCreator({ callEnabled: true });
  const seekerPage = await openApp({ account: seeker, path: `/@${creator.handle}` });

  await test.step('the Seeker books a slot', async () => {
    await seekerPage.getByRole('button', { name: /^Book call/ }).click();
    await seekerPage
      .getByRole('radio', { name: /^\d+:\d\d\s[ap]m/ })
      .last()
      .click();
    await seekerPage.getByLabel('Note').fill('Can we go over my race plan?');
    await seekerPage.getByRole('button', { name: /^Pay \$150/ }).click();
    await expect(seekerPage.getByRole('button', { name: 'Join call' })).toBeDisabled();
  });

  const { items } = await api.callRoute<{ items: PaidRequest[] }>(seeker, 'GET /v1/requests');
  await api.setCallMinute(items[0]!, -2);
  const creatorPage = await openApp({ account: creator, path: '/calls' });

  await test.step('both join and see each other', async () => {
    await seekerPage.goto(`${process.env.PREVIEW_URL}/calls`);
    await joinFirstCall(seekerPage);
    await joinFirstCall(creatorPage);
    await expectVideoToPlay(seekerPage);
    await expectVideoToPlay(creatorPage);
  });

  await test.step('both hear each other', async () => {
    await expectRemoteAudioToPlay(seekerPage);
    await expectRemoteAudioToPlay(creatorPage);
  });

  await test.step('the call ends after 15 minutes', async () => {
    await api.advanceClock(15 * MINUTE_MS);
    await expect(seekerPage.getByText('We charged $150.00 to your card.')).toBeVisible();
    await expect(creatorPage.getByText('We added $150.00 to your earnings.')).toBeVisible();
    expect((await api.getRequest(seeker, items[0]!.id)).status).toBe('completed');
  });
});
