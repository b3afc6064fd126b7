import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function RecordReplyScreen(): ReactNode {
  return <LargeHeader title="Record Reply" />;
}
