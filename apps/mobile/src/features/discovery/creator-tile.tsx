import { CATEGORY_LABELS, type CreatorSummary } from '@reach/contracts/creators';
import { formatReplyTime, formatShortReplyTime } from '@reach/contracts/discovery';
import { formatPrice } from '@reach/contracts/money';
import type { LucideIcon } from 'lucide-react-native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import Zap from 'lucide-react-native/icons/zap';
import { memo, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../../navigation/routes';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { InlineIcon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Skeleton } from '../../ui/skeleton';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText, useIsNarrowScreen } from '../../ui/screen-size';
import { VerifiedBadge } from '../../ui/verified-badge';

/** The narrowest screen on which "Replies in 12 hours" fits one line of a tile. */
const FULL_BADGE_MIN_WIDTH = 375;

function getAccessibleName(creator: CreatorSummary, subtitle: string): string {
  return [
    creator.isVerified ? `${creator.displayName}, verified` : creator.displayName,
    subtitle,
    creator.dmEnabled ? `DM ${formatPrice(creator.dmFee)}` : 'DMs off',
    creator.callEnabled ? `call ${formatPrice(creator.callFee)}` : 'calls off',
  ].join(', ');
}

interface CreatorTileProps {
  creator: CreatorSummary;
  /** Shows the handle instead of the category, to tell namesakes apart. */
  isSearchResult: boolean;
}

export const CreatorTile = memo(function CreatorTile({ creator, isSearchResult }: CreatorTileProps): ReactNode {
  const navigation = useStackNavigation();
  const subtitle = isSearchResult ? `@${creator.handle}` : CATEGORY_LABELS[creator.category].singular;

  function openProfile(): void {
    Keyboard.dismiss();
    navigation.navigate('Profile', { handle: creator.handle });
  }

  return (
    <Touchable aria-label={getAccessibleName(creator, subtitle)} onPress={openProfile}>
      <View style={styles.portrait}>
        <Avatar name={creator.displayName} uri={creator.avatarUrl} variant="tile" />
        <Stack gap={4} style={styles.badges}>
          <TileBadges creator={creator} />
        </Stack>
      </View>
      <Row gap={4}>
        <Text variant="label" numberOfLines={1}>
          {creator.displayName}
        </Text>
        {creator.isVerified && <VerifiedBadge />}
      </Row>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {subtitle}
      </Text>
      <View style={styles.fees}>
        <ModeFee icon={MessageCircle} fee={creator.dmFee} isEnabled={creator.dmEnabled} />
        <ModeFee icon={Video} fee={creator.callFee} isEnabled={creator.callEnabled} />
      </View>
    </Touchable>
  );
});

function TileBadges({ creator }: { creator: CreatorSummary }): ReactNode {
  const { dmEnabled, callEnabled, typicalReplyMinutes } = creator;
  const isNarrowScreen = useIsNarrowScreen(FULL_BADGE_MIN_WIDTH);
  const hasTwoColumns = !useIsLargeText();
  if (dmEnabled && callEnabled && typicalReplyMinutes !== null) {
    const formatTime = isNarrowScreen && hasTwoColumns ? formatShortReplyTime : formatReplyTime;
    return <Badge label={`Replies in ${formatTime(typicalReplyMinutes)}`} tone="media" icon={Zap} />;
  }
  return (
    <>
      {!dmEnabled && <Badge label="DMs off" tone="media" icon={MessageCircleOff} />}
      {!callEnabled && <Badge label="Calls off" tone="media" icon={VideoOff} />}
    </>
  );
}

function ModeFee({ icon, fee, isEnabled }: { icon: LucideIcon; fee: number; isEnabled: boolean }): ReactNode {
  return (
    <Row gap={5}>
      <InlineIcon icon={icon} size={15} color="textSecondary" />
      <Text variant="control" color={isEnabled ? 'text' : 'textSecondary'}>
        {formatPrice(fee)}
      </Text>
    </Row>
  );
}

export function CreatorTileSkeleton(): ReactNode {
  return (
    <Stack flex={1} gap={9}>
      <Skeleton aspectRatio={0.92} />
      <Skeleton width="70%" />
      <Skeleton width="45%" />
      <Skeleton width="60%" />
    </Stack>
  );
}

const styles = StyleSheet.create({
  portrait: { marginBottom: 9 },
  badges: { position: 'absolute', right: 8, bottom: 8, left: 8 },
  fees: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, marginTop: 3 },
});
