import { expect } from '@playwright/test';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { captureLoadingAndError, captureWhenVisible, LONGEST_PROFILE, pressButton } from '../support/page-states';
import { createCreatorWithPortrait } from './portraits';

test.use({ hasDemoData: true });

test('Discover', async ({ api, openApp }) => {
  const page = await openApp({ account: await api.createSeeker() });
  await captureWhenVisible(page, 'Chef Theo', 'discover');

  await page.route('**/v1/creators?query=mia', () => undefined);
  await page.getByRole('searchbox').fill('mia');
  await expect(page.getByLabel('Searching')).toBeVisible();
  await captureScreen(page, 'discover-searching');

  await page.getByRole('radio', { name: 'Athletes' }).click();
  await page.getByRole('searchbox').fill('theo');
  await captureWhenVisible(page, 'No creators found', 'discover-empty');

  await captureLoadingAndError(page, '**/v1/creators', 'discover');
});

test('Discover and Profile offline', async ({ api, openApp, context }) => {
  const page = await openApp({ account: await api.createSeeker() });
  await expect(page.getByText('Chef Theo')).toBeVisible();
  await page.waitForFunction(() => [...document.images].filter((image) => image.naturalWidth > 0).length >= 6);
  await context.setOffline(true);
  await captureWhenVisible(page, "You're offline", 'discover-offline');

  await pressButton(page, /^Chef Theo/);
  await captureWhenVisible(page, 'Go online to see open times', 'profile-offline');
});

test('Profile', async ({ api, openApp }) => {
  const page = await openApp({ account: await api.createSeeker(), path: '/creators/mia_runs' });
  await captureWhenVisible(page, 'Next open times', 'profile');
  await captureLoadingAndError(page, '**/v1/creators{,/*}', 'profile');
});

test('Profile with a mode off', async ({ api, openApp }) => {
  const account = await api.createSeeker();
  await captureWhenVisible(await openApp({ account, path: '/creators/juno' }), 'taking calls', 'profile-calls-off');
  await captureWhenVisible(await openApp({ account, path: '/creators/kai_surfs' }), 'taking DMs', 'profile-dms-off');
});

test('Profile of a new Creator, without slots and with a full inbox', async ({ api, openApp }) => {
  const seeker = await api.createSeeker();
  const creator = await api.createCreator({
    displayName: 'Ada Climbs',
    handle: 'ada_climbs',
    callEnabled: true,
    dmActiveLimit: 1,
  });
  const page = await openApp({ account: seeker, path: '/creators/ada_climbs' });
  await captureWhenVisible(page, 'New to', 'profile-new-creator');

  await api.sendDm(seeker, creator);
  await page.reload();
  await captureWhenVisible(page, "This creator's inbox is full", 'profile-inbox-full');

  await api.callRoute(creator, 'PUT /v1/me/availability', { ranges: [] });
  await page.reload();
  await captureWhenVisible(page, 'No open times right now', 'profile-no-slots');
});

test('Profile not found', async ({ api, openApp }) => {
  const page = await openApp({ account: await api.createSeeker(), path: '/creators/unknown_handle' });
  await captureWhenVisible(page, "We couldn't find this creator", 'profile-not-found');
});

test('Profile as a preview', async ({ api, openApp }) => {
  const account = await createCreatorWithPortrait(api);
  const page = await openApp({ account, path: `/creators/${account.handle}` });
  await captureWhenVisible(page, 'This is what Seekers see', 'profile-preview');
});

test('the longest values', async ({ api, openApp }) => {
  await api.createCreator({ ...LONGEST_PROFILE, handle: 'maximiliana_wolfeschlegelstein' });
  const page = await openApp({ account: await api.createSeeker() });
  await page.getByRole('searchbox').fill('m');
  await expect(page.getByText('Chef Theo')).toBeHidden();
  await captureWhenVisible(page, 'Maximiliana', 'discover-longest');

  await pressButton(page, /^Maximiliana/);
  await captureWhenVisible(page, /\d\s[ap]m/, 'profile-longest');
});
