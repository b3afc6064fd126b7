import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, REDUCED_MAX_FONT_SCALE } from '../../ui/tokens';
import { useImageFailure, type ImageFailure } from './use-image-failure';

const THUMBNAIL_RADIUS = 10;

interface PromotionImageProps {
  url: string;
  label: string;
  failureMessage?: string;
  isThumbnail?: boolean;
  /** Lets the parent react to a failure. Defaults to the image's own state. */
  failure?: ImageFailure;
}

/** Fills its parent. */
export function PromotionImage({
  url,
  label,
  failureMessage = "This banner didn't load",
  isThumbnail = false,
  failure,
}: PromotionImageProps): ReactNode {
  const styles = useStyles();
  const ownFailure = useImageFailure();
  const { hasFailed, recordFailure, retryLoading } = failure ?? ownFailure;
  const [isLoaded, setIsLoaded] = useState(false);
  const borderRadius = isThumbnail ? THUMBNAIL_RADIUS : RADII.field;

  if (hasFailed) {
    return (
      <View style={[styles.failure, { borderRadius }]}>
        <Icon icon={ImageOff} size={22} color="textSecondary" />
        <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
          {failureMessage}
        </Text>
        <Button
          label="Retry"
          aria-label="Retry loading the image"
          maxFontScale={REDUCED_MAX_FONT_SCALE}
          variant="text"
          isCompact
          onPress={retryLoading}
        />
      </View>
    );
  }
  return (
    <View style={[styles.frame, { borderRadius }]}>
      {!isLoaded && <Skeleton height="100%" radius={0} />}
      <Image
        source={{ uri: url }}
        accessible={!isThumbnail}
        accessibilityLabel={label}
        onLoad={() => setIsLoaded(true)}
        onError={recordFailure}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden' },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 8,
    backgroundColor: colors.surfaceRaised,
  },
}));
