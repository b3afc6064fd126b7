import { DAY_MS } from '@reach/contracts/durations';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPendingDm } from '../../../test/dm-setup';
import { network } from '../../../test/network';
import { api, openUrl, renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { recordServerTime } from '../../api/server-time';

/** Opens the Inbox of a Creator who has one pending DM, "First question". */
async function openInbox() {
  const dm = await createPendingDm({}, 'First question');
  await renderApp({ account: dm.creator, initialUrl: '/inbox' });
  await screen.findByText('First question');
  return dm;
}

describe('Inbox', () => {
  test('acceptance check 3: a declined DM becomes Declined, then Refunded in full', async () => {
    await openInbox();

    await pressButton('Decline');
    await pressButton('Decline DM');
    await screen.findByText("You're all caught up");
    fireEvent.press(await screen.findByRole('tab', { name: 'Past' }));
    fireEvent.press(await screen.findByText('Declined · $50 not charged'));

    expect(await screen.findByRole('listitem', { name: /^Declined/ })).toBeOnTheScreen();
    expect(screen.getByRole('listitem', { name: /^Refunded \$50\.00/ })).toBeOnTheScreen();
  });

  test('is shown again after a decline in Request Detail', async () => {
    await openInbox();
    fireEvent.press(screen.getByText('First question'));
    await screen.findByText('Reply to earn $50');

    await pressButton('Decline');
    await pressButton('Decline DM');

    expect(await screen.findByText("You're all caught up")).toBeVisible();
  });

  test('closes the decline confirmation when a link opens another screen', async () => {
    await openInbox();
    await pressButton('Decline');
    await screen.findByText('Decline this DM?');

    openUrl('/replies');

    await waitFor(() => expect(screen.queryByText('Decline this DM?')).toBeNull());
  });

  test('adds a new DM below the one that expires sooner, without a reload', async () => {
    const { seeker, creator } = await openInbox();

    await api.sendDm(seeker, creator, 'Second question');
    await screen.findByText('Second question');

    expect(screen.getAllByText(/question/)[0]).toHaveTextContent('First question');
  });

  test('shows that it is full when the count reaches the limit', async () => {
    const { creator } = await createPendingDm({ dmActiveLimit: 1 });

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
    network.blockSockets();
    const { request } = await openInbox();
    await screen.findByText('1 of 20 active DMs');

    await api.advanceClock(8 * DAY_MS);
    recordServerTime(Date.parse(request.expiresAt) + DAY_MS);

    expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
  });

  test('disables Decline offline', async () => {
    await openInbox();

    network.goOffline();

    expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
  });
});
