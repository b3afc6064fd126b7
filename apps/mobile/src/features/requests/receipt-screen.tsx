import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function ReceiptScreen(): ReactNode {
  return <LargeHeader title="Receipt" />;
}
