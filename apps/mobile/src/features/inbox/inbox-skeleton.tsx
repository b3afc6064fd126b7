import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { Skeleton } from '../../ui/skeleton';
import { Stack } from '../../ui/stack';

/** The shape of the pending DMs, of which the first has buttons. */
export function InboxSkeleton(): ReactNode {
  return [0, 1, 2, 3].map((index) => (
    <Card key={index}>
      <Row gap={12}>
        <Skeleton width={44} height={44} radius={22} />
        <Stack flex={1} gap={8}>
          <Skeleton width="60%" />
          <Skeleton width="80%" height={10} />
        </Stack>
        <Skeleton width={84} height={24} />
      </Row>
      <Skeleton />
      <Skeleton width="70%" />
      {index === 0 && <Skeleton height={44} radius={22} />}
    </Card>
  ));
}
