import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function CardsScreen(): ReactNode {
  return <LargeHeader title="Cards" />;
}
