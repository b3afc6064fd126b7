import type { ReactNode } from 'react';
import { ListCard } from './list-card';
import { Row } from './row';
import { useIsLargeText } from './screen-size';
import { Skeleton } from './skeleton';
import { Stack } from './stack';

interface ListCardSkeletonProps {
  /** The number of rows with an icon, two lines of text and a value. */
  rowCount?: number;
  /** The number of following rows with only a title and a value. */
  plainRowCount?: number;
  hasIcons?: boolean;
}

export function ListCardSkeleton({
  rowCount = 3,
  plainRowCount = 0,
  hasIcons = true,
}: ListCardSkeletonProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap={12} style={{ minHeight: 66, paddingVertical: 12 }}>
          {hasIcons && !isLargeText && <Skeleton width={44} height={44} radius={22} />}
          <Stack flex={1} gap={8}>
            <Skeleton width="55%" />
            <Skeleton width="80%" height={10} />
          </Stack>
          <Skeleton width={56} />
        </Row>
      ))}
      {Array.from({ length: plainRowCount }, (_, index) => (
        <Row key={index} justify="space-between" style={{ height: 52 }}>
          <Skeleton width="40%" />
          <Skeleton width={56} />
        </Row>
      ))}
    </ListCard>
  );
}
