import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function EarningsScreen(): ReactNode {
  return <LargeHeader title="Earnings" />;
}
