import type { PaidRequest } from '@reach/contracts/requests';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../api/session';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { CompactHeader } from '../../ui/compact-header';
import { Screen } from '../../ui/screen';
import { useIsNarrowScreen } from '../../ui/screen-size';
import { Stack } from '../../ui/stack';
import { useAnnouncement } from '../../ui/use-announcement';
import { OutcomeSummary } from '../requests/outcome-summary';
import { describeOutcome } from '../requests/request-outcome';
import { RequestSafetyButton } from '../safety/request-safety-button';
import { NextCallCard } from './next-call-card';

export function CallOutcome({ request }: { request: PaidRequest }): ReactNode {
  const { role } = useCurrentUser();
  const navigation = useStackNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  useAnnouncement(describeOutcome(request)[role].title);
  return (
    <Screen
      header={<CompactHeader leading="close" trailing={<RequestSafetyButton request={request} />} />}
      footer={
        <>
          <NextCallCard />
          <ButtonRow>
            <Button
              label="View details"
              variant="secondary"
              flex={1}
              onPress={() => navigation.popTo('RequestDetail', { requestId: request.id })}
            />
            <Button label="Done" flex={1} onPress={() => navigation.goBack()} />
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
