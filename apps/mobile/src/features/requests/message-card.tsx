import type { PaidRequest } from '@reach/contracts/requests';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../api/session';
import { formatDate } from '../../format/dates';
import { Card } from '../../ui/card';
import { MessageText } from '../../ui/message-text';
import { Text } from '../../ui/text';
import { getBodyPreview } from './request-labels';

/** Renders nothing for a call without a note. */
export function MessageCard({ request }: { request: PaidRequest }): ReactNode {
  const author = useCurrentUser().role === 'seeker' ? 'You' : request.seeker.displayName;
  if (request.body === '') return null;
  return (
    <Card gap={4}>
      <Text variant="caption" color="textSecondary">
        {author} {request.type === 'dm' ? 'asked' : 'wrote'} · {formatDate(request.createdAt)}
      </Text>
      {request.body === null ? (
        <Text color="textSecondary">{getBodyPreview(request)}</Text>
      ) : (
        <MessageText text={request.body} />
      )}
    </Card>
  );
}
