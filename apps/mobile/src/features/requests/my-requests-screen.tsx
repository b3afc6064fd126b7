import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function MyRequestsScreen(): ReactNode {
  return <LargeHeader title="My Requests" />;
}
