import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function OnboardingScreen(): ReactNode {
  return <LargeHeader title="Onboarding" />;
}
