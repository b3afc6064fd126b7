import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { HeaderOpacityContext } from '../../ui/header-opacity-context';
import { ListCardSkeleton } from '../../ui/list-card-skeleton';
import { Skeleton } from '../../ui/skeleton';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { RADII, SCREEN_MARGIN } from '../../ui/tokens';

/** A full-width portrait under a rounded panel. */
export function ProfileLayout({ portrait, children }: PropsWithChildren<{ portrait: ReactNode }>): ReactNode {
  const styles = useStyles();
  const { background } = useTheme().colors;
  // Under an opaque header, only fragments of the portrait would show.
  const isPortraitHidden = useContext(HeaderOpacityContext);
  return (
    <View>
      <View style={[styles.portraitViewport, isPortraitHidden && styles.hidden]}>
        <View style={styles.portrait}>{portrait}</View>
        <LinearGradient colors={[`${background}4D`, `${background}00`]} style={styles.statusBarScrim} />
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
  portraitViewport: { width: '100%', aspectRatio: 1.32 },
  hidden: { opacity: 0 },
  portrait: { position: 'absolute', width: '100%', aspectRatio: 1 },
  statusBarScrim: { height: 90 },
  panel: {
    gap: 14,
    paddingTop: 20,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
}));
