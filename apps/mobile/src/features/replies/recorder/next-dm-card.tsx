import { formatPrice } from '@reach/contracts/money';
import type { PaidRequest } from '@reach/contracts/requests';
import type { ReactNode } from 'react';

import { Avatar } from '../../../ui/avatar';
import { Badge } from '../../../ui/badge';
import { Card } from '../../../ui/card';
import { MessageText } from '../../../ui/message-text';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';

export function NextDmCard({ request }: { request: PaidRequest }): ReactNode {
  return (
    <Card>
      <Row gap={12}>
        <Avatar name={request.seeker.displayName} size={44} />
        <Stack flex={1}>
          <Text variant="label" numberOfLines={1}>
            {request.seeker.displayName}
          </Text>
          <Text variant="caption" color="textSecondary">{`${formatPrice(request.fee)} video reply`}</Text>
        </Stack>
        <Badge label="Up next" tone="accent" />
      </Row>
      <MessageText text={request.body ?? ''} numberOfLines={2} />
    </Card>
  );
}
