import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function EarningsReportScreen(): ReactNode {
  return <LargeHeader title="Earnings Report" />;
}
