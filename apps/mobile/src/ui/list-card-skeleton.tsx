import type { ReactNode } from 'react';
import { ListCard } from './list-card';
import { Row } from './row';
import { Skeleton } from './skeleton';
import { Stack } from './stack';

/** The skeleton of a `ListCard` whose rows have an icon, two lines of text and a value. */
export function ListCardSkeleton({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap={12} style={{ paddingVertical: 12 }}>
          <Skeleton width={44} height={44} radius={22} />
          <Stack flex={1} gap={8}>
            <Skeleton width="55%" />
            <Skeleton width="80%" height={10} />
          </Stack>
          <Skeleton width={56} />
        </Row>
      ))}
    </ListCard>
  );
}
