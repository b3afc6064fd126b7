import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { useOpenTab } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useUpdateProfileMutation } from '../settings/use-update-profile';

export function DmsOffNotice(): ReactNode {
  const isOffline = useIsOffline();
  const profileMutation = useUpdateProfileMutation();
  return (
    <Notice
      icon={MessageCircleOff}
      title="DMs are off"
      message="Nobody can send you a new one. You can still answer the ones here."
    >
      <Button
        label="Turn on DMs"
        variant="inverse"
        isCompact
        isDisabled={isOffline}
        onPress={() => profileMutation.mutate({ dmEnabled: true })}
      />
    </Notice>
  );
}

export function InboxFullNotice(): ReactNode {
  const openTab = useOpenTab();
  return (
    <Notice title="Your inbox is full" message="Nobody can send you a DM until you make room or raise your limit.">
      <Button label="Change my limit" variant="inverse" isCompact onPress={() => openTab('Settings')} />
    </Notice>
  );
}
