import { DAY_MS } from '@reach/contracts/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { network } from '../../../test/network';
import { api, renderApp } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';
import { recordServerTime } from '../../api/server-time';
import { formatWeekdayDateTime } from '../../format/dates';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const MESSAGE = 'How do I pace a marathon?';
const PAY_LABEL = 'Pay $50 and send';

async function composeDm({ card = 'approve', message = MESSAGE, ...creatorOptions } = {}) {
  const creator = await api.createCreator(creatorOptions);
  const seeker = await api.createSeeker({ card });
  const app = await renderApp({ account: seeker, initialUrl: `/creators/${creator.handle}/dm` });
  await fillField('Message', message);
  return { ...app, creator, seeker };
}

async function openBookCall() {
  const creator = await api.createCreator({ callEnabled: true });
  const seeker = await api.createSeeker();
  const { slots } = await api.callRoute(seeker, `GET /v1/creators/${creator.handle}/slots`);
  const callStart = slots.findLast((slot) => formatWeekdayDateTime(slot).endsWith(' 6:15\u00a0pm'));
  await renderApp({ account: seeker, initialUrl: `/creators/${creator.handle}/call?callStart=${callStart}` });
  await screen.findByRole('radio', { name: '6:15 pm', checked: true });
  return { creator, seeker, callStart };
}

async function payForTakenSlot() {
  const { creator, callStart } = await openBookCall();
  await api.bookCall(await api.createSeeker(), creator, { callStart });
  await pressButton(/^Pay/);
}

async function listRequests(account) {
  return (await api.callRoute(account, 'GET /v1/requests')).items;
}

async function listHolds({ paymentMethodId }) {
  return (await api.callRoute(null, `GET /dev/holds?paymentMethodId=${paymentMethodId}`)).items;
}

function listSentIdempotencyKeys() {
  return jest.mocked(fetch).mock.calls.flatMap(([, init]) => init.headers?.['idempotency-key'] ?? []);
}

async function hasStoredDraft() {
  return (await AsyncStorage.getAllKeys()).some((key) => key.includes('checkout-draft'));
}

/** The server processes the payment, but the app receives no response. */
async function payWithLostResponse(payLabel = PAY_LABEL) {
  const sendRequest = jest.mocked(fetch).getMockImplementation();
  jest.mocked(fetch).mockImplementation(async (url, init) => {
    const response = await sendRequest(url, init);
    if (init.method === 'POST') throw new TypeError('Network request failed');
    return response;
  });
  await pressButton(payLabel);
  await screen.findByText("We couldn't confirm your payment");
  jest.mocked(fetch).mockImplementation(sendRequest);
  network.goOffline();
  network.goOnline();
}

function enterCardOnCardPage({ cardPage }) {
  cardPage.openCardPage.mockImplementation(async (url) => {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    await fetch(url, { method: 'POST', headers, body: 'behavior=approve', redirect: 'manual' });
  });
}

