import type { CreatorSummary } from '@reach/contracts/creators';
import type { ReactNode } from 'react';

import { Avatar } from '../../ui/avatar';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { VerifiedBadge } from '../../ui/verified-badge';

interface RecipientRowProps {
  creator: CreatorSummary;
  subtitle: string;
  trailing?: ReactNode;
}

export function RecipientRow({ creator, subtitle, trailing }: RecipientRowProps): ReactNode {
  return (
    <Row gap={12}>
      <Avatar name={creator.displayName} uri={creator.avatarUrl} />
      <Stack flex={1}>
        <Row gap={4}>
          <Text variant="label" numberOfLines={1}>
            {creator.displayName}
          </Text>
          {creator.isVerified && <VerifiedBadge />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </Stack>
      {trailing}
    </Row>
  );
}
