import { setStringAsync } from 'expo-clipboard';

import { playHaptic } from './haptics';
import { showToast } from './toast';

/** Copies `text` to the clipboard, then shows `confirmation` as a toast. */
export async function copyText(text: string, confirmation: string): Promise<void> {
  await setStringAsync(text);
  playHaptic('selection');
  showToast(confirmation);
}
