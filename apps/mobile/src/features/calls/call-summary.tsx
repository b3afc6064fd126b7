import type { PaidRequest } from '@reach/contracts/requests';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../../api/session';
import { useStackNavigation } from '../../navigation/routes';
import { Avatar } from '../../ui/avatar';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useIsNarrowScreen } from '../../ui/use-is-narrow-screen';
import { getOtherParty } from '../requests/request-party';
import { JoinButton } from './join-button';

interface CallSummaryProps {
  request: PaidRequest;
  titlePrefix?: string;
  subtitle: string;
}

/** The other party, which opens Request Detail, beside Join. */
export function CallSummary({ request, titlePrefix = '', subtitle }: CallSummaryProps): ReactNode {
  const navigation = useStackNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const { displayName, avatarUrl } = getOtherParty(request, useCurrentUser().role);
  return (
    <Row gap={8}>
      <Touchable onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })} style={styles.party}>
        <Avatar name={displayName} uri={avatarUrl} size={isNarrowScreen ? 32 : 44} />
        <Stack flex={1}>
          <Text variant="label" numberOfLines={1}>
            {titlePrefix + displayName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </Stack>
      </Touchable>
      <JoinButton request={request} isCompact />
    </Row>
  );
}

const styles = StyleSheet.create({
  party: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
