import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './icon-button';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { MIN_TOUCH_SIZE, REDUCED_MAX_FONT_SCALE, SCREEN_MARGIN } from './tokens';

const LEADING_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

/** Large enough that the leading slot gives up its spare width before the title is truncated. */
const LEADING_SLOT_SHRINK = 10_000;

interface CompactHeaderProps {
  title?: string;
  leading?: 'back' | 'close' | 'none';
  /** Defaults to the navigator's `goBack`. */
  onLeadingPress?: () => void;
  trailing?: ReactNode;
  isOverMedia?: boolean;
  /** Content pinned below the title, such as `StepProgress`. */
  children?: ReactNode;
}

export function CompactHeader({
  title,
  leading = 'back',
  onLeadingPress,
  trailing,
  isOverMedia,
  children,
}: CompactHeaderProps): ReactNode {
  const navigation = useContext(NavigationContext);
  // Both slots have the same width, which centers the title.
  const [trailingWidth, setTrailingWidth] = useState(MIN_TOUCH_SIZE);
  return (
    <Stack gap={12} style={styles.header}>
      <Row justify="space-between" style={styles.titleRow}>
        <Row style={[styles.slot, { width: trailingWidth, flexShrink: LEADING_SLOT_SHRINK }]}>
          {leading !== 'none' && (
            <IconButton
              {...LEADING_BUTTONS[leading]}
              variant={isOverMedia ? 'media' : 'surface'}
              onPress={onLeadingPress ?? (() => navigation?.goBack())}
            />
          )}
        </Row>
        {title ? (
          <Text
            role="heading"
            variant="label"
            color={isOverMedia ? 'onMedia' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        <Row
          justify="flex-end"
          onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
          style={styles.slot}
        >
          {trailing}
        </Row>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12, pointerEvents: 'box-none' },
  titleRow: { pointerEvents: 'box-none' },
  slot: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
