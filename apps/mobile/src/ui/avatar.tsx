import { getInitial, getSizedAvatarUrl } from '@reach/contracts/avatars';
import { selectPortraitGradient } from '@reach/contracts/palette';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { OfflineContext } from './offline-context';
import { Text } from './text';
import { RADII } from './tokens';

const LARGE_INITIAL_SIZE = 72;
/** The typical widths, in points, of the variants that take their size from the parent. */
const NOMINAL_WIDTHS = { tile: 180, fill: 390 };

interface AvatarProps {
  name: string;
  /** An `avatarUrl` from the server. */
  uri?: string | null;
  /** `tile` is a rounded portrait at the parent's width; `fill` covers the parent. */
  variant?: 'circle' | 'tile' | 'fill';
  /** The diameter of the `circle` variant. */
  size?: number;
}

export function Avatar({ name, uri, variant = 'circle', size = 48 }: AvatarProps): ReactNode {
  const { isOffline } = useContext(OfflineContext);
  const [failures, setFailures] = useState<{ uri: string; wasOffline: boolean }[]>([]);
  // An image that failed offline is requested again on reconnection.
  const failedUris = failures.filter(({ wasOffline }) => isOffline || !wasOffline).map((failure) => failure.uri);
  const isCircle = variant === 'circle';
  const fontSize = isCircle ? Math.round(size * 0.38) : LARGE_INITIAL_SIZE;
  const sizedUri = uri && getUriForWidth(uri, isCircle ? size : NOMINAL_WIDTHS[variant]);
  // The tile image is usually cached, so `fill` shows it while the larger image loads, and if that fails.
  const fallbackUri = uri && variant === 'fill' ? getUriForWidth(uri, NOMINAL_WIDTHS.tile) : undefined;
  const sourceUri = [sizedUri, fallbackUri].find((candidate) => candidate && !failedUris.includes(candidate));

  function clearFailure(): void {
    if (failures.length > 0) setFailures(failures.filter((failure) => failure.uri !== sourceUri));
  }

  return (
    <View aria-hidden style={[styles.avatar, styles[variant], isCircle && { width: size, height: size }]}>
      <LinearGradient
        colors={selectPortraitGradient(name)}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={styles.fill}
      />
      {sourceUri ? (
        <Image
          key={sourceUri}
          source={{ uri: sourceUri }}
          placeholder={sourceUri === fallbackUri ? undefined : fallbackUri}
          placeholderContentFit="cover"
          recyclingKey={uri}
          contentFit="cover"
          accessibilityLabel=""
          onLoad={clearFailure}
          onError={() => setFailures([...failures, { uri: sourceUri, wasOffline: isOffline }])}
          style={styles.fill}
        />
      ) : (
        <Text
          variant={isCircle ? 'label' : 'display'}
          color="onInverse"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {getInitial(name)}
        </Text>
      )}
    </View>
  );
}

function getUriForWidth(uri: string, widthInPoints: number): string {
  return getSizedAvatarUrl(uri, PixelRatio.getPixelSizeForLayoutSize(widthInPoints));
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  circle: { borderRadius: RADII.full },
  tile: { width: '100%', aspectRatio: 0.92, borderRadius: RADII.card },
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
});
