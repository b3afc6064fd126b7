import { APP_NAME, APP_SCHEME } from '@reach/contracts/brand';
import type { VNode } from 'preact';
import { APP_ICON_URL } from '../../../infrastructure/web/icons';
import type { Settings } from '../../../settings';

export function Logo(): VNode {
  return (
    <header class="logo">
      <img src={APP_ICON_URL} alt="" width={32} height={32} />
      {APP_NAME}
    </header>
  );
}

export function OpenAppButton({ path, label }: { path: string; label: string }): VNode {
  return (
    <a class="button" href={`${APP_SCHEME}://${path}`}>
      {label}
    </a>
  );
}

export function StoreLinks({ settings: { APP_STORE_URL, PLAY_STORE_URL } }: { settings: Settings }): VNode | null {
  if (!APP_STORE_URL && !PLAY_STORE_URL) return null;
  return (
    <nav class="stores" aria-label="Get the app">
      <p class="caption">New to {APP_NAME}? Get the free app.</p>
      {APP_STORE_URL && (
        <a class="button secondary compact" href={APP_STORE_URL}>
          App Store
        </a>
      )}
      {PLAY_STORE_URL && (
        <a class="button secondary compact" href={PLAY_STORE_URL}>
          Google Play
        </a>
      )}
    </nav>
  );
}
