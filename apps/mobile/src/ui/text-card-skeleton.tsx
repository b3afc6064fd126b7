import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from './card';
import { Skeleton } from './skeleton';

/** The skeleton of a card that holds a paragraph, and then `children`. */
export function TextCardSkeleton({ minHeight, children }: PropsWithChildren<{ minHeight?: number }>): ReactNode {
  return (
    <Card style={{ minHeight }}>
      <Skeleton />
      <Skeleton width="90%" />
      <Skeleton width="55%" />
      {children}
    </Card>
  );
}
