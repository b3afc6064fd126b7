import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from './icon-circle';
import { useIsNarrowScreen } from './screen-size';
import { useTheme } from './theme';
import { RADII, TONE_COLORS, type Tone } from './tokens';

/** The large icon, in two concentric circles, above the title of a state. */
export function StateIcon({ icon, tone }: { icon: LucideIcon; tone: Tone }): ReactNode {
  const backgroundColor = useTheme().colors[TONE_COLORS[tone].background];
  return (
    <View style={styles.container}>
      <View style={[StyleSheet.absoluteFill, styles.outerCircle, { backgroundColor }]} />
      <IconCircle icon={icon} tone={tone} size={useIsNarrowScreen() ? 72 : 96} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: 16 },
  outerCircle: { borderRadius: RADII.full, opacity: 0.4 },
});
