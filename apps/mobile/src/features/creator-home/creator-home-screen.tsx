import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function CreatorHomeScreen(): ReactNode {
  return <LargeHeader title="Creator Home" />;
}
