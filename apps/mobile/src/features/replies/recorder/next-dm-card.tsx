import { formatPrice } from '@reach/contracts/money';
import type { PaidRequest } from '@reach/contracts/requests';
import type { ReactNode } from 'react';

import { Badge } from '../../../ui/badge';
import { Card } from '../../../ui/card';
import { MessageText } from '../../../ui/message-text';
import { PersonRow } from '../../../ui/person-row';

export function NextDmCard({ request }: { request: PaidRequest }): ReactNode {
  return (
    <Card>
      <PersonRow
        person={request.seeker}
        subtitle={`${formatPrice(request.fee)} video reply`}
        trailing={<Badge label="Up next" tone="accent" />}
      />
      <MessageText text={request.body ?? ''} numberOfLines={2} />
    </Card>
  );
}
