import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function ComposeDmScreen(): ReactNode {
  return <LargeHeader title="Compose Dm" />;
}
