import type { VNode } from 'preact';
import { LegalLinks } from '../../../infrastructure/web/legal-links';
import type { Settings } from '../../../settings';
import { CREATOR_NOT_FOUND_MESSAGE } from '../../creators/public-creator';
import { Logo, OpenAppButton, StoreLinks } from './page-parts';

export function NotFoundPage({ settings }: { settings: Settings }): VNode {
  return (
    <div class="page">
      <Logo />
      <main class="not-found">
        <div class="icon-circle" aria-hidden="true">
          @
        </div>
        <h1>{CREATOR_NOT_FOUND_MESSAGE}</h1>
        <p class="muted">Check the spelling of the link, or search for them by name in the app.</p>
        <OpenAppButton path="discover" label="Search in the app" />
        <StoreLinks settings={settings} />
      </main>
      <LegalLinks />
    </div>
  );
}
