import { DAY_MS } from '@reach/contracts/durations';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { network } from '../../../test/network';
import { api, renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { recordServerTime } from '../../api/server-time';

async function createInboxWithDm(creatorOptions = {}) {
  const [seeker, creator] = await Promise.all([api.createSeeker(), api.createCreator(creatorOptions)]);
  return { seeker, creator, request: await api.sendDm(seeker, creator, 'First question') };
}

describe('Inbox', () => {
  test('acceptance check 3: a declined DM becomes Declined, then Refunded in full', async () => {
    const { creator } = await createInboxWithDm();
    await renderApp({ account: creator, initialUrl: '/inbox' });

    await pressButton('Decline');
    await pressButton('Decline DM');
    await screen.findByText("You're all caught up");
    fireEvent.press(await screen.findByRole('tab', { name: 'Past' }));
    fireEvent.press(await screen.findByText('Declined · $50 released'));

    expect(await screen.findByRole('listitem', { name: /^Declined/ })).toBeOnTheScreen();
    expect(screen.getByRole('listitem', { name: /^Refunded \$50\.00/ })).toBeOnTheScreen();
  });

  test('is shown again after a decline in Request Detail', async () => {
    const { creator, request } = await createInboxWithDm();
    await renderApp({ account: creator, initialUrl: '/inbox' });
    fireEvent.press(await screen.findByText(request.body));
    await screen.findByText('Reply to earn $50');

    await pressButton('Decline');
    await pressButton('Decline DM');

    expect(await screen.findByText("You're all caught up")).toBeVisible();
  });

  test('adds a new DM below the one that expires sooner, without a reload', async () => {
    const { seeker, creator } = await createInboxWithDm();
    await renderApp({ account: creator, initialUrl: '/inbox' });
    await screen.findByText('First question');

    await api.sendDm(seeker, creator, 'Second question');
    await screen.findByText('Second question');

    expect(screen.getAllByText(/question/)[0]).toHaveTextContent('First question');
  });

  test('says that it is full when the count reaches the limit', async () => {
    const { creator } = await createInboxWithDm({ dmActiveLimit: 1 });

    await renderApp({ account: creator, initialUrl: '/inbox' });

    expect(await screen.findByText('1 of 1 active DMs')).toBeOnTheScreen();
    expect(await screen.findByText('Your inbox is full')).toBeOnTheScreen();
  });

  test('turns DMs back on', async () => {
    await renderApp({ account: await api.createCreator({ dmEnabled: false }), initialUrl: '/inbox' });

    await pressButton('Turn on DMs');

    expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
  });

  test('removes a DM that expires on screen, before the expiry job runs', async () => {
    const { creator, request } = await createInboxWithDm();
    network.blockSockets();
    await renderApp({ account: creator, initialUrl: '/inbox' });
    await screen.findByText('1 of 20 active DMs');
    await screen.findByText('First question');

    await api.advanceClock(8 * DAY_MS);
    recordServerTime(Date.parse(request.expiresAt) + DAY_MS);

    expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
  });

  test('disables Decline offline', async () => {
    const { creator } = await createInboxWithDm();
    await renderApp({ account: creator, initialUrl: '/inbox' });
    await screen.findByText('First question');

    network.goOffline();

    expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
  });
});

describe('Creator Home', () => {
  test('totals the pending DMs', async () => {
    const { seeker, creator } = await createInboxWithDm();
    await api.sendDm(seeker, creator);

    await renderApp({ account: creator });

    expect(await screen.findByText('2 DMs waiting')).toBeOnTheScreen();
    expect(screen.getByText('$100')).toBeOnTheScreen();
  });

  test('Start replying opens the recorder', async () => {
    const { creator } = await createInboxWithDm();
    await renderApp({ account: creator });

    await pressButton('Start replying');

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });

  test('asks for weekly hours when calls are switched on without any', async () => {
    await renderApp({ account: await api.createCreator() });

    fireEvent.press(await screen.findByRole('switch', { name: 'Calls' }));

    expect(await screen.findByRole('button', { name: 'Set my hours' })).toBeOnTheScreen();
  });

  test('switches DMs off', async () => {
    const creator = await api.createCreator();
    await renderApp({ account: creator });

    fireEvent.press(await screen.findByRole('switch', { name: 'DMs' }));

    await waitFor(async () =>
      expect(await api.callRoute(creator, 'GET /v1/me/creator-profile')).toMatchObject({ dmEnabled: false }),
    );
  });
});
