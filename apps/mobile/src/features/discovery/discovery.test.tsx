import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPendingDm } from '../../../test/dm-setup';
import { network } from '../../../test/network';
import { api, renderApp } from '../../../test/render-app';
import { fillField, pressButton } from '../../../test/user-actions';
import { Avatar } from '../../ui/avatar';

// Each render of a result renders its avatar once.
jest.mock('../../ui/avatar', () => ({ Avatar: jest.fn(jest.requireActual('../../ui/avatar').Avatar) }));

async function openDiscover() {
  await renderApp({ account: await api.createSeeker() });
  await screen.findByText('Chef Theo');
}

async function openProfile(creatorOptions = {}) {
  const creator = await api.createCreator(creatorOptions);
  return renderApp({ account: await api.createSeeker(), initialUrl: `/@${creator.handle}` });
}

function waitUntilRemoved(text: string) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

describe('Discover', () => {
  beforeAll(async () => {
    await api.createCreator({
      displayName: 'Chef Theo',
      handle: 'chef_theo',
      category: 'content_creator',
      dmFee: 3500,
    });
    await api.createCreator({ displayName: 'Juno', handle: 'juno', category: 'celebrity', callEnabled: true });
  });

  test('shows a badge only on the result whose mode is off', async () => {
    await openDiscover();

    expect(screen.getByRole('button', { name: /^Chef Theo/ })).toHaveTextContent(/Calls off/);
    expect(screen.getByRole('button', { name: /^Juno/ })).not.toHaveTextContent(/off/);
  });

  test('finds a Creator by a handle typed with @, capitals and spaces', async () => {
    await openDiscover();

    await fillField('Search creators', ' @JUNO ');

    await waitUntilRemoved('Chef Theo');
    expect(screen.getByRole('button', { name: 'Juno, @juno, DM $50, call $150' })).toBeOnTheScreen();
  });

  test('re-renders no result while the user types', async () => {
    await openDiscover();
    const initialRenderCount = jest.mocked(Avatar).mock.calls.length;
    const searchField = screen.getByLabelText('Search creators');

    fireEvent.changeText(searchField, 'j');
    fireEvent.changeText(searchField, 'ju');
    fireEvent.changeText(searchField, 'jun');

    expect(searchField).toHaveDisplayValue('jun');
    expect(initialRenderCount).toBeGreaterThan(0);
    expect(Avatar).toHaveBeenCalledTimes(initialRenderCount);
  });

  test('filters by category', async () => {
    await openDiscover();

    fireEvent.press(screen.getByRole('radio', { name: 'Celebrities' }));

    await waitUntilRemoved('Chef Theo');
    expect(screen.getByText('Juno')).toBeOnTheScreen();
  });

  test('shows "No creators found" when nothing matches', async () => {
    await openDiscover();

    await fillField('Search creators', 'zzzz');

    expect(await screen.findByText('No creators found')).toBeOnTheScreen();
  });

  test('opens a profile from the cached result without a response from the server', async () => {
    await openDiscover();
    network.goOffline();

    await pressButton(/^Chef Theo/);

    expect(await screen.findByRole('button', { name: 'Send DM · $35' })).toBeEnabled();
  });
});

describe('Profile', () => {
  test('acceptance check 1: "Send DM" shows the fee of a new Creator', async () => {
    await openProfile({ dmFee: 5000 });

    expect(await screen.findByRole('button', { name: 'Send DM · $50' })).toBeEnabled();
  });

  test('acceptance check 11: "Book call" is disabled with an explanation when calls are off', async () => {
    await openProfile({ callEnabled: false });

    expect(await screen.findByRole('button', { name: 'Book call' })).toBeDisabled();
    expect(screen.getByText("Mia Runs isn't taking calls right now.")).toBeOnTheScreen();
  });

  test('disables "Send DM" with an explanation when DMs are off', async () => {
    await openProfile({ dmEnabled: false, callEnabled: true });

    expect(await screen.findByRole('button', { name: 'Send DM' })).toBeDisabled();
    expect(screen.getByText("Mia Runs isn't taking DMs right now.")).toBeOnTheScreen();
  });

  test.each([
    [true, "This creator's inbox is full"],
    [false, "Mia Runs isn't taking calls right now. This creator's inbox is full."],
  ])(
    'disables "Send DM" with an explanation for a full inbox and callEnabled=%s',
    async (callEnabled, expectedText) => {
      const { seeker, creator } = await createPendingDm({ dmActiveLimit: 1, callEnabled });

      await renderApp({ account: seeker, initialUrl: `/@${creator.handle}` });

      expect(await screen.findByRole('button', { name: 'Send DM' })).toBeDisabled();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('opens Book Call with the tapped slot selected', async () => {
    await openProfile({ callEnabled: true });
    const slotButtons = await screen.findAllByRole('button', { name: /^Book .*[ap]m$/ });
    const slotLabel = slotButtons[2].props.accessibilityLabel.replace('Book ', '');

    fireEvent.press(slotButtons[2]);

    expect(await screen.findByRole('button', { name: `Pay $150 · ${slotLabel}` })).toBeOnTheScreen();
  });

  test('shares the profile link', async () => {
    const { deviceServices } = await openProfile({ handle: 'shared_profile' });

    await pressButton('Share profile');

    expect(deviceServices.sharing.shareText).toHaveBeenCalledWith(`${api.apiUrl}/@shared_profile`);
  });

  test('shows a Creator a preview without pay buttons', async () => {
    const creator = await api.createCreator();

    await renderApp({ account: creator, initialUrl: `/@${creator.handle}` });

    expect(await screen.findByText('Preview')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Send DM|Book call)/ })).toBeNull();
  });

  test('explains an unknown handle', async () => {
    await renderApp({ account: await api.createSeeker(), initialUrl: '/@unknown_handle' });

    expect(await screen.findByText("We couldn't find this creator")).toBeOnTheScreen();
  });
});
