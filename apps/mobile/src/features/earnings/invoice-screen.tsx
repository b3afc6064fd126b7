import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function InvoiceScreen(): ReactNode {
  return <LargeHeader title="Invoice" />;
}
