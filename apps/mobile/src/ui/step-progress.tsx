import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './row';
import { createThemedStyles } from './theme';
import { RADII } from './tokens';

interface StepProgressProps {
  /** One-based. */
  stepNumber: number;
  stepCount: number;
}

export function StepProgress({ stepNumber, stepCount }: StepProgressProps): ReactNode {
  const styles = useStyles();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={`Step ${stepNumber} of ${stepCount}`}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepNumber}
      gap={6}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index < stepNumber && styles.reachedStep]} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { flex: 1, height: 6, borderRadius: RADII.full, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.accent },
}));
