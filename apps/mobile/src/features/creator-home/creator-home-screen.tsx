import { useQueryClient } from '@tanstack/react-query';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';

import { useOwnProfileQuery } from '../../api/own-profile-query';
import { useRequestSummaryQuery } from '../../api/request-queries';
import { useCurrentUser } from '../../api/session';
import { useTimeSelector } from '../../api/use-time-selector';
import { formatLongWeekdayDate } from '../../format/dates';
import { shortenName } from '../../format/names';
import { useStackNavigation } from '../../navigation/routes';
import { Avatar } from '../../ui/avatar';
import { Card } from '../../ui/card';
import { LargeHeader } from '../../ui/large-header';
import { ListCard } from '../../ui/list-card';
import { ListCardSkeleton } from '../../ui/list-card-skeleton';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { Touchable } from '../../ui/touchable';
import { NextCallCard } from '../calls/next-call-card';
import { PushPermissionPrompt } from '../notifications/push-permission-prompt';
import { MissingHoursNotice } from './missing-hours-notice';
import { ModeSwitches, ModeSwitchesSkeleton } from './mode-switches';
import { PendingDmsCard } from './pending-dms-card';

/** The longest name that fits beside the avatar in the title size on a small phone. */
const MAX_TITLE_NAME_LENGTH = 9;

function HomeHeader({ avatarUrl }: { avatarUrl?: string | null }): ReactNode {
  const { displayName } = useCurrentUser();
  const navigation = useStackNavigation();
  const currentDate = useTimeSelector(formatLongWeekdayDate);
  return (
    <LargeHeader
      caption={currentDate}
      title={`Hi, ${shortenName(displayName)}`}
      titleVariant={displayName.length > MAX_TITLE_NAME_LENGTH ? 'headline' : 'title'}
      trailing={
        <Touchable aria-label="Your account" onPress={() => navigation.navigate('Account')}>
          <Avatar name={displayName} uri={avatarUrl} />
        </Touchable>
      }
    />
  );
}

function HomeSkeleton(): ReactNode {
  return (
    <>
      <Card gap={14} style={{ padding: 20 }}>
        <Skeleton width="40%" />
        <Skeleton width="50%" height={44} radius={12} />
        <Skeleton width="70%" />
        <Skeleton height={44} radius={22} />
      </Card>
      <ModeSwitchesSkeleton />
      <ListCardSkeleton rowCount={2} />
    </>
  );
}

export function CreatorHomeScreen(): ReactNode {
  const queryClient = useQueryClient();
  const navigation = useStackNavigation();
  const summaryQuery = useRequestSummaryQuery();
  const profileQuery = useOwnProfileQuery();

  return (
    <Screen
      header={<HomeHeader avatarUrl={profileQuery.data?.avatarUrl} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <QueryView query={summaryQuery} skeleton={<HomeSkeleton />}>
        {(summary) => (
          <>
            <PendingDmsCard summary={summary} />
            <NextCallCard />
            <QueryView query={profileQuery} skeleton={<ModeSwitchesSkeleton />}>
              {(profile) => <ModeSwitches profile={profile} />}
            </QueryView>
            {profileQuery.data?.callEnabled && <MissingHoursNotice />}
            <PushPermissionPrompt purpose="Never miss a DM or a call" />
            <ListCard>
              <ListRow
                icon={QrCode}
                title="Connect Tools"
                subtitle="Your link, QR code and banners"
                onPress={() => navigation.navigate('ConnectTools')}
              />
              <ListRow
                icon={Clapperboard}
                title="My Replies"
                subtitle={
                  summary.expiringReplyCount > 0
                    ? `${summary.expiringReplyCount} will be deleted this week`
                    : 'Watch, download and share'
                }
                onPress={() => navigation.navigate('MyReplies')}
              />
            </ListCard>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
