import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function MyRepliesScreen(): ReactNode {
  return <LargeHeader title="My Replies" />;
}
