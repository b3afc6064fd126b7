import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { useFontScale } from './font-scale';
import { IconCircle } from './icon-circle';
import { useIsLargeText, useIsNarrowScreen } from './screen-size';
import { Stack } from './stack';
import { Text } from './text';
import { useTheme } from './theme';
import { RADII, TONE_COLORS, type Tone } from './tokens';

const MESSAGE_WIDTH = 272;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; isLoading?: boolean; isDisabled?: boolean };
  /** For a state in a card, or above other content. */
  isCompact?: boolean;
  /** Secondary controls, drawn below the action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  isCompact,
  children,
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const messageWidth = MESSAGE_WIDTH * useFontScale();
  return (
    <Stack
      gap={20}
      align="center"
      justify="center"
      style={[styles.container, !isNarrowScreen && !isCompact && styles.raised]}
    >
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
        {message ? (
          <Text color="textSecondary" align="center" style={[styles.message, { width: messageWidth }]}>
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} style={isLargeText && styles.wideAction} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingTop: 16, paddingBottom: 16 },
  raised: { paddingBottom: 56 },
  illustration: { padding: 16 },
  outerCircle: { borderRadius: RADII.full, opacity: 0.4 },
  description: { width: '100%', maxWidth: 330 },
  message: { alignSelf: 'center' },
  wideAction: { alignSelf: 'stretch' },
});
