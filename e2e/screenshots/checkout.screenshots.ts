import { expect } from '@playwright/test';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import {
  captureLoadingAndError,
  captureOffline,
  captureWhenVisible,
  clearQueryCache,
  LONGEST_PROFILE,
  pressButton,
} from '../support/page-states';
import { createCreatorWithPortrait } from './portraits';

const MESSAGE = 'My first marathon is in six weeks and I fade at 30 km every time. What would you change?';
const PAY_LABEL = /^Pay \$/;
const TIME_LABEL = /^\d+:\d+\s[ap]m$/;

test.use({ hasDemoData: true });

test('Compose DM', async ({ api, openApp }) => {
  const page = await openApp({ account: await api.createSeeker({ card: null }), path: '/creators/mia_runs/dm' });
  await captureWhenVisible(page, 'No card yet', 'compose-dm-no-card');

  await pressButton(page, 'Add a card to pay');
  await page
    .frameLocator('[title="Card page"]')
    .getByRole('button', { name: /Approves/ })
    .click();
  await expect(page.getByText('4242')).toBeVisible();
  await page.getByLabel('Message').fill(`${MESSAGE} Text me on 0491 570 006`);
  await captureWhenVisible(page, 'To keep you both safe', 'compose-dm');
  await captureOffline(page, 'compose-dm');

  await page.route('**/v1/requests', () => undefined);
  await pressButton(page, PAY_LABEL);
  await captureWhenVisible(page, 'Paying…', 'compose-dm-paying');

  await page.reload();
  await captureWhenVisible(page, "We couldn't confirm your payment", 'compose-dm-unconfirmed');
  await captureLoadingAndError(page, '**/v1/creators{,/*}', 'compose-dm');
});

test('Compose DM with failing cards', async ({ api, openApp }) => {
  const account = await api.createSeeker({ card: 'timeout_always' });
  await api.addCard(account, 'decline');
  const page = await openApp({ account, path: '/creators/mia_runs/dm' });
  await page.getByLabel('Message').fill(MESSAGE);
  await pressButton(page, PAY_LABEL);
  await captureWhenVisible(page, 'Try another card', 'compose-dm-declined');

  await pressButton(page, 'Use another card');
  await captureScreen(page, 'card-picker', () => pressButton(page, 'Use another card'));
  await pressButton(page, 'Use another card');

  await page.getByRole('radio', { name: /Mastercard/ }).click();
  await pressButton(page, PAY_LABEL);
  await captureWhenVisible(page, "We couldn't reach your bank", 'compose-dm-timeout');
});

test("Compose DM after the Creator's fee and inbox change", async ({ api, openApp }) => {
  const creator = await createCreatorWithPortrait(api, { dmActiveLimit: 1 });
  const seeker = await api.createSeeker();
  const page = await openApp({ account: seeker, path: `/creators/${creator.handle}/dm` });
  await page.getByLabel('Message').fill(MESSAGE);
  await api.callRoute(creator, 'PATCH /v1/me/creator-profile', { dmFee: 8000 });
  await pressButton(page, PAY_LABEL);
  await captureWhenVisible(page, 'The fee has changed', 'compose-dm-fee-changed');

  await api.sendDm(seeker, creator);
  await pressButton(page, PAY_LABEL);
  await captureWhenVisible(page, "This creator's inbox is full", 'compose-dm-inbox-full');
});

test('Book Call', async ({ api, openApp }) => {
  const page = await openApp({ account: await api.createSeeker(), path: '/creators/mia_runs/call' });
  await page.getByRole('radio', { name: TIME_LABEL }).nth(1).click();
  await captureWhenVisible(page, PAY_LABEL, 'book-call');
  await captureOffline(page, 'book-call');

  const otherSeeker = await api.createSeeker();
  await page.route('**/v1/requests', async (route) => {
    const booking = { ...route.request().postDataJSON(), paymentMethodId: otherSeeker.paymentMethodId };
    await api.callRoute(otherSeeker, 'POST /v1/requests', booking);
    await route.continue();
  });
  await pressButton(page, PAY_LABEL);
  await captureWhenVisible(page, 'Slot just taken', 'book-call-slot-taken');
  await captureLoadingAndError(page, '**/slots', 'book-call');
});

test('Book Call with calls off', async ({ api, openApp }) => {
  const page = await openApp({ account: await api.createSeeker(), path: '/creators/juno/call' });
  await captureWhenVisible(page, 'No times to book', 'book-call-closed');
});

test('Book Call while paying', async ({ api, openApp }) => {
  const creator = await createCreatorWithPortrait(api, { callEnabled: true });
  const account = await api.createSeeker({ card: null });
  const page = await openApp({ account, path: `/creators/${creator.handle}/call` });
  await page.getByRole('radio', { name: TIME_LABEL }).last().click();
  await captureWhenVisible(page, 'Add a card to pay', 'book-call-no-card');

  await api.addCard(account, 'timeout_always');
  await api.addCard(account, 'decline');
  await page.addInitScript(clearQueryCache);
  await page.reload();
  await page.getByLabel('Note').fill('Text me on 0491 570 006');
  await page.getByText('To keep you both safe').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, 'To keep you both safe', 'book-call-contact-details');
  await pressButton(page, PAY_LABEL);
  await captureWhenVisible(page, 'Try another card', 'book-call-declined');

  await pressButton(page, 'Use another card');
  await page.getByRole('radio', { name: /Mastercard/ }).click();
  await pressButton(page, PAY_LABEL);
  await captureWhenVisible(page, "We couldn't reach your bank", 'book-call-timeout');

  await api.callRoute(creator, 'PATCH /v1/me/creator-profile', { callFee: 20_000 });
  await pressButton(page, PAY_LABEL);
  await captureWhenVisible(page, 'The fee has changed', 'book-call-fee-changed');

  await page.route('**/v1/requests', () => undefined);
  await pressButton(page, PAY_LABEL);
  await captureWhenVisible(page, 'Paying…', 'book-call-paying');
});

test('the longest values', async ({ api, openApp }) => {
  const { handle } = await api.createCreator(LONGEST_PROFILE);
  const account = await api.createSeeker();
  const dmPage = await openApp({ account, path: `/creators/${handle}/dm` });
  await dmPage.getByLabel('Message').fill(`${MESSAGE} `.repeat(12).slice(0, 1000));
  await dmPage.getByText('Watch it in the app').scrollIntoViewIfNeeded();
  await captureWhenVisible(dmPage, '1,000 / 1,000', 'compose-dm-longest');

  const callPage = await openApp({ account, path: `/creators/${handle}/call` });
  await callPage
    .getByRole('radio', { name: /96 open times/ })
    .first()
    .click();
  await callPage.getByRole('radio', { name: '12:45 am' }).click();
  await captureWhenVisible(callPage, PAY_LABEL, 'book-call-longest');
});

test('Cards', async ({ api, openApp }) => {
  const page = await openApp({ account: await api.createSeeker(), path: '/account/cards' });
  await captureWhenVisible(page, '4242', 'cards');
  await captureOffline(page, 'cards');

  await pressButton(page, 'Remove Visa ending in 4242');
  await captureWhenVisible(page, 'Remove card', 'cards-remove');

  await pressButton(page, 'Remove card');
  await captureWhenVisible(page, 'No cards yet', 'cards-empty');
  await captureLoadingAndError(page, '**/v1/payment-methods', 'cards');
});
