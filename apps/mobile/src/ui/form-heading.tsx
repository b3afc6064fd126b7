import type { ReactNode } from 'react';
import { Stack } from './stack';
import { Text } from './text';

interface FormHeadingProps {
  title: string;
  /** The sentence below the title. */
  children: ReactNode;
}

export function FormHeading({ title, children }: FormHeadingProps): ReactNode {
  return (
    <Stack gap={8} style={{ paddingVertical: 6 }}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </Stack>
  );
}
