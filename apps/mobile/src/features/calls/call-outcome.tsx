import type { PaidRequest } from '@reach/contracts/requests';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../api/session';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { CompactHeader } from '../../ui/compact-header';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useAnnouncement } from '../../ui/use-announcement';
import { RequestSafetyButton } from '../safety/request-safety-button';
import { NextCallCard } from './next-call-card';
import { describeOutcome } from './outcome-description';

export function CallOutcome({ request }: { request: PaidRequest }): ReactNode {
  const { role } = useCurrentUser();
  const navigation = useStackNavigation();
  const { icon, tone, title, message } = describeOutcome(request);
  useAnnouncement(title[role]);
  return (
    <Screen
      header={<CompactHeader leading="close" trailing={<RequestSafetyButton request={request} />} />}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <EmptyState icon={icon} tone={tone} title={title[role]} message={message[role]}>
        <Button
          label="View details"
          variant="secondary"
          isCompact
          onPress={() => navigation.popTo('RequestDetail', { requestId: request.id })}
        />
      </EmptyState>
      <NextCallCard />
    </Screen>
  );
}
