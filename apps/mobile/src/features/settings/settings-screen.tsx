import type { ReactNode } from 'react';

import { useOwnProfileQuery } from '../../api/own-profile-query';
import { LargeHeader } from '../../ui/large-header';
import { ListCardSkeleton } from '../../ui/list-card-skeleton';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useIsLargeText, useIsNarrowScreen } from '../../ui/screen-size';
import { Skeleton } from '../../ui/skeleton';
import { useAvailabilityQuery } from './availability-queries';
import { AvailabilitySection } from './availability-section';
import { CallModeCard, DmModeCard } from './mode-cards';
import { AccountLink, ProfileLinks } from './settings-links';

export function SettingsScreen(): ReactNode {
  const profileQuery = useOwnProfileQuery();
  const availabilityQuery = useAvailabilityQuery();
  const isLargeText = useIsLargeText();
  return (
    <Screen
      header={<LargeHeader title={isLargeText ? 'Settings' : 'Settings & Modes'} />}
      onRefresh={() => Promise.all([profileQuery.refetch(), availabilityQuery.refetch()])}
    >
      <QueryView query={profileQuery} skeleton={<SettingsSkeleton />}>
        {(profile) => (
          <>
            <DmModeCard profile={profile} />
            <CallModeCard profile={profile} />
            <AvailabilitySection profile={profile} query={availabilityQuery} />
            <ProfileLinks profile={profile} />
          </>
        )}
      </QueryView>
      <AccountLink />
    </Screen>
  );
}

function SettingsSkeleton(): ReactNode {
  const hasIcons = !useIsNarrowScreen();
  return (
    <>
      <ListCardSkeleton hasIcons={hasIcons} rowCount={1} plainRowCount={2} />
      <ListCardSkeleton hasIcons={hasIcons} rowCount={1} plainRowCount={1} />
      <Skeleton width="50%" height={24} />
      <ListCardSkeleton rowCount={0} plainRowCount={7} />
    </>
  );
}
