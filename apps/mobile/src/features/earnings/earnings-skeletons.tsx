import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { ListCardSkeleton } from '../../ui/list-card-skeleton';
import { Row } from '../../ui/row';
import { Skeleton } from '../../ui/skeleton';
import { Stack } from '../../ui/stack';

const BAR_HEIGHTS = [30, 44, 38, 58, 72, 28];

export function SummarySkeleton({ hasChart }: { hasChart?: boolean }): ReactNode {
  return (
    <>
      <Card gap={14} style={{ padding: 19 }}>
        <Skeleton width={84} />
        <Skeleton width={200} height={40} radius={12} />
        <Skeleton width={160} height={20} />
        <Row justify="space-between">
          {[0, 1, 2].map((index) => (
            <Skeleton key={index} width={64} height={36} radius={10} />
          ))}
        </Row>
        {hasChart && (
          <Row gap={10} align="flex-end">
            {BAR_HEIGHTS.map((height) => (
              <Stack key={height} flex={1}>
                <Skeleton height={height} radius={10} />
              </Stack>
            ))}
          </Row>
        )}
      </Card>
      <ListCardSkeleton />
    </>
  );
}
