import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function CallsScreen(): ReactNode {
  return <LargeHeader title="Calls" />;
}
