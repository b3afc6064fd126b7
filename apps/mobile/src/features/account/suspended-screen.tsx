import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';

import { useSession } from '../../api/session';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useOpenWebPage } from '../auth/use-open-web-page';

export function SuspendedScreen(): ReactNode {
  const { signOut } = useSession();
  const openWebPage = useOpenWebPage();
  return (
    <Screen>
      <EmptyState
        icon={ShieldAlert}
        tone="danger"
        title="Your account is suspended"
        message="Any open requests have been refunded in full. If you think this is a mistake, get in touch."
        action={{ label: 'Contact support', onPress: () => openWebPage('/support') }}
      >
        <Button label="Sign out" variant="text" isCompact onPress={() => void signOut()} />
      </EmptyState>
    </Screen>
  );
}
