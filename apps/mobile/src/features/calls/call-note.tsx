import type { PaidRequest } from '@reach/contracts/requests';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../api/session';
import { MessageText } from '../../ui/message-text';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

/** The booking's note. It is labelled for the Seeker, who sees it below the Creator's name. */
export function CallNote({ request, numberOfLines }: { request: PaidRequest; numberOfLines?: number }): ReactNode {
  const { role } = useCurrentUser();
  if (!request.body) return null;
  return (
    <Stack gap={2}>
      {role === 'seeker' && (
        <Text variant="caption" color="textSecondary">
          You wrote
        </Text>
      )}
      <MessageText text={request.body} numberOfLines={numberOfLines} />
    </Stack>
  );
}
