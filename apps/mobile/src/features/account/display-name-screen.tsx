import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function DisplayNameScreen(): ReactNode {
  return <LargeHeader title="Display Name" />;
}
