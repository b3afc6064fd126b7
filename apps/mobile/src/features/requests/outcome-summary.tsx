import type { PaidRequest } from '@reach/contracts/requests';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../api/session';
import { useStackNavigation } from '../../navigation/routes';
import { Avatar } from '../../ui/avatar';
import { Row } from '../../ui/row';
import { useIsNarrowScreen } from '../../ui/screen-size';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { TimingBadge } from '../calls/timing-badge';
import { ExpiryBadge } from './expiry-badge';
import { describeOutcome } from './request-outcome';
import { getOtherParty } from './request-party';
import { StatusBadge } from './status-badge';

export function OutcomeSummary({ request, avatarSize = 88 }: { request: PaidRequest; avatarSize?: number }): ReactNode {
  const { role } = useCurrentUser();
  const navigation = useStackNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const { displayName, avatarUrl } = getOtherParty(request, role);
  const { title, message } = describeOutcome(request)[role];
  const deadline = request.status === 'pending' ? request.expiresAt : request.paymentDeadline;
  const avatar = <Avatar name={displayName} uri={avatarUrl} size={avatarSize} />;

  return (
    <Stack gap={12} align="center" style={{ paddingHorizontal: isNarrowScreen ? 0 : 12, paddingVertical: 6 }}>
      {role === 'seeker' && !request.creator.isDeleted ? (
        <Touchable
          aria-label={`Open ${displayName}'s profile`}
          onPress={() => navigation.navigate('Profile', { handle: request.creator.handle })}
        >
          {avatar}
        </Touchable>
      ) : (
        avatar
      )}
      <Stack gap={8} style={{ alignSelf: 'stretch' }}>
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      <Row justify="center" isWrapping>
        <StatusBadge status={request.status} isDetail />
        {deadline && (
          <ExpiryBadge
            expiresAt={deadline}
            suffix={request.needsAnotherCard && role === 'seeker' ? 'to pay' : undefined}
          />
        )}
        {!deadline && request.status === 'scheduled' && <TimingBadge request={request} />}
      </Row>
    </Stack>
  );
}
