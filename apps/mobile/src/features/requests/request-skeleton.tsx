import type { ReactNode } from 'react';

import { ListCardSkeleton } from '../../ui/list-card-skeleton';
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
      </Stack>
      <TextCardSkeleton />
      <ListCardSkeleton />
    </>
  );
}
