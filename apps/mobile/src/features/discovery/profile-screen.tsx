import type { CreatorProfile } from '@reach/contracts/discovery';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasErrorCode } from '../../api/errors';
import { useOwnProfileQuery } from '../../api/own-profile-query';
import { useCurrentUser } from '../../api/session';
import { useDeviceServices } from '../../device/device-services';
import { useScreenParams } from '../../navigation/routes';
import { Avatar } from '../../ui/avatar';
import { CompactHeader } from '../../ui/compact-header';
import { IconButton } from '../../ui/icon-button';
import { InfoLine } from '../../ui/info-line';
import { QueryFallback } from '../../ui/query-fallback';
import { Screen } from '../../ui/screen';
import { ReportProfileButton } from '../safety/report-profile-button';
import { CreatorNotFound } from './creator-not-found';
import { useCreatorProfileQuery } from './creator-queries';
import { ProfileActions, ProfilePreviewNotice } from './profile-actions';
import { ProfileIntroduction } from './profile-introduction';
import { PORTRAIT_ASPECT_RATIO, ProfileLayout, ProfileSkeleton } from './profile-layout';
import { ProfileOffers } from './profile-offers';

/** The header's height, less the panel's padding above the name's letters. */
const NAME_OVERLAP = 34;

export function ProfileScreen(): ReactNode {
  const { handle } = useScreenParams<'Profile'>();
  const isSeeker = useCurrentUser().role === 'seeker';
  const query = useCreatorProfileQuery(handle);
  const creator = query.data;
  const [isNameHidden, setIsNameHidden] = useState(false);
  // At this offset the header starts to cover the name.
  const nameOffset = useSafeAreaFrame().width / PORTRAIT_ASPECT_RATIO - useSafeAreaInsets().top - NAME_OVERLAP;

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen header={<CompactHeader />}>
        <CreatorNotFound />
      </Screen>
    );
  }
  if (creator === undefined) {
    return (
      <Screen isEdgeToEdge={query.isLoading} header={<CompactHeader isOverMedia={query.isLoading} />}>
        <QueryFallback query={query} skeleton={<ProfileSkeleton />} />
      </Screen>
    );
  }

  const nextSlots = query.isPlaceholderData ? undefined : creator.nextSlots;
  return (
    <Screen
      isEdgeToEdge
      header={<CompactHeader isOverMedia trailing={<HeaderActions creator={creator} variant="media" />} />}
      opaqueHeader={
        <CompactHeader
          title={isNameHidden ? creator.displayName : undefined}
          trailing={<HeaderActions creator={creator} variant="surface" />}
        />
      }
      footer={isSeeker ? <ProfileActions creator={creator} nextSlots={nextSlots} /> : <ProfilePreviewNotice />}
      onScroll={(offset) => setIsNameHidden(offset > nameOffset)}
      onRefresh={query.refetch}
    >
      <ProfileLayout
        statusBarStyle={creator.avatarUrl ? 'light' : 'dark'}
        portrait={<Avatar name={creator.displayName} uri={creator.avatarUrl} variant="fill" />}
      >
        <ProfileIntroduction creator={creator} />
        <ProfileOffers creator={creator} nextSlots={nextSlots} canBook={isSeeker} />
        <InfoLine>Your contact details are never shared.</InfoLine>
      </ProfileLayout>
    </Screen>
  );
}

function HeaderActions({ creator, variant }: { creator: CreatorProfile; variant: 'media' | 'surface' }): ReactNode {
  const { sharing } = useDeviceServices();
  const isOwnProfile = useOwnProfileQuery().data?.handle === creator.handle;
  return (
    <>
      {!isOwnProfile && (
        <ReportProfileButton handle={creator.handle} displayName={creator.displayName} variant={variant} />
      )}
      <IconButton
        icon={Share}
        label="Share profile"
        variant={variant}
        onPress={() => void sharing.shareText(creator.profileUrl)}
      />
    </>
  );
}
