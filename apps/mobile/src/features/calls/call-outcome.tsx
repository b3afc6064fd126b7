import type { PaidRequest } from '@reach/contracts/requests';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../api/session';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { CompactHeader } from '../../ui/compact-header';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import type { Tone } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import { describeOutcome } from '../requests/request-outcome';
import { RequestSafetyButton } from '../safety/request-safety-button';
import { NextCallCard } from './next-call-card';

function getIllustration(request: PaidRequest): { icon: LucideIcon; tone: Tone } {
  if (request.refundReason) return { icon: Undo2, tone: 'accent' };
  if (request.needsAnotherCard) return { icon: CreditCard, tone: 'warning' };
  if (request.call?.noShow === 'seeker') return { icon: PhoneMissed, tone: 'warning' };
  return { icon: CircleCheck, tone: 'success' };
}

export function CallOutcome({ request }: { request: PaidRequest }): ReactNode {
  const { role } = useCurrentUser();
  const navigation = useStackNavigation();
  const { title, message } = describeOutcome(request)[role];
  useAnnouncement(title);
  return (
    <Screen
      header={<CompactHeader leading="close" trailing={<RequestSafetyButton request={request} />} />}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <EmptyState {...getIllustration(request)} title={title} message={message}>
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
