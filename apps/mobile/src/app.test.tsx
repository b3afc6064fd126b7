import { DAY_MS } from '@reach/contracts/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ScrollView } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { createPendingDm } from '../test/dm-setup';
import { network } from '../test/network';
import { api, changeAppState, openUrl, renderApp } from '../test/render-app';
import { pressButton, signIn } from '../test/user-actions';

const MESSAGE = 'What do you eat on race morning?';

async function readAllStoredValues() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

function readToken({ secureStorage }) {
  return JSON.parse(secureStorage.valuesByKey.get('session')).token;
}

/** Opens the Inbox of a Creator who has one pending DM, and waits until the cache is stored. */
async function renderCachedInbox() {
  const { seeker, creator, request } = await createPendingDm({}, MESSAGE);
  const app = await renderApp({ account: creator, initialUrl: '/inbox' });
  await screen.findByRole('tab', { name: 'Inbox, 1' });
  await waitFor(async () => expect(await readAllStoredValues()).toContain(MESSAGE));
  return { ...app, seeker, creator, request };
}

async function signOutAsCreator() {
  openUrl('/settings/account');
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByLabelText('Email address');
}

describe('live updates', () => {
  test('shows a new DM without a reload', async () => {
    const { seeker, creator } = await renderCachedInbox();

    await api.sendDm(seeker, creator, 'Is it too late to start?');

    expect(await screen.findByText('Is it too late to start?')).toBeVisible();
  });

  test('polls every 30 seconds while the socket is down', async () => {
    const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
    network.blockSockets();
    const { seeker, creator } = await renderCachedInbox();
    await api.sendDm(seeker, creator);
    const [runPoll] = setIntervalSpy.mock.calls.find(([, intervalMs]) => intervalMs === 30_000)!;

    act(() => runPoll());

    expect(await screen.findByRole('tab', { name: 'Inbox, 2' })).toBeVisible();
  });

  test('refetches when the socket reconnects', async () => {
    const { seeker, creator } = await renderCachedInbox();
    network.blockSockets();
    await api.sendDm(seeker, creator);

    network.goOnline();

    expect(await screen.findByRole('tab', { name: 'Inbox, 2' })).toBeVisible();
  });

  test('refetches on return from the background while the socket is down', async () => {
    network.blockSockets();
    const { seeker, creator } = await renderCachedInbox();
    changeAppState('background');
    await api.sendDm(seeker, creator);

    changeAppState('active');

    expect(await screen.findByRole('tab', { name: 'Inbox, 2' })).toBeVisible();
  });
});

describe('offline', () => {
  test('starts with the cached list under the offline bar', async () => {
    const { restartApp } = await renderCachedInbox();
    network.goOffline();

    await restartApp();

    expect(await screen.findByText(MESSAGE)).toBeVisible();
    expect(screen.getByText("You're offline")).toBeVisible();
  });

  test('opens a request from the cached list', async () => {
    const { restartApp, request } = await renderCachedInbox();
    network.goOffline();

    await restartApp(`/requests/${request.id}`);

    await screen.findByRole('button', { name: 'Back' });
    expect(screen.getByText(MESSAGE)).toBeVisible();
  });

  test('shows the offline bar when the phone has a network but the server is unreachable', async () => {
    const { restartApp } = await renderCachedInbox();
    network.blockServer();

    await restartApp();

    expect(await screen.findByText("You're offline")).toBeVisible();
  });

  test('refetches when the network returns', async () => {
    const { seeker, creator } = await renderCachedInbox();
    network.goOffline();
    await api.sendDm(seeker, creator);

    network.goOnline();

    expect(await screen.findByRole('tab', { name: 'Inbox, 2' })).toBeVisible();
  });

  test('hides the offline bar when the network returns', async () => {
    await renderCachedInbox();
    network.goOffline();
    await screen.findByText("You're offline");

    network.goOnline();

    await waitFor(() => expect(screen.queryAllByText("You're offline").length).toBe(0));
  });
});

