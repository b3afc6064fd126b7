import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function BookCallScreen(): ReactNode {
  return <LargeHeader title="Book Call" />;
}
