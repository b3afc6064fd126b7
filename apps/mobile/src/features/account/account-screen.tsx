import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function AccountScreen(): ReactNode {
  return <LargeHeader title="Account" />;
}
