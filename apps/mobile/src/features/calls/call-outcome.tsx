import type { PaidRequest } from '@reach/contracts/requests';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { useCurrentUser } from '../../api/session';
import { useTimeSelector } from '../../api/use-time-selector';
import { shortenName } from '../../format/names';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Screen } from '../../ui/screen';
import { useIsNarrowScreen } from '../../ui/screen-size';
import { Stack } from '../../ui/stack';
import { useAnnouncement } from '../../ui/use-announcement';
import { OutcomeSummary } from '../requests/outcome-summary';
import { describeOutcome } from '../requests/request-outcome';
import { getOtherParty } from '../requests/request-party';
import { CallHeader } from './call-header';
import { getCallPhase, isJoinable } from './call-phase';
import { useNextCall } from './use-next-call';

export function CallOutcome({ request }: { request: PaidRequest }): ReactNode {
  const { role } = useCurrentUser();
  const navigation = useStackNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const isOffline = useIsOffline();
  const nextCall = useNextCall(request);
  const isNextCallOpen = useTimeSelector((now) => nextCall !== undefined && isJoinable(getCallPhase(nextCall, now)));
  useAnnouncement(describeOutcome(request)[role].title);
  return (
    <Screen
      header={<CallHeader request={request} />}
      footer={
        <>
          {nextCall && isNextCallOpen && (
            <Button
              label={`Join call with ${shortenName(getOtherParty(nextCall, role).displayName)}`}
              icon={Video}
              isDisabled={isOffline}
              onPress={() => navigation.navigate('CallRoom', { requestId: nextCall.id })}
            />
          )}
          <ButtonRow>
            <Button
              label="View details"
              variant="secondary"
              flex={1}
              onPress={() => navigation.popTo('RequestDetail', { requestId: request.id })}
            />
            <Button
              label="Done"
              variant={isNextCallOpen ? 'secondary' : 'primary'}
              flex={1}
              onPress={() => navigation.goBack()}
            />
          </ButtonRow>
        </>
      }
    >
      <Stack justify="center" style={{ flexGrow: 1 }}>
        <OutcomeSummary request={request} avatarSize={isNarrowScreen ? undefined : 144} />
      </Stack>
    </Screen>
  );
}
