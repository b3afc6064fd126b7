import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline } from '../../api/connection';
import { IsHeaderOpaqueContext } from '../../ui/is-header-opaque-context';
import { ListCardSkeleton } from '../../ui/list-card-skeleton';
import { Skeleton } from '../../ui/skeleton';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SCREEN_MARGIN } from '../../ui/tokens';

/** Keeps the dark status bar text legible on any photo. */
const STATUS_BAR_SCRIM_COLORS = ['#FFFFFF8C', '#FFFFFF80', '#FFFFFF59', '#FFFFFF00'] as const;

/** A full-width portrait under a rounded panel. */
export function ProfileLayout({
  portrait,
  isSkeleton,
  children,
}: PropsWithChildren<{ portrait: ReactNode; isSkeleton?: boolean }>): ReactNode {
  const styles = useStyles();
  // Under an opaque header, only fragments of the portrait would show.
  const isPortraitHidden = useContext(IsHeaderOpaqueContext);
  const isOffline = useIsOffline();
  const topInset = useSafeAreaInsets().top;
  const isFocused = useIsFocused();
  const hasPhotoAtTop = !isSkeleton && !isOffline && !isPortraitHidden;
  return (
    <View>
      {hasPhotoAtTop && isFocused && <StatusBar style="dark" />}
      <View style={[styles.portraitViewport, isPortraitHidden && styles.hidden]}>
        <View style={styles.portrait}>{portrait}</View>
        {hasPhotoAtTop && <LinearGradient colors={STATUS_BAR_SCRIM_COLORS} style={{ height: topInset + 12 }} />}
      </View>
      <View style={styles.panel}>{children}</View>
    </View>
  );
}

export function ProfileSkeleton(): ReactNode {
  return (
    <ProfileLayout isSkeleton portrait={<Skeleton aspectRatio={1} radius={0} />}>
      <Skeleton width="55%" height={32} />
      <Skeleton width="40%" />
      <Skeleton />
      <Skeleton width="80%" />
      <ListCardSkeleton rowCount={2} />
    </ProfileLayout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The panel covers the bottom of the square photo, so that the face stays below the status bar.
  portraitViewport: { width: '100%', aspectRatio: 1.32 },
  hidden: { opacity: 0 },
  portrait: { position: 'absolute', width: '100%', aspectRatio: 1 },
  panel: {
    gap: 14,
    paddingTop: 20,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
}));
