import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function SignUpScreen(): ReactNode {
  return <LargeHeader title="Sign Up" />;
}
