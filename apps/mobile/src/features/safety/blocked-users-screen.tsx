import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function BlockedUsersScreen(): ReactNode {
  return <LargeHeader title="Blocked Users" />;
}
