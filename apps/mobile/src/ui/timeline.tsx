import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from './font-scale';
import { IconCircle } from './icon-circle';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { TEXT_STYLES, type Tone } from './tokens';

/** Each icon extends this far above and below the first line of its title. */
const TITLE_OFFSET = 3;

export interface TimelineStep {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  tone: Tone;
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactNode {
  const styles = useStyles();
  const iconSize = TEXT_STYLES.label.lineHeight * useFontScale() + 2 * TITLE_OFFSET;
  return (
    <View role="list">
      {steps.map((step, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <Row key={step.title} accessible role="listitem" gap={12} align="stretch">
            <Stack align="center">
              <IconCircle icon={step.icon} tone={step.tone} size={iconSize} />
              {hasNextStep && <View style={styles.connector} />}
            </Stack>
            <Stack flex={1} style={[styles.description, hasNextStep && styles.spacedDescription]}>
              <Text variant="label">{step.title}</Text>
              {step.subtitle ? (
                <Text variant="caption" color="textSecondary">
                  {step.subtitle}
                </Text>
              ) : null}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  connector: { flex: 1, width: 2, marginVertical: 4, borderRadius: 1, backgroundColor: colors.border },
  description: { paddingTop: TITLE_OFFSET },
  spacedDescription: { paddingBottom: 16 },
}));
