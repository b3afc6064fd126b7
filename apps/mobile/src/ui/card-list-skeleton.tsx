import type { ReactNode } from 'react';
import { Card } from './card';
import { Row } from './row';
import { Skeleton } from './skeleton';
import { Stack } from './stack';
import { RADII } from './tokens';

/** The skeleton of a list of cards that have an avatar, two lines of text and a badge. */
export function CardListSkeleton({ cardCount = 4 }: { cardCount?: number }): ReactNode {
  return (
    <Stack gap={12}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap={12}>
            <Skeleton width={44} height={44} radius={RADII.full} />
            <Stack flex={1} gap={8}>
              <Skeleton width="45%" />
              <Skeleton width="85%" />
            </Stack>
          </Row>
          <Row justify="space-between">
            <Skeleton width={92} height={24} />
            <Skeleton width={110} />
          </Row>
        </Card>
      ))}
    </Stack>
  );
}
