import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function WelcomeScreen(): ReactNode {
  return <LargeHeader title="Welcome" />;
}
