import type { CreatorProfile } from '@reach/contracts/discovery';
import { formatPrice } from '@reach/contracts/money';
import type { LucideIcon } from 'lucide-react-native';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '../../api/connection';
import { Badge } from '../../ui/badge';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { useIsLargeText } from '../../ui/screen-size';
import { Text } from '../../ui/text';
import { NextSlots, NextSlotsSkeleton } from './next-slots';

const DM_TITLE = 'Video reply';
const CALL_TITLE = '15-minute call';
const SLOTS_LABEL = 'Next open times';

interface ProfileOffersProps {
  creator: CreatorProfile;
  /** Undefined until it is loaded. */
  nextSlots: string[] | undefined;
  canBook: boolean;
}

export function ProfileOffers(props: ProfileOffersProps): ReactNode {
  return (
    <ListCard>
      <DmOffer creator={props.creator} />
      <CallOffer {...props} />
    </ListCard>
  );
}

function DmOffer({ creator }: { creator: CreatorProfile }): ReactNode {
  if (!creator.dmEnabled) return <DisabledOffer title={DM_TITLE} icon={MessageCircleOff} badgeLabel="DMs off" />;

  const rowProps = { title: DM_TITLE, trailing: <Price fee={creator.dmFee} /> };
  if (creator.isInboxFull) {
    return <ListRow {...rowProps} subtitle="Inbox full. Check back soon" icon={Inbox} iconTone="warning" />;
  }
  return <ListRow {...rowProps} subtitle="Within 7 days, or no charge" icon={MessageCircle} />;
}

function CallOffer({ creator, nextSlots, canBook }: ProfileOffersProps): ReactNode {
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  if (!creator.callEnabled) return <DisabledOffer title={CALL_TITLE} icon={VideoOff} badgeLabel="Calls off" />;

  const rowProps = { title: CALL_TITLE, icon: Video, trailing: <Price fee={creator.callFee} /> };
  if (nextSlots === undefined && isOffline) return <ListRow {...rowProps} subtitle="Go online to see open times" />;
  if (nextSlots?.length === 0) return <ListRow {...rowProps} subtitle="No open times right now" iconTone="neutral" />;
  return (
    <View style={{ paddingBottom: 10 }}>
      <ListRow {...rowProps} subtitle={isLargeText ? undefined : SLOTS_LABEL} />
      {/* With large text the price follows the subtitle, and would separate it from the times. */}
      {isLargeText && (
        <Text variant="caption" color="textSecondary" style={{ marginBottom: 8 }}>
          {SLOTS_LABEL}
        </Text>
      )}
      {nextSlots ? <NextSlots handle={creator.handle} slots={nextSlots} canBook={canBook} /> : <NextSlotsSkeleton />}
    </View>
  );
}

function DisabledOffer({
  badgeLabel,
  ...rowProps
}: {
  title: string;
  icon: LucideIcon;
  badgeLabel: string;
}): ReactNode {
  return (
    <ListRow {...rowProps} subtitle="Switched off for now" iconTone="neutral" trailing={<Badge label={badgeLabel} />} />
  );
}

function Price({ fee }: { fee: number }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Text variant="heading" style={isLargeText && { width: '100%' }}>
      {formatPrice(fee)}
    </Text>
  );
}
