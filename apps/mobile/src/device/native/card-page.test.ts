import { openAuthSessionAsync } from 'expo-web-browser';

import { cardPage } from './card-page';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

test('opens an ephemeral session that ends at the return URL', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  await cardPage.openCardPage('http://127.0.0.1/card');

  expect(openAuthSessionAsync).toHaveBeenCalledWith('http://127.0.0.1/card', 'reach://card-setup', {
    preferEphemeralSession: true,
  });
});
