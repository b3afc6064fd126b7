import type { OwnCreatorProfile } from '@reach/contracts/creators';
import { formatAbn } from '@reach/contracts/seller-details';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Eye from 'lucide-react-native/icons/eye';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';

import { useStackNavigation } from '../../navigation/routes';
import { Avatar } from '../../ui/avatar';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { SectionHeading } from '../../ui/section-heading';

function describeVerification({ isVerified, isVerificationPending }: OwnCreatorProfile): string {
  if (isVerified) return "You're verified";
  return isVerificationPending ? 'In review' : 'Ask for the verified badge';
}

export function ProfileLinks({ profile }: { profile: OwnCreatorProfile }): ReactNode {
  const navigation = useStackNavigation();
  const { displayName, handle, gstRegistered, gstNumber, payoutLastDigits } = profile;
  return (
    <>
      <SectionHeading title="Profile" />
      <ListCard>
        <ListRow
          title="Edit profile"
          subtitle={`@${handle}`}
          leading={<Avatar name={displayName} uri={profile.avatarUrl} size={44} />}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          title="Preview profile"
          subtitle="See what Seekers see"
          icon={Eye}
          onPress={() => navigation.navigate('Profile', { handle })}
        />
        <ListRow
          title="Verification"
          subtitle={describeVerification(profile)}
          icon={BadgeCheck}
          onPress={() => navigation.navigate('Verification')}
        />
      </ListCard>
      <SectionHeading title="Tax and payouts" />
      <ListCard>
        <ListRow
          title="GST details"
          subtitle={gstRegistered && gstNumber ? `ABN ${formatAbn(gstNumber)}` : 'Not registered'}
          icon={ReceiptText}
          onPress={() => navigation.navigate('GstDetails')}
        />
        <ListRow
          title="Payout details"
          subtitle={payoutLastDigits ? `Account ending in\u00a0${payoutLastDigits}` : 'Add your bank account'}
          icon={Landmark}
          onPress={() => navigation.navigate('PayoutDetails')}
        />
      </ListCard>
    </>
  );
}

export function AccountLink(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <>
      <SectionHeading title="General" />
      <ListCard>
        <ListRow
          title="Account"
          subtitle="Notifications, blocked users, sign out"
          icon={CircleUser}
          onPress={() => navigation.navigate('Account')}
        />
      </ListCard>
    </>
  );
}
