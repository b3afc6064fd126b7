import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../api/session';
import { useOpenTab } from '../../navigation/routes';
import { EmptyState } from '../../ui/empty-state';

export function CreatorNotFound(): ReactNode {
  const { role } = useCurrentUser();
  const openTab = useOpenTab();
  const action =
    role === 'seeker'
      ? { label: 'Find other creators', onPress: () => openTab('Discover') }
      : { label: 'Go to Home', onPress: () => openTab('CreatorHome') };
  return (
    <EmptyState
      icon={UserX}
      title="We couldn't find this creator"
      message="The link may be mistyped, or the profile is no longer available."
      action={action}
    />
  );
}
