import type { ReactNode } from 'react';
import { Row } from './row';
import { Text } from './text';

interface SectionHeadingProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeading({ title, trailing }: SectionHeadingProps): ReactNode {
  return (
    <Row justify="space-between" isWrapping>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {trailing}
    </Row>
  );
}
