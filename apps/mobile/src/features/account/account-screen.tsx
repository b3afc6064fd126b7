import { APP_NAME } from '@reach/contracts/brand';
import Constants from 'expo-constants';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import CreditCard from 'lucide-react-native/icons/credit-card';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../api/session';
import { useStackNavigation } from '../../navigation/routes';
import { CompactHeader } from '../../ui/compact-header';
import { LargeHeader } from '../../ui/large-header';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useConfirmedSignOut } from '../auth/use-confirmed-sign-out';
import { useOpenWebPage } from '../auth/use-open-web-page';
import { AccountSummary } from './account-summary';

/** A tab for a Seeker, and a screen above Settings for a Creator. */
export function AccountScreen(): ReactNode {
  const isSeeker = useCurrentUser().role === 'seeker';
  const navigation = useStackNavigation();
  const openWebPage = useOpenWebPage();
  const confirmSignOut = useConfirmedSignOut();
  const signOutMessage = `Any ${isSeeker ? 'messages' : 'replies'} you haven't sent will be removed from this phone.`;

  return (
    <Screen header={isSeeker ? <LargeHeader title="Account" /> : <CompactHeader title="Account" />}>
      <AccountSummary />
      <ListCard>
        <ListRow icon={UserPen} title="Display name" onPress={() => navigation.navigate('DisplayName')} />
        {isSeeker && <ListRow icon={CreditCard} title="Cards" onPress={() => navigation.navigate('Cards')} />}
        <ListRow icon={Bell} title="Notifications" onPress={() => navigation.navigate('NotificationSettings')} />
        <ListRow icon={Ban} title="Blocked users" onPress={() => navigation.navigate('BlockedUsers')} />
      </ListCard>
      <ListCard>
        <ListRow title="Help and support" onPress={() => openWebPage('/support')} />
        <ListRow title="Terms of use" onPress={() => openWebPage('/terms')} />
        <ListRow title="Privacy policy" onPress={() => openWebPage('/privacy')} />
      </ListCard>
      <ListCard>
        <ListRow title="Sign out" hasChevron={false} onPress={() => void confirmSignOut(signOutMessage)} />
        <ListRow title="Delete account" titleColor="danger" onPress={() => navigation.navigate('DeleteAccount')} />
      </ListCard>
      <Text variant="caption" color="textSecondary" align="center">
        {APP_NAME} {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
