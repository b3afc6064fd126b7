import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function SettingsScreen(): ReactNode {
  return <LargeHeader title="Settings" />;
}
