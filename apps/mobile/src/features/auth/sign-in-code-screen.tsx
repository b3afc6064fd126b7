import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function SignInCodeScreen(): ReactNode {
  return <LargeHeader title="Sign In Code" />;
}
