import { DAY_MS, HOUR_MS } from '@reach/contracts/durations';
import type { TestApi } from '@reach/test-support/test-api';
import { joinFirstCall } from '../support/call-actions';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import {
  captureLoadingAndError,
  captureOffline,
  captureWhenVisible,
  clearQueryCache,
  LONGEST_PROFILE,
  getVisibleText,
  pressButton,
} from '../support/page-states';
import { createCreatorWithPortrait } from './portraits';

const QUESTION = 'My first marathon is in six weeks and I fade at 30 km every time. What would you change?';

function createCreator(api: TestApi, displayName = 'Mia Runs', changes = {}) {
  return createCreatorWithPortrait(api, { displayName, callEnabled: true, ...changes });
}

test('loading and error states', async ({ api, openApp }) => {
  const account = await api.createSeeker();
  const { id } = await api.sendDm(account, await api.createCreator());
  await captureLoadingAndError(await openApp({ account, path: '/requests' }), '**/v1/requests*', 'my-requests');
  await captureLoadingAndError(await openApp({ account, path: `/requests/${id}` }), '**/v1/requests/*', 'request');
  await captureLoadingAndError(
    await openApp({ account, path: '/account/notifications' }),
    '**/notification-preferences',
    'notifications',
  );
});

test('My Requests', async ({ api, openApp }) => {
  const seeker = await api.createSeeker();
  const page = await openApp({ account: seeker, path: '/requests' });
  await captureWhenVisible(page, 'No requests yet', 'my-requests-empty');

  const theo = await createCreator(api, 'Chef Theo', { dmFee: 3500 });
  const mia = await createCreator(api);
  await api.sendDm(seeker, await createCreator(api, 'Juno', { dmFee: 24_000 }), 'Which song was hardest to write?');
  await api.advanceClock(7 * DAY_MS);
  await api.bookCall(seeker, mia, { body: 'Feedback on my training plan' });
  await api.sendDm(seeker, theo, 'How do I stop my sourdough going flat?');
  await api.advanceClock(20 * HOUR_MS);
  await api.answerDm(mia, (await api.sendDm(seeker, mia, QUESTION)).id);
  await captureWhenVisible(page, 'New reply', 'my-requests');

  await pressButton(page, /^Juno/);
  await captureWhenVisible(page, "You weren't charged", 'request-expired');

  await pressButton(page, 'Back');
  await captureOffline(page, 'my-requests');
});

test('a DM that is answered and then refunded', async ({ api, openApp }) => {
  const seeker = await api.createSeeker();
  const gstDetails = { gstRegistered: true, gstNumber: '51824753556', sellerLegalName: 'Example Pty Ltd' };
  const creator = await createCreator(api, 'Mia Runs', gstDetails);
  const { id } = await api.sendDm(seeker, creator, QUESTION);
  const seekerPage = await openApp({ account: seeker, path: `/requests/${id}` });
  const creatorPage = await openApp({ account: creator, path: `/requests/${id}` });
  await captureWhenVisible(seekerPage, 'Waiting for a reply', 'request-pending');
  await captureWhenVisible(creatorPage, 'Reply to earn', 'request-pending-creator');

  await api.answerDm(creator, id);
  await captureWhenVisible(seekerPage, '$50.00 charged', 'request-answered');
  await pressButton(seekerPage, /Receipt/);
  await captureWhenVisible(seekerPage, 'Before GST', 'receipt');

  await captureWhenVisible(creatorPage, '$50.00 earned', 'request-answered-creator');
  await pressButton(creatorPage, 'Refund $50');
  await captureWhenVisible(creatorPage, 'Refund $50.00?', 'request-refund-confirmation');
  await pressButton(creatorPage, 'Refund in full');
  await captureWhenVisible(creatorPage, 'The fee was refunded', 'request-refunded-creator');
  await captureWhenVisible(seekerPage, 'Refunded on', 'receipt-refunded');
});

test('a declined DM', async ({ api, openApp }) => {
  const seeker = await api.createSeeker();
  const creator = await createCreator(api);
  const { id } = await api.sendDm(seeker, creator, QUESTION);
  await api.callRoute(creator, `POST /v1/requests/${id}/decline`);
  await api.runJobs();
  const page = await openApp({ account: seeker, path: `/requests/${id}` });
  await captureWhenVisible(page, "You weren't charged", 'request-declined');
  await captureWhenVisible(
    await openApp({ account: creator, path: `/requests/${id}` }),
    'You declined',
    'request-declined-creator',
  );
});

test('an expired DM, as its Creator sees it', async ({ api, openApp }) => {
  const creator = await createCreator(api);
  const { id } = await api.sendDm(await api.createSeeker(), creator, QUESTION);
  await api.advanceClock(7 * DAY_MS);
  await api.runJobs();
  await captureWhenVisible(
    await openApp({ account: creator, path: `/requests/${id}` }),
    'ran out',
    'request-expired-creator',
  );
});

test('a call that the Seeker cancels', async ({ api, openApp }) => {
  const seeker = await api.createSeeker();
  const creator = await createCreator(api);
  const { id } = await api.bookCall(seeker, creator, { body: 'Feedback on my training plan' });
  await api.callRoute(seeker, `POST /v1/requests/${id}/cancel`);
  await api.runJobs();
  const page = await openApp({ account: seeker, path: `/requests/${id}` });
  await captureWhenVisible(page, 'This call was cancelled', 'request-cancelled');
  await captureWhenVisible(
    await openApp({ account: creator, path: `/requests/${id}` }),
    'Call cancelled',
    'request-cancelled-creator',
  );
});

