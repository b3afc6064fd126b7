import type { PaidRequest } from '@reach/contracts/requests';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { RefundActionButton } from './refund-action-button';
import { createDeclineAction } from './refund-actions';

interface PendingDmActionsProps {
  request: PaidRequest;
  isCompact?: boolean;
  onDeclined?: () => void;
}

export function PendingDmActions({ request, isCompact, onDeclined }: PendingDmActionsProps): ReactNode {
  const navigation = useStackNavigation();
  return (
    <ButtonRow>
      <RefundActionButton action={createDeclineAction(request)} isCompact={isCompact} flex={5} onSuccess={onDeclined} />
      <Button
        label="Record reply"
        icon={Video}
        isCompact={isCompact}
        flex={9}
        onPress={() => navigation.navigate('RecordReply', { requestId: request.id })}
      />
    </ButtonRow>
  );
}
