import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { ListCardSkeleton } from '../../ui/list-card-skeleton';
import { Row } from '../../ui/row';
import { useIsNarrowScreen } from '../../ui/screen-size';
import { Skeleton } from '../../ui/skeleton';
import { Stack } from '../../ui/stack';

const BAR_HEIGHTS = [30, 44, 38, 58, 72, 28];
const A4_ASPECT_RATIO = 210 / 297;

export function SummarySkeleton({ hasChart }: { hasChart?: boolean }): ReactNode {
  const barHeights = BAR_HEIGHTS.slice(useIsNarrowScreen() ? 1 : 0);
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
            {barHeights.map((height) => (
              <Stack key={height} flex={1} gap={10} align="center">
                <Skeleton height={height} radius={10} />
                <Skeleton width={26} height={12} />
              </Stack>
            ))}
          </Row>
        )}
      </Card>
      <ListCardSkeleton />
    </>
  );
}

export function InvoiceSkeleton(): ReactNode {
  return (
    <Card gap={24} style={{ aspectRatio: A4_ASPECT_RATIO, padding: 24 }}>
      <Row justify="space-between">
        <Skeleton width="25%" height={20} />
        <Skeleton width="40%" height={20} />
      </Row>
      <Row gap={32}>
        {[0, 1].map((index) => (
          <Stack key={index} flex={1} gap={8}>
            <Skeleton width="80%" height={10} />
            <Skeleton width="60%" height={10} />
          </Stack>
        ))}
      </Row>
      <Skeleton height={44} radius={8} />
      <Stack gap={10} align="flex-end">
        <Skeleton height={10} />
        <Skeleton height={10} />
        <Skeleton width="40%" height={10} />
        <Skeleton width="40%" height={16} />
      </Stack>
    </Card>
  );
}
