import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function RequestDetailScreen(): ReactNode {
  return <LargeHeader title="Request Detail" />;
}
