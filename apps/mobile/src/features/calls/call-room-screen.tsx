import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function CallRoomScreen(): ReactNode {
  return <LargeHeader title="Call Room" />;
}
