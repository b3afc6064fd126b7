import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function DeleteAccountScreen(): ReactNode {
  return <LargeHeader title="Delete Account" />;
}
