import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline } from '../../api/connection';
import { IsHeaderOpaqueContext } from '../../ui/is-header-opaque-context';
import { ListCardSkeleton } from '../../ui/list-card-skeleton';
import { MediaGradient } from '../../ui/media-gradient';
import { Skeleton } from '../../ui/skeleton';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SCREEN_MARGIN } from '../../ui/tokens';

export const PORTRAIT_ASPECT_RATIO = 1.32;
const STATUS_BAR_FADE_HEIGHT = 36;

interface ProfileLayoutProps extends PropsWithChildren {
  portrait: ReactNode;
  /** The status bar's text over the portrait. Light text gets a gradient behind it. Defaults to the theme's. */
  statusBarStyle?: 'light' | 'dark';
}

/** A full-width portrait under a rounded panel. */
export function ProfileLayout({ portrait, statusBarStyle, children }: ProfileLayoutProps): ReactNode {
  const styles = useStyles();
  // Under an opaque header, only fragments of the portrait would show.
  const isPortraitHidden = useContext(IsHeaderOpaqueContext);
  const isOffline = useIsOffline();
  const topInset = useSafeAreaInsets().top;
  const isFocused = useIsFocused();
  const isPortraitAtTop = !isOffline && !isPortraitHidden;
  return (
    <View>
      {isPortraitAtTop && isFocused && statusBarStyle && <StatusBar style={statusBarStyle} />}
      <View style={[styles.portraitViewport, isPortraitHidden && styles.hidden]}>
        <View style={styles.portrait}>{portrait}</View>
        {isPortraitAtTop && statusBarStyle === 'light' && (
          <View style={styles.statusBarShade}>
            <MediaGradient edge="top" height={topInset + STATUS_BAR_FADE_HEIGHT} />
          </View>
        )}
      </View>
      <View style={styles.panel}>{children}</View>
    </View>
  );
}

export function ProfileSkeleton(): ReactNode {
  return (
    <ProfileLayout portrait={<Skeleton aspectRatio={1} radius={0} />}>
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
  portraitViewport: { width: '100%', aspectRatio: PORTRAIT_ASPECT_RATIO },
  statusBarShade: { height: '100%', opacity: 0.55 },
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
