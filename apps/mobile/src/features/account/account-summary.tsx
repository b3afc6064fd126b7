import type { ReactNode } from 'react';

import { useOwnProfileQuery } from '../../api/own-profile-query';
import { useCurrentUser } from '../../api/session';
import { formatWrappingAddress } from '../../format/wrapping';
import { Avatar } from '../../ui/avatar';
import { Card } from '../../ui/card';
import { InfoLine } from '../../ui/info-line';
import { Row } from '../../ui/row';
import { useIsLargeText } from '../../ui/screen-size';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

export function AccountSummary(): ReactNode {
  const { displayName, email } = useCurrentUser();
  const { data: creatorProfile } = useOwnProfileQuery();
  const isLargeText = useIsLargeText();
  return (
    <Card gap={14}>
      <Row gap={14}>
        {!isLargeText && <Avatar name={displayName} uri={creatorProfile?.avatarUrl} size={60} />}
        <Stack flex={1} gap={2}>
          <Text variant="heading" numberOfLines={3}>
            {displayName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatWrappingAddress(email)}
          </Text>
        </Stack>
      </Row>
      <InfoLine>Your email is never shown to anyone.</InfoLine>
    </Card>
  );
}