describe('Compose DM', () => {
  test('opens Request Detail after the payment', async () => {
    await composeDm();

    await pressButton(PAY_LABEL);

    expect(await screen.findByRole('button', { name: 'Report or block' })).toBeOnTheScreen();
  });

  test('holds the fee', async () => {
    const { seeker } = await composeDm();

    await pressButton(PAY_LABEL);

    await screen.findByText('DM sent');
    expect(await listHolds(seeker)).toMatchObject([{ amount: 5000, status: 'held' }]);
  });

  test('warns about masked contact details before payment', async () => {
    await composeDm({ message: 'Text me on 0491 570 006' });

    expect(await screen.findByText(/Mia Runs will see “\[hidden\]” instead of this phone number/)).toBeOnTheScreen();
  });

  test('acceptance check 10: the Creator sees "[hidden]" in place of a phone number', async () => {
    const { creator } = await composeDm({ message: 'Text me on 0491 570 006' });

    await pressButton(PAY_LABEL);
    await screen.findByText('DM sent');
    screen.unmount();
    await renderApp({ account: creator, initialUrl: '/inbox' });

    expect(await screen.findByText('Text me on [hidden]')).toBeOnTheScreen();
  });

  test('acceptance check 4: a DM to a full inbox is refused', async () => {
    const { creator, seeker } = await composeDm({ dmActiveLimit: 2 });
    await api.sendDm(await api.createSeeker(), creator);
    await api.sendDm(await api.createSeeker(), creator);

    await pressButton(PAY_LABEL);

    expect(await screen.findByText("This creator's inbox is full")).toBeOnTheScreen();
    expect(await listHolds(seeker)).toEqual([]);
  });

  test('offers a call when the inbox fills before payment', async () => {
    const { creator } = await composeDm({ dmActiveLimit: 1, callEnabled: true });
    await api.sendDm(await api.createSeeker(), creator);
    await pressButton(PAY_LABEL);

    await pressButton('Book a call instead');

    expect(await screen.findByText('15-minute video call')).toBeOnTheScreen();
  });

  test('rejects a message over 1,000 characters', async () => {
    await composeDm({ message: 'a'.repeat(1001) });
    await screen.findByText('Visa ···· 4242');

    expect(screen.getByText('Use 1,000 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: PAY_LABEL })).toBeDisabled();
  });

  test('shows a fee that changed after the screen opened', async () => {
    const { creator } = await composeDm();
    await api.callRoute(creator, 'PATCH /v1/me/creator-profile', { dmFee: 8000 });

    await pressButton(PAY_LABEL);

    expect(await screen.findByText("The fee has changed from $50 to $80. You haven't been charged.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pay $80 and send' })).toBeEnabled();
  });

  test('holds nothing when the fee has changed', async () => {
    const { creator, seeker } = await composeDm();
    await api.callRoute(creator, 'PATCH /v1/me/creator-profile', { dmFee: 8000 });

    await pressButton(PAY_LABEL);

    await screen.findByText(/^The fee has changed/);
    expect(await listHolds(seeker)).toEqual([]);
  });

  test('sends with another card after a decline', async () => {
    const { deviceServices } = await composeDm({ card: 'decline' });
    enterCardOnCardPage(deviceServices);
    await pressButton(PAY_LABEL);
    await screen.findByText("You haven't been charged. Try another card.");

    await pressButton(/^Change card/);
    await pressButton('Add a card');
    await screen.findByRole('button', { name: 'Change card, Visa ending in 4242' });
    await pressButton(PAY_LABEL);

    expect(await screen.findByText('DM sent')).toBeOnTheScreen();
  });

  test('uses a new idempotency key after a payment timeout', async () => {
    await composeDm({ card: 'timeout_always' });
    await pressButton(PAY_LABEL);
    await screen.findByText(/We couldn't reach your bank/);

    await pressButton(PAY_LABEL);

    await waitFor(() => expect(new Set(listSentIdempotencyKeys()).size).toBe(2));
  });

  test('enables Pay once a Seeker without a card adds one', async () => {
    const { deviceServices } = await composeDm({ card: null });
    enterCardOnCardPage(deviceServices);

    await pressButton('Add a card to pay');

    expect(await screen.findByRole('button', { name: PAY_LABEL })).toBeEnabled();
  });

  test('disables Pay offline', async () => {
    await composeDm();
    await screen.findByRole('button', { name: PAY_LABEL, disabled: false });

    network.goOffline();

    expect(screen.getByRole('button', { name: PAY_LABEL })).toBeDisabled();
  });
});

describe('a lost payment response', () => {
  test('creates one hold when the Seeker pays again after a restart, although that DM filled the inbox', async () => {
    const { seeker, restartApp } = await composeDm({ dmActiveLimit: 1 });
    await payWithLostResponse();

    await restartApp();
    await pressButton('Retry $50 payment');

    await screen.findByText('DM sent');
    expect(await listHolds(seeker)).toHaveLength(1);
  });

  test('opens the existing request when the message was edited', async () => {
    const { seeker } = await composeDm();
    await payWithLostResponse();

    await fillField('Message', 'Which shoes do you race in?');
    await pressButton('Retry $50 payment');

    expect(await screen.findByText(MESSAGE)).toBeOnTheScreen();
    expect(await listHolds(seeker)).toHaveLength(1);
  });

  test('keeps the edited message as a new draft', async () => {
    const { restartApp } = await composeDm();
    await payWithLostResponse();
    await fillField('Message', 'Which shoes do you race in?');
    await pressButton('Retry $50 payment');
    await screen.findByText(/Your first try went through/);

    await restartApp();

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Which shoes do you race in?');
  });

  test('does not block another card when that response was a decline', async () => {
    const { seeker, restartApp } = await composeDm({ card: 'decline' });
    await payWithLostResponse();
    await api.addCard(seeker, 'approve');

    await restartApp();
    await screen.findByText('Visa ···· 4242');
    await pressButton('Retry $50 payment');

    await screen.findByText('DM sent');
    expect(await listRequests(seeker)).toHaveLength(1);
  });

  test('keeps the slot that the unconfirmed booking took', async () => {
    const { seeker } = await openBookCall();
    await payWithLostResponse(/^Pay/);
    await waitFor(() => expect(screen.queryAllByText('6:15 pm').length).toBe(0));

    await pressButton(/^Retry \$150 · .*6:15.pm$/);

    await screen.findByText('Call booked');
    expect(await listHolds(seeker)).toHaveLength(1);
  });
});

describe('a declined card', () => {
  test('is marked in the picker that the main button opens', async () => {
    await composeDm({ card: 'decline' });
    await pressButton(PAY_LABEL);

    await pressButton('Use another card');

    expect(await screen.findByRole('radio', { name: 'Visa ending in 0002, declined' })).toBeOnTheScreen();
  });

  test('can be tried again', async () => {
    await composeDm({ card: 'decline' });
    await pressButton(PAY_LABEL);
    await pressButton('Use another card');

    fireEvent.press(await screen.findByRole('radio', { name: /declined/ }));

    expect(await screen.findByRole('button', { name: PAY_LABEL })).toBeEnabled();
  });
});

describe('Book Call', () => {
  test('books the selected slot with the note', async () => {
    const { seeker, callStart } = await openBookCall();

    await fillField('Note', 'Race nerves');
    await pressButton(/^Pay \$150 · .*6:15 pm$/);

    await screen.findByText('Call booked');
    expect(await listRequests(seeker)).toMatchObject([{ status: 'scheduled', body: 'Race nerves', callStart }]);
  });

  test('shows the selected time on the pay button', async () => {
    await openBookCall();

    fireEvent.press(screen.getByRole('radio', { name: 'Morning' }));
    fireEvent.press(screen.getByRole('radio', { name: '7:30 am' }));

    expect(screen.getByRole('button', { name: /^Pay \$150 · .*7:30 am$/ })).toBeOnTheScreen();
  });

  test('reports a slot that another Seeker took first', async () => {
    await payForTakenSlot();

    expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
  });

  test('clears the selection of a taken slot', async () => {
    await payForTakenSlot();

    await screen.findByText('Slot just taken');
    expect(screen.getByRole('button', { name: 'Choose a time' })).toBeDisabled();
  });
});

describe('the draft', () => {
  test('survives a restart', async () => {
    const { restartApp } = await composeDm();

    await restartApp();

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(MESSAGE);
  });

  test('is deleted once the DM is sent', async () => {
    const { restartApp } = await composeDm();
    await pressButton(PAY_LABEL);
    await screen.findByText('DM sent');

    await restartApp();

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
  });

  test('is erased from storage at launch after 30 days', async () => {
    const { restartApp } = await composeDm();
    await waitFor(async () => expect(await hasStoredDraft()).toBe(true));
    network.goOffline();
    recordServerTime(Date.now() + 31 * DAY_MS);

    await restartApp('/discover');

    await waitFor(async () => expect(await hasStoredDraft()).toBe(false));
  });
});
