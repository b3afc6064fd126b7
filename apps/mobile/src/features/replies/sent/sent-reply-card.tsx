import type { SentReply } from '@reach/contracts/replies';
import { LinearGradient } from 'expo-linear-gradient';
import Clock from 'lucide-react-native/icons/clock';
import Play from 'lucide-react-native/icons/play';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTimeSelector } from '../../../api/use-time-selector';
import { formatCount } from '../../../format/counts';
import { formatCountdown, formatTimer, getRemainingDayCount, getRemainingMs } from '../../../format/durations';
import { useStackNavigation } from '../../../navigation/routes';
import { Badge } from '../../../ui/badge';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { useIsLargeText } from '../../../ui/screen-size';
import { Skeleton } from '../../../ui/skeleton';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { ACCENT_GRADIENT } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { DELETED_BODY_MESSAGE } from '../../requests/request-labels';
import { ReplyPoster } from '../player/reply-poster';
import { ExportButtons } from './export-buttons';
import type { ReplyExport } from './use-reply-export';

const POSTER = { width: 96, height: 140, radius: 14 };
/** A face is usually above the center of a portrait video. */
const FACE_POSITION = { top: '20%', left: '50%' };
const WARNING_DAY_COUNT = 7;

interface SentReplyCardProps {
  reply: SentReply;
  replyExport: ReplyExport;
  onPosterError: () => void;
}

export function SentReplyCard({ reply, replyExport, onPosterError }: SentReplyCardProps): ReactNode {
  const navigation = useStackNavigation();
  const isLargeText = useIsLargeText();
  const { requestId, seekerName } = reply;
  return (
    <Card style={[styles.card, isLargeText && styles.stackedCard]}>
      <Touchable
        aria-label={`Watch your reply to ${seekerName}`}
        onPress={() => navigation.navigate('RequestDetail', { requestId })}
        style={[styles.poster, isLargeText && styles.widePoster]}
      >
        <LinearGradient colors={ACCENT_GRADIENT} style={[StyleSheet.absoluteFill, styles.posterPlaceholder]}>
          <Icon icon={Video} size={28} color="onAccent" />
        </LinearGradient>
        <ReplyPoster
          requestId={requestId}
          url={reply.posterUrl}
          contentPosition={FACE_POSITION}
          onError={onPosterError}
        />
        <Badge tone="media" icon={Play} label={formatTimer(reply.durationSec)} />
      </Touchable>
      <Stack flex={isLargeText ? undefined : 1} gap={12} justify="space-between">
        <Stack>
          <Text variant="label" numberOfLines={isLargeText ? 2 : 1}>{`To ${seekerName}`}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={isLargeText ? 2 : 1} style={styles.message}>
            {reply.message.body ?? DELETED_BODY_MESSAGE}
          </Text>
          <DeletionBadge deleteAt={reply.deleteAt} />
        </Stack>
        <ExportButtons reply={reply} {...replyExport} />
      </Stack>
    </Card>
  );
}

function DeletionBadge({ deleteAt }: { deleteAt: string }): ReactNode {
  const dayCount = useTimeSelector((now) => getRemainingDayCount(deleteAt, now));
  const remainingTime = useTimeSelector((now) =>
    dayCount > 1 ? formatCount(dayCount, 'day') : formatCountdown(getRemainingMs(deleteAt, now)),
  );
  return (
    <Badge
      icon={Clock}
      tone={dayCount <= WARNING_DAY_COUNT ? 'warning' : 'neutral'}
      label={`Deleted in ${remainingTime}`}
    />
  );
}

export function SentReplySkeleton(): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Card style={[styles.card, isLargeText && styles.stackedCard]}>
      {isLargeText ? <Skeleton aspectRatio={1} radius={POSTER.radius} /> : <Skeleton {...POSTER} />}
      <Stack flex={isLargeText ? undefined : 1} gap={12} justify="space-between">
        <Stack gap={10}>
          <Skeleton width="50%" height={16} />
          <Skeleton width="90%" />
          <Skeleton width="62%" height={24} />
        </Stack>
        <Skeleton height={44} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 11 },
  poster: {
    width: POSTER.width,
    minHeight: POSTER.height,
    justifyContent: 'flex-end',
    padding: 6,
    overflow: 'hidden',
    borderRadius: POSTER.radius,
  },
  stackedCard: { flexDirection: 'column' },
  widePoster: { width: '100%', aspectRatio: 1 },
  posterPlaceholder: { alignItems: 'center', justifyContent: 'center' },
  message: { marginBottom: 8 },
});
