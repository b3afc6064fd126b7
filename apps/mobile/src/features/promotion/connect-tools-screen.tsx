import { getPromotionEndpoint } from '@reach/contracts/promotion';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { useApiQuery } from '../../api/hooks';
import { useDeviceServices } from '../../device/device-services';
import { useOpenTab } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { CompactHeader } from '../../ui/compact-header';
import { IconButton } from '../../ui/icon-button';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { SectionHeading } from '../../ui/section-heading';
import { Skeleton } from '../../ui/skeleton';
import { TextCardSkeleton } from '../../ui/text-card-skeleton';
import { BannerThumbnails, BannerThumbnailsSkeleton } from './banner-thumbnails';
import { PostSection } from './post-section';
import { ProfileLinkCard, ProfileLinkCardSkeleton } from './profile-link-card';

export function ConnectToolsScreen(): ReactNode {
  const { sharing } = useDeviceServices();
  const promotionQuery = useApiQuery(getPromotionEndpoint, {});
  const profileUrl = promotionQuery.data?.profileUrl;
  const shareButton = profileUrl !== undefined && (
    <IconButton icon={Share} label="Share link" onPress={() => void sharing.shareText(profileUrl)} />
  );

  return (
    <Screen header={<CompactHeader title="Connect Tools" trailing={shareButton} />} onRefresh={promotionQuery.refetch}>
      <QueryView query={promotionQuery} skeleton={<ConnectToolsSkeleton />}>
        {(promotion) => (
          <>
            {!promotion.hasOpenMode && <ModesOffNotice />}
            <ProfileLinkCard promotion={promotion} />
            <SectionHeading title="Banners" />
            <BannerThumbnails banners={promotion.banners} />
            <PostSection posts={promotion.posts} profileUrl={promotion.profileUrl} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ModesOffNotice(): ReactNode {
  const openTab = useOpenTab();
  return (
    <Notice
      tone="warning"
      title="DMs and calls are off"
      message="People who follow your link can't send you a request."
    >
      <Button label="Go to Settings" variant="inverse" isCompact onPress={() => openTab('Settings')} />
    </Notice>
  );
}

function ConnectToolsSkeleton(): ReactNode {
  return (
    <>
      <ProfileLinkCardSkeleton />
      <Skeleton width={96} height={26} />
      <BannerThumbnailsSkeleton />
      <Skeleton width={170} height={26} />
      <TextCardSkeleton>
        <Skeleton height={44} radius={22} />
      </TextCardSkeleton>
    </>
  );
}
