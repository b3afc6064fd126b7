import type { ReactNode } from 'react';
import { Stack, type StackProps } from './stack';

interface RowProps extends StackProps {
  isWrapping?: boolean;
}

export function Row({ gap = 8, align = 'center', isWrapping, style, ...stackProps }: RowProps): ReactNode {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
      {...stackProps}
    />
  );
}
