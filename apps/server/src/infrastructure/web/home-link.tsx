import { APP_NAME } from '@reach/contracts/brand';
import type { VNode } from 'preact';
import { APP_ICON_URL } from './icons';

const LINK_STYLE = 'justify-self: start; color: inherit; font: 700 22px/44px Heading, system-ui; text-decoration: none';

/** The app's icon and name, as a link. */
export function HomeLink({ href }: { href: string }): VNode {
  return (
    <a class="row" href={href} style={LINK_STYLE}>
      <img src={APP_ICON_URL} alt="" width={32} height={32} />
      {APP_NAME}
    </a>
  );
}
