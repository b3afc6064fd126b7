import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { useStackNavigation } from '../../navigation/routes';
import { EmptyState } from '../../ui/empty-state';
import { useUpdateProfileMutation } from '../settings/use-update-profile';

export function EmptyInbox({ areDmsOff }: { areDmsOff: boolean }): ReactNode {
  const isOffline = useIsOffline();
  const navigation = useStackNavigation();
  const profileMutation = useUpdateProfileMutation();
  if (areDmsOff) {
    return (
      <EmptyState
        icon={MessageCircleOff}
        title="DMs are off"
        message="Nobody can send you a DM until you turn them back on."
        action={{
          label: 'Turn on DMs',
          isDisabled: isOffline,
          onPress: () => profileMutation.mutate({ dmEnabled: true }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={Inbox}
      title="You're all caught up"
      message="New DMs land here. Share your link so people know where to find you."
      action={{ label: 'Share my profile', onPress: () => navigation.navigate('ConnectTools') }}
    />
  );
}
