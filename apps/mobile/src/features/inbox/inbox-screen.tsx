import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function InboxScreen(): ReactNode {
  return <LargeHeader title="Inbox" />;
}
