import { APP_SCHEME } from '@reach/contracts/brand';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { CardPageService } from '../card-page';

const RETURN_URL = `${APP_SCHEME}://card-setup`;

export const cardPage: CardPageService = {
  returnUrl: RETURN_URL,
  async openCardPage(url) {
    // An ephemeral session shares no cookies with Safari, so iOS omits its "wants to sign in" alert.
    await openAuthSessionAsync(url, RETURN_URL, { preferEphemeralSession: true });
  },
};
