import type { ReactNode } from 'react';
import { Card } from './card';
import { Skeleton } from './skeleton';

/** The skeleton of a card that holds a paragraph. */
export function TextCardSkeleton({ minHeight }: { minHeight?: number }): ReactNode {
  return (
    <Card style={{ minHeight }}>
      <Skeleton />
      <Skeleton width="90%" />
      <Skeleton width="55%" />
    </Card>
  );
}