describe('session', () => {
  test('sign-out erases the token, the cache and the draft files', async () => {
    const { deviceServices } = await renderCachedInbox();
    await deviceServices.files.saveDraft({ uri: 'file:///cache/recording.mp4', mimeType: 'video/mp4' }, 'draft');

    await signOutAsCreator();

    await waitFor(async () => expect(await deviceServices.files.listDrafts()).toEqual([]));
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    await waitFor(() => expect(deviceServices.secureStorage.valuesByKey.size).toBe(0));
  });

  test('sign-out erases the cached images', async () => {
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
    const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache');
    await renderCachedInbox();

    await signOutAsCreator();

    await waitFor(() => expect(clearMemoryCache).toHaveBeenCalledTimes(1));
    expect(clearDiskCache).toHaveBeenCalledTimes(1);
  });

  test('sign-out dismisses the delivered notifications', async () => {
    const { deviceServices } = await renderCachedInbox();

    await signOutAsCreator();

    await waitFor(() => expect(deviceServices.notifications.dismissNotifications).toHaveBeenCalledTimes(1));
  });

  test('revokes the token of an offline sign-out when the network returns', async () => {
    const { deviceServices } = await renderCachedInbox();
    const headers = { authorization: `Bearer ${readToken(deviceServices)}` };
    network.goOffline();
    await signOutAsCreator();
    await waitFor(() => expect(deviceServices.secureStorage.valuesByKey.has('unrevoked-token')).toBe(true));

    network.goOnline();

    await waitFor(async () => expect((await fetch(`${api.apiUrl}/v1/me`, { headers })).status).toBe(401));
  });

  test("a second account does not see the first account's cached DM", async () => {
    const secondCreator = await api.createCreator();
    await renderCachedInbox();
    await signOutAsCreator();

    await signIn(secondCreator.email);
    const inboxTab = await screen.findByRole('tab', { name: /^Inbox/ });
    // Offline, the list can only show what the cache holds.
    network.goOffline();
    fireEvent.press(inboxTab);

    expect(await screen.findByRole('tab', { name: 'Inbox', selected: true })).toBeVisible();
    expect(screen.queryByText(MESSAGE)).toBeNull();
  });

  test('stores a renewed token', async () => {
    const { deviceServices, restartApp } = await renderCachedInbox();
    const firstToken = readToken(deviceServices);
    await api.advanceClock(20 * DAY_MS);

    await restartApp();

    await waitFor(() => expect(readToken(deviceServices)).not.toBe(firstToken));
  });

  test('returns to Welcome when the token has expired', async () => {
    const { restartApp } = await renderCachedInbox();
    await api.advanceClock(31 * DAY_MS);

    await restartApp();

    expect(await screen.findByLabelText('Email address')).toBeVisible();
  });
});

describe('navigation', () => {
  test.each([
    ['Inbox', '/inbox'],
    ['Settings', '/settings'],
  ])('pressing the selected %s tab scrolls to the top', async (name, initialUrl) => {
    await renderApp({ account: await api.createCreator(), initialUrl });

    fireEvent.press(await screen.findByRole('tab', { name, selected: true }));

    await waitFor(() =>
      expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0, animated: true })),
    );
  });

  test('a back swipe starts only at the screen edge', async () => {
    await renderApp({ account: await api.createSeeker() });

    await screen.findByRole('tab', { name: 'Discover' });

    expect(screen.UNSAFE_getByType(ScreenStackItem).props.fullScreenSwipeEnabled).toBe(false);
  });
});

describe('links', () => {
  test.each([
    ['/@web_link', 'web_link'],
    ['/%40encoded_link?utm_source=qr', 'encoded_link'],
    ['reach://@short_link', 'short_link'],
    ['reach://creators/long_link', 'long_link'],
  ])('%s opens the profile from a cold start', async (initialUrl, handle) => {
    await api.createCreator({ handle });

    await renderApp({ account: await api.createSeeker(), initialUrl });

    expect(await screen.findByText(`@${handle}`, { exact: false })).toBeVisible();
  });
});
