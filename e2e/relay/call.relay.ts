import { expect, type Page } from '@playwright/test';
import { MINUTE_MS } from '@reach/contracts/durations';
import { startDevServer } from '@reach/test-support/dev-server';
import { TestApi } from '@reach/test-support/test-api';
import { expectVideoToPlay, joinFirstCall } from '../support/call-actions';
import { test as appTest } from '../support/fixtures';
import {
  expectRemoteAudioToPlay,
  getSelectedCandidatePair,
  instrumentPages,
  listReceivedAddresses,
} from '../support/page-instrumentation';
import { startTurnServer } from './turn-server';

const RELAY_PAIR = { local: { candidateType: 'relay' }, remote: { candidateType: 'relay' } };

const test = appTest.extend<{ call: { seekerPage: Page; creatorPage: Page } }, { relayApiUrl: string }>({
  relayApiUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const turnServer = await startTurnServer();
      const apiServer = await startDevServer({
        entryPath: `${import.meta.dirname}/relay-server.ts`,
        environment: { TURN_URLS: turnServer.turnUrl, TURN_SECRET: turnServer.turnSecret },
      });
      await provide(apiServer.apiUrl);
      await Promise.all([apiServer.stopServer(), turnServer.stopServer()]);
    },
    { scope: 'worker' },
  ],

  api: ({ relayApiUrl }, provide) => provide(new TestApi(relayApiUrl)),

  /** A call in which each page decodes the other's video. */
  call: async ({ api, context, openApp }, provide) => {
    await instrumentPages(context);
    const seeker = await api.createSeeker();
    const creator = await api.createCreator({ callEnabled: true });
    await api.setCallMinute(await api.bookCall(seeker, creator), 0);
    const seekerPage = await openApp({ account: seeker, path: '/calls' });
    const creatorPage = await openApp({ account: creator, path: '/calls' });
    await joinFirstCall(seekerPage);
    await joinFirstCall(creatorPage);
    await expectVideoToPlay(seekerPage);
    await expectVideoToPlay(creatorPage);
    await provide({ seekerPage, creatorPage });
  },
});

test('the selected candidate pair is relay to relay on both sides', async ({ call }) => {
  await expect.poll(() => getSelectedCandidatePair(call.seekerPage)).toMatchObject(RELAY_PAIR);
  await expect.poll(() => getSelectedCandidatePair(call.creatorPage)).toMatchObject(RELAY_PAIR);
});

test('audio passes through the relay both ways', async ({ call }) => {
  await expectRemoteAudioToPlay(call.seekerPage);
  await expectRemoteAudioToPlay(call.creatorPage);
});

test('a host candidate sent by one party never reaches the other', async ({ call: { seekerPage, creatorPage } }) => {
  await seekerPage.evaluate(() => {
    const candidate = 'candidate:1 1 udp 2122260223 127.0.0.77 54321 typ host';
    window.latestSignalingSocket.send(JSON.stringify({ type: 'candidate', candidate, sdpMid: '0', sdpMLineIndex: 0 }));
  });
  // Signals arrive in order, so the candidate has been handled once the Creator sees the mute.
  await seekerPage.getByRole('button', { name: 'Mute' }).click();
  await expect(creatorPage.getByText('trailkid is muted')).toBeVisible();

  expect(await listReceivedAddresses(creatorPage)).toEqual(['0.0.0.0', '127.0.0.1']);
});

test('the ICE restart after a dropped socket selects a new relay pair', async ({ call: { seekerPage } }) => {
  const previousPort = (await getSelectedCandidatePair(seekerPage)).local.port;

  await seekerPage.evaluate(() => window.latestSignalingSocket.close());

  await expect.poll(async () => (await getSelectedCandidatePair(seekerPage)).local.port).not.toBe(previousPort);
  await expect.poll(() => getSelectedCandidatePair(seekerPage)).toMatchObject(RELAY_PAIR);
  await expectVideoToPlay(seekerPage);
});

for (const role of ['seeker', 'creator'] as const) {
  test(`video resumes with the same timer after the ${role}'s app restarts`, async ({ api, call }) => {
    const page = call[`${role}Page`];
    await api.advanceClock(6 * MINUTE_MS);

    await page.reload();
    await page.getByRole('button', { name: 'Join call' }).click();

    await expectVideoToPlay(page);
    await expect(page.getByRole('timer')).toHaveText(/^[67]:\d\d \/ 15:00$/);
  });
}

test('the end of the call closes the relayed connection', async ({ api, call: { seekerPage } }) => {
  await api.advanceClock(15 * MINUTE_MS);

  await expect(seekerPage.getByRole('heading', { name: 'Call completed' })).toBeVisible();
  expect(await seekerPage.evaluate(() => window.latestPeerConnection.connectionState)).toBe('closed');
});
