import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function SuspendedScreen(): ReactNode {
  return <LargeHeader title="Suspended" />;
}
