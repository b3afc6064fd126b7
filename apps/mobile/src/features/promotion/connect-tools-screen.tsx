import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function ConnectToolsScreen(): ReactNode {
  return <LargeHeader title="Connect Tools" />;
}
