import type { ComponentProps, ReactNode } from 'react';

import { CompactHeader } from '../../ui/compact-header';
import { StepProgress } from '../../ui/step-progress';

const STEP_COUNT = 4;

interface OnboardingHeaderProps extends Pick<ComponentProps<typeof CompactHeader>, 'leading' | 'onLeadingPress'> {
  stepNumber: number;
}

export function OnboardingHeader({ stepNumber, ...headerProps }: OnboardingHeaderProps): ReactNode {
  return (
    <CompactHeader title={`Step ${stepNumber} of ${STEP_COUNT}`} {...headerProps}>
      <StepProgress stepNumber={stepNumber} stepCount={STEP_COUNT} />
    </CompactHeader>
  );
}
