import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button';
import { useFontScale } from './font-scale';
import { useIsLargeText, useIsNarrowScreen } from './screen-size';
import { Stack } from './stack';
import { StateIcon } from './state-icon';
import { Text } from './text';
import type { Tone } from './tokens';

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
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const messageWidth = MESSAGE_WIDTH * useFontScale();
  return (
    <Stack gap={20} align="center" justify="center" style={[styles.container, !isNarrowScreen && styles.raised]}>
      <StateIcon icon={icon} tone={tone} />
      <Stack gap={12} style={styles.description}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center" style={[styles.message, { width: messageWidth }]}>
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} style={isLargeText && styles.wideAction} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingTop: 16, paddingBottom: 16 },
  raised: { paddingBottom: 56 },
  description: { width: '100%', maxWidth: 330 },
  message: { alignSelf: 'center' },
  wideAction: { alignSelf: 'stretch' },
});
