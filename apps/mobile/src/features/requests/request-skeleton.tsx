import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { Skeleton } from '../../ui/skeleton';
import { Stack } from '../../ui/stack';
import { TextCardSkeleton } from '../../ui/text-card-skeleton';
import { RADII } from '../../ui/tokens';

/** The loading state of Request Detail and of the receipt. */
export function RequestSkeleton(): ReactNode {
  return (
    <>
      <Stack gap={14} align="center" style={{ paddingVertical: 6 }}>
        <Skeleton width={88} height={88} radius={RADII.full} />
        <Skeleton width="65%" height={28} />
        <Skeleton width="80%" />
        <Skeleton width="55%" />
        <Skeleton width={96} height={24} />
      </Stack>
      <TextCardSkeleton />
      <Card gap={20}>
        {[0, 1, 2].map((index) => (
          <Row key={index} gap={12} align="flex-start">
            <Skeleton width={28} height={28} />
            <Stack flex={1} gap={8}>
              <Skeleton width="55%" />
              <Skeleton width="35%" height={10} />
            </Stack>
          </Row>
        ))}
      </Card>
    </>
  );
}
