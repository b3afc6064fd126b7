import { getPromotionEndpoint } from '@reach/contracts/promotion';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApiQuery } from '../../api/hooks';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, REDUCED_MAX_FONT_SCALE } from '../../ui/tokens';

const THUMBNAIL_RADIUS = 10;

interface PromotionImageProps {
  url: string;
  label: string;
  failureMessage?: string;
  isThumbnail?: boolean;
  /** Replaces the image's own failure state. */
  onError?: () => void;
}

/** Fills its parent. A failed image loads again whenever the promotion query is refreshed. */
export function PromotionImage({
  url,
  label,
  failureMessage = "This banner didn't load",
  isThumbnail = false,
  onError,
}: PromotionImageProps): ReactNode {
  const styles = useStyles();
  const { dataUpdatedAt, refetch } = useApiQuery(getPromotionEndpoint, {}, { refetchOnMount: false });
  const [isLoaded, setIsLoaded] = useState(false);
  const [failedDataUpdatedAt, setFailedDataUpdatedAt] = useState<number>();
  const borderRadius = isThumbnail ? THUMBNAIL_RADIUS : RADII.field;

  if (failedDataUpdatedAt === dataUpdatedAt) {
    return (
      <View style={[styles.failure, { borderRadius }]}>
        <Icon icon={ImageOff} size={22} color="textSecondary" />
        <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
          {failureMessage}
        </Text>
        <Button
          label="Reload"
          aria-label="Reload image"
          maxFontScale={REDUCED_MAX_FONT_SCALE}
          variant="text"
          isCompact
          onPress={() => void refetch()}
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
        onError={onError ?? (() => setFailedDataUpdatedAt(dataUpdatedAt))}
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
