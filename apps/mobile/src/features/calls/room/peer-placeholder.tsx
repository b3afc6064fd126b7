import type { PaidRequest } from '@reach/contracts/requests';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useCurrentUser } from '../../../api/session';
import { useTimeSelector } from '../../../api/use-time-selector';
import { shortenName } from '../../../format/names';
import { Avatar } from '../../../ui/avatar';
import { useIsLargeText, useIsSmallScreen } from '../../../ui/screen-size';
import { Spinner } from '../../../ui/spinner';
import { Text } from '../../../ui/text';
import { useAnnouncement } from '../../../ui/use-announcement';
import { getOtherParty } from '../../requests/request-party';
import type { CallState } from '../connection/call-connection';
import { describeWait } from './wait-description';

export const RETRYING_MESSAGE = 'Call unavailable, retrying';

function getTitle({ status, room }: CallState, peerName: string): string {
  switch (status) {
    case 'joining':
      return 'Joining the call';
    case 'waiting':
      return room?.havePartiesMet ? `${peerName} left the call` : `Waiting for ${peerName}`;
    case 'connecting':
      return `Connecting to ${peerName}`;
    case 'connected':
      return 'Their camera is off';
    case 'retrying':
      return RETRYING_MESSAGE;
  }
}

/** Stands in for the other party's video, and says why there is none. */
export function PeerPlaceholder({ request, callState }: { request: PaidRequest; callState: CallState }): ReactNode {
  const { status, room } = callState;
  const { role } = useCurrentUser();
  const { displayName, avatarUrl } = getOtherParty(request, role);
  const isSmallScreen = useIsSmallScreen();
  const isLargeText = useIsLargeText();
  const title = getTitle(callState, shortenName(displayName));
  const description = useTimeSelector((now) => {
    if (status === 'retrying') return "We'll keep trying for 2 minutes. Another network may help.";
    return status === 'waiting' && room ? describeWait(request, role, room, now) : '';
  });
  useAnnouncement(title);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {!(isLargeText && description) && <Avatar name={displayName} uri={avatarUrl} size={isSmallScreen ? 88 : 144} />}
      <Text role="heading" variant={isSmallScreen ? 'heading' : 'headline'} align="center">
        {title}
      </Text>
      {description ? (
        <Text color="textSecondary" align="center">
          {description}
        </Text>
      ) : null}
      {status !== 'waiting' && status !== 'connected' && <Spinner />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingBottom: 24,
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 8,
  },
});
