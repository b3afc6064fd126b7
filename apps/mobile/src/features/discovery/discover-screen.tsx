import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function DiscoverScreen(): ReactNode {
  return <LargeHeader title="Discover" />;
}
