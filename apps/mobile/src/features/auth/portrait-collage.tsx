import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The portraits are DiceBear's Notionists style, by Zoish (CC0).
import collageAsset from '../../../assets/images/portrait-collage.webp';
import { useTheme } from '../../ui/theme';

/** Fills the free height of its parent, and fades out under the status bar and above the content below. */
export function PortraitCollage(): ReactNode {
  const { background } = useTheme().colors;
  const topInset = useSafeAreaInsets().top;
  return (
    <View aria-hidden style={styles.collage}>
      <Image source={collageAsset} contentPosition={{ top: '30%', left: '50%' }} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={[`${background}D9`, `${background}00`]} style={{ height: topInset * 1.8 }} />
      <LinearGradient colors={[`${background}00`, background]} locations={[0, 0.95]} style={styles.bottomFade} />
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { flexGrow: 1, minHeight: 120 },
  bottomFade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: '36%' },
});