test('a call that the Creator misses', async ({ api, openApp }) => {
  const seeker = await api.createSeeker();
  const creator = await createCreator(api);
  const request = await api.bookCall(seeker, creator, { body: 'Feedback on my training plan' });
  const page = await openApp({ account: seeker, path: `/requests/${request.id}` });
  await pressButton(page, 'Not now');
  await captureWhenVisible(page, 'Scheduled', 'request-scheduled');
  await pressButton(page, 'Cancel call');
  await captureWhenVisible(page, 'Cancel this call?', 'request-cancel-confirmation');
  await pressButton(page, 'Keep it');

  await api.setCallMinute(request, -4);
  const creatorPage = await openApp({ account: creator, path: `/requests/${request.id}` });
  await captureWhenVisible(creatorPage, 'Scheduled', 'request-joinable-creator');

  await api.setCallMinute(request, 11);
  await api.runJobs();
  await captureWhenVisible(page, "They didn't join", 'request-no-show');
});

test('a call that the Seeker misses', async ({ api, openApp }) => {
  const seeker = await api.createSeeker();
  const creator = await createCreator(api);
  const request = await api.bookCall(seeker, creator);
  await api.setCallMinute(request, 0);
  const creatorPage = await openApp({ account: creator, path: '/calls' });
  await joinFirstCall(creatorPage);
  await creatorPage.getByText('Stay until').waitFor();
  await api.setCallMinute(request, 17);
  await api.runJobs();
  const page = await openApp({ account: seeker, path: `/requests/${request.id}` });
  await captureWhenVisible(page, '$150.00 charged', 'request-seeker-no-show');
});

test('a reply that needs another card', async ({ api, context, openApp }) => {
  const seeker = await api.createSeeker();
  const creator = await createCreator(api);
  const request = await api.answerDm(creator, (await api.sendDm(seeker, creator, QUESTION)).id);
  // The dev server captures at once, so a DM's hold cannot expire between the reply and the charge.
  const json = {
    ...request,
    paymentStatus: 'failed',
    needsAnotherCard: true,
    paymentDeadline: request.expiresAt,
    reply: { ...request.reply, availability: 'locked' },
  };
  await context.route(`**/v1/requests/${request.id}`, async (route) =>
    route.fulfill({ response: await route.fetch(), json }),
  );
  const page = await openApp({ account: seeker, path: `/requests/${request.id}` });
  await captureWhenVisible(page, 'Use another card', 'request-reply-locked');
});

test('a call that needs another card', async ({ api, openApp }) => {
  const seeker = await api.createSeeker({ card: 'decline_after_first' });
  const creator = await createCreator(api);
  const { slots } = await api.callRoute<{ slots: string[] }>(seeker, `GET /v1/creators/${creator.handle}/slots`);
  const request = await api.bookCall(seeker, creator, { callStart: slots[1000] });
  await api.setCallMinute(request, -47 * 60);
  await api.runJobs();
  const page = await openApp({ account: seeker, path: `/requests/${request.id}` });
  await captureWhenVisible(page, 'Another card is needed', 'request-card-needed');

  async function openCardPicker() {
    await pressButton(page, /^Use another card/);
    await page.getByRole('radio').first().waitFor();
  }
  await openCardPicker();
  await captureScreen(page, 'request-card-picker', openCardPicker);

  async function openConfirmation() {
    await openCardPicker();
    await page.getByRole('radio', { name: /^Visa/ }).click();
    await page.getByRole('dialog', { name: /^Pay with Visa/ }).waitFor();
  }
  await api.addCard(seeker, 'approve');
  await page.addInitScript(clearQueryCache);
  await page.reload();
  await openConfirmation();
  await captureScreen(page, 'request-card-confirmation', openConfirmation);
});

test('the longest values', async ({ api, context, openApp }) => {
  const seeker = await api.createSeeker();
  const creator = await api.createCreator(LONGEST_PROFILE);
  await api.sendDm(seeker, creator, `${QUESTION} `.repeat(12).slice(0, 1000));
  await api.answerDm(creator, (await api.sendDm(seeker, creator)).id);
  const page = await openApp({ account: seeker, path: '/requests' });
  await captureWhenVisible(page, '$10,000 held', 'my-requests-longest');

  await getVisibleText(page, 'New reply').click();
  await pressButton(page, /Receipt/);
  await captureWhenVisible(page, 'No GST charged', 'receipt-longest');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await context.setOffline(true);
  await getVisibleText(page, '$10,000 held').click();
  await captureWhenVisible(page, 'Waiting for a reply', 'request-longest-offline');
});

test('a request that does not exist', async ({ api, openApp }) => {
  const page = await openApp({ account: await api.createSeeker(), path: `/requests/${crypto.randomUUID()}` });
  await captureWhenVisible(page, "We couldn't find this request", 'request-not-found');
});

test('notification preferences', async ({ api, openApp }) => {
  const creator = await api.createCreator();
  await captureWhenVisible(
    await openApp({ account: creator, path: '/account/notifications' }),
    'Push is off',
    'notifications-creator',
  );

  const page = await openApp({ account: await api.createSeeker(), path: '/account/notifications' });
  await pressButton(page, 'Allow notifications');
  await page.getByRole('switch', { name: 'Calls: Email' }).click();
  await captureWhenVisible(page, 'Payments', 'notifications-seeker');
  await captureOffline(page, 'notifications');
});
