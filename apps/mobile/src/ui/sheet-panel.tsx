import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Row } from './row';
import { useIsLargeText } from './screen-size';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { OVERLAY_TRANSITION_MS, RADII, SCREEN_MARGIN } from './tokens';
import { useAnnouncement } from './use-announcement';
import { useDrag, type Drag } from './use-drag';

/** Dragging the header down this far closes the sheet. */
const CLOSE_DISTANCE = 72;

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling content and above the keyboard. With large text it follows the content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetPanel({ title, onClose, footer, children }: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const hasPinnedFooter = Boolean(footer) && !isLargeText;
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  useAnnouncement(title);

  function endDrag({ translationY }: Drag): void {
    const shouldClose = translationY >= CLOSE_DISTANCE;
    if (shouldClose) onClose();
    dragOffset.set(withDelay(shouldClose ? OVERLAY_TRANSITION_MS : 0, withTiming(0)));
  }

  const dragProps = useDrag({
    onMove: ({ translationY }) => dragOffset.set(Math.max(0, translationY)),
    onRelease: endDrag,
    onCancel: () => dragOffset.set(withTiming(0)),
  });

  return (
    <Animated.View role="dialog" aria-label={title} style={[styles.panel, dragStyle]}>
      <View {...dragProps} style={styles.header}>
        <View style={styles.dragHandle} />
        <Row gap={12} align="flex-start" justify="space-between">
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </Row>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: (hasPinnedFooter ? 0 : insets.bottom) + 16 }]}
      >
        {children}
        {isLargeText && footer}
      </ScrollView>
      {hasPinnedFooter && <View style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  dragHandle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 7,
    borderRadius: RADII.full,
    backgroundColor: colors.controlOutline,
  },
  title: { flex: 1, alignSelf: 'center' },
  content: { gap: 14, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  footer: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
}));
