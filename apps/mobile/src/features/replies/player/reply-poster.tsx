import { Image, type ImageContentPosition } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface ReplyPosterProps {
  requestId: string;
  url: string | null | undefined;
  contentPosition?: ImageContentPosition;
  onError?: () => void;
}

/** Covers its parent. The poster is cached by request, because its signed URL changes, and never on disk. */
export function ReplyPoster({ requestId, url, contentPosition, onError }: ReplyPosterProps): ReactNode {
  if (!url) return null;
  return (
    <Image
      source={{ uri: url, cacheKey: `poster-${requestId}` }}
      recyclingKey={requestId}
      cachePolicy="memory"
      contentFit="cover"
      contentPosition={contentPosition}
      accessibilityLabel=""
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
