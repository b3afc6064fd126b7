import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { useFontScale } from './font-scale';
import { IconCircle } from './icon-circle';
import { Stack } from './stack';
import { Text } from './text';
import { useTheme } from './theme';
import { RADII, TONE_COLORS, type Tone } from './tokens';
import { useIsNarrowScreen } from './screen-size';

const MESSAGE_WIDTH = 272;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; isLoading?: boolean; isDisabled?: boolean };
  /** Secondary controls, drawn below the action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'accent', action, children }: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  const isNarrowScreen = useIsNarrowScreen();
  const messageWidth = MESSAGE_WIDTH * useFontScale();
  return (
    <Stack gap={20} align="center" justify="center" style={styles.container}>
      <View style={styles.illustration}>
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.outerCircle,
            { backgroundColor: colors[TONE_COLORS[tone].background] },
          ]}
        />
        <IconCircle icon={icon} tone={tone} size={isNarrowScreen ? 72 : 96} />
      </View>
      <Stack gap={12} style={styles.description}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center" style={[styles.message, { width: messageWidth }]}>
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingTop: 16, paddingBottom: 56 },
  illustration: { padding: 16 },
  outerCircle: { borderRadius: RADII.full, opacity: 0.4 },
  description: { width: '100%', maxWidth: 330 },
  message: { alignSelf: 'center' },
});
