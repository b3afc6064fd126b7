import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '../../ui/stack';
import { StateIcon } from '../../ui/state-icon';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/tokens';

interface StatusMessageProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A centered icon, title and sentence, compact enough to sit in a card or above one. */
export function StatusMessage({ icon, tone, title, message, children }: StatusMessageProps): ReactNode {
  return (
    <Stack gap={12} align="center" justify="center" style={styles.container}>
      <StateIcon icon={icon} tone={tone} />
      <Stack gap={6}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: 8 },
});
