import { createReplyPosterUrlEndpoint } from '@reach/contracts/replies';
import type { PaidRequest } from '@reach/contracts/requests';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline } from '../../../api/connection';
import { getErrorMessage, hasErrorCode } from '../../../api/errors';
import { useApiQuery } from '../../../api/hooks';
import { refetchRequestQueries } from '../../../api/request-cache';
import { useCurrentUser } from '../../../api/session';
import { useDeviceServices } from '../../../device/device-services';
import type { VideoHandle } from '../../../device/player';
import { useCaptureProtection } from '../../../device/use-capture-protection';
import { Avatar } from '../../../ui/avatar';
import { Badge } from '../../../ui/badge';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { IconButton } from '../../../ui/icon-button';
import { MediaGradient } from '../../../ui/media-gradient';
import { Notice } from '../../../ui/notice';
import { useIsLargeText } from '../../../ui/screen-size';
import { Stack } from '../../../ui/stack';
import { createThemedStyles } from '../../../ui/theme';
import { RADII, SCREEN_MARGIN } from '../../../ui/tokens';
import { PlaybackOverlay } from './playback-overlay';
import { PlayerControls } from './player-controls';
import { ReplyPoster } from './reply-poster';
import { useReplyPlayback } from './use-reply-playback';
import { Watermark } from './watermark';

const VIDEO_ASPECT_RATIO = 9 / 16;
const HEADER_AND_MARGIN_HEIGHT = 76;
const CAPTURE_WARNING = "This device can't block screenshots. Please don't record this reply.";

export function UnavailableReply({ title, message }: { title: string; message?: string }): ReactNode {
  return (
    <Card>
      <EmptyState isCompact icon={VideoOff} tone="neutral" title={title} message={message} />
    </Card>
  );
}

/** The reply's poster, or the Creator's photo if there is none. */
function PlayerBackdrop({ request }: { request: PaidRequest }): ReactNode {
  const posterQuery = useApiQuery(createReplyPosterUrlEndpoint, { params: { id: request.id } });
  if (posterQuery.isLoading) return null;
  if (posterQuery.data?.url) return <ReplyPoster requestId={request.id} url={posterQuery.data.url} />;
  return <Avatar variant="fill" name={request.creator.displayName} uri={request.creator.avatarUrl} />;
}

/** Returns the frame's aspect ratio for the whole video, or for as much of it as fits below the header. */
function useExpandedAspectRatio(): number {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const visibleHeight = height - insets.top - insets.bottom - HEADER_AND_MARGIN_HEIGHT;
  return Math.max(VIDEO_ASPECT_RATIO, (width - 2 * SCREEN_MARGIN) / visibleHeight);
}

export function ProtectedPlayer({ request, durationSec }: { request: PaidRequest; durationSec: number }): ReactNode {
  const styles = useStyles();
  const { VideoView } = useDeviceServices().player;
  const queryClient = useQueryClient();
  const isLargeText = useIsLargeText();
  const isSeeker = useCurrentUser().role === 'seeker';
  const protectionStatus = useCaptureProtection(useIsFocused());
  const [isExpanded, setIsExpanded] = useState(false);
  const expandedAspectRatio = useExpandedAspectRatio();
  const videoRef = useRef<VideoHandle>(null);
  const { videoProps, error, retryPlayback, ...playback } = useReplyPlayback(videoRef, request.id, durationSec);
  const needsConnection = useIsOffline() && !videoProps;

  const isRefused = hasErrorCode(error, 'reply_unavailable');
  // The cached request was out of date. The current one gives the cause and the next step.
  useEffect(() => {
    if (isRefused) refetchRequestQueries(queryClient);
  }, [isRefused, queryClient]);

  if (isRefused) return <UnavailableReply title={getErrorMessage(error)} />;
  if (error) {
    return (
      <Card style={!isLargeText && styles.frame}>
        <EmptyState
          isCompact
          icon={TriangleAlert}
          tone="danger"
          title="This reply didn't load"
          message="Check your connection and try again."
          action={{ label: 'Retry', onPress: retryPlayback }}
        />
      </Card>
    );
  }
  if (protectionStatus === 'pending') return <View style={styles.frame} />;

  const captureWarning = protectionStatus === 'unsupported' && isSeeker && (
    <Notice icon={ShieldAlert} message={CAPTURE_WARNING} />
  );
  return (
    <Stack gap={12}>
      {!isExpanded && captureWarning}
      <View style={[styles.frame, isExpanded && { aspectRatio: expandedAspectRatio }]}>
        <View style={[styles.picture, !isExpanded && styles.croppedPicture]}>
          <PlayerBackdrop request={request} />
          {videoProps && (
            <VideoView ref={videoRef} {...videoProps} contentFit="cover" style={StyleSheet.absoluteFill} />
          )}
        </View>
        <MediaGradient edge="bottom" height={150} />
        {isSeeker && <Watermark positionSec={playback.positionSec} />}
        {!needsConnection && <PlaybackOverlay status={playback.status} onPress={playback.togglePlayback} />}
        <Stack gap={6} style={styles.badges}>
          {isSeeker && (
            <Badge tone="media" icon={Lock} label={protectionStatus === 'blocked' ? 'Protected' : 'View only'} />
          )}
          {needsConnection && <Badge tone="media" icon={WifiOff} label="Go online to watch" />}
        </Stack>
        <View style={styles.expandButton}>
          <IconButton
            icon={isExpanded ? Minimize2 : Maximize2}
            label={isExpanded ? 'Make the video smaller' : 'Show the whole video'}
            variant="media"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
        <View style={styles.controls}>
          <PlayerControls playback={playback} isDisabled={needsConnection} />
        </View>
      </View>
      {isExpanded && captureWarning}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: '100%',
    aspectRatio: 7 / 9,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  picture: { position: 'absolute', top: 0, width: '100%', aspectRatio: VIDEO_ASPECT_RATIO },
  // The frame hides more of the bottom than of the top, where the head is.
  croppedPicture: { top: '-4%' },
  expandButton: { position: 'absolute', top: 12, right: 12 },
  badges: { position: 'absolute', top: 12, left: 12, right: 64, pointerEvents: 'none' },
  controls: { position: 'absolute', right: 10, bottom: 6, left: 10 },
}));
