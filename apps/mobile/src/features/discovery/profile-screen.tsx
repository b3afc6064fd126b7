import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function ProfileScreen(): ReactNode {
  return <LargeHeader title="Profile" />;
}
