import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from './tokens';

interface LargeHeaderProps {
  title: string;
  titleVariant?: 'title' | 'headline';
  /** A line above the title. */
  caption?: string;
  trailing?: ReactNode;
  /** Controls pinned below the title, such as a search field or a segmented control. */
  children?: ReactNode;
}

export function LargeHeader({
  title,
  titleVariant = 'title',
  caption,
  trailing,
  children,
}: LargeHeaderProps): ReactNode {
  return (
    <Stack gap={10} style={styles.header}>
      <Row gap={12} justify="space-between" style={styles.titleRow}>
        <Stack style={styles.title}>
          {caption ? (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          ) : null}
          <Text role="heading" variant={titleVariant} numberOfLines={2}>
            {title}
          </Text>
        </Stack>
        {trailing}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 2, paddingBottom: 12 },
  titleRow: { minHeight: MIN_TOUCH_SIZE },
  title: { flexShrink: 1, minWidth: '40%' },
});
