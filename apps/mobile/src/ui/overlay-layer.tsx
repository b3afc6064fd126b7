import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Overlay } from './overlay-context';
import { createThemedStyles } from './theme';
import { OVERLAY_TRANSITION_MS } from './tokens';
import { useAndroidBack } from './use-android-back';

interface OverlayLayerProps extends Overlay {
  isOpen: boolean;
  /** True for the topmost open overlay, which alone receives input. */
  isActive: boolean;
  onExited: (id: string) => void;
}

/** The backdrop, transition, keyboard avoidance and Android back handling of one overlay. */
export function OverlayLayer({ id, content, onClose, isOpen, isActive, onExited }: OverlayLayerProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.get()) * height }] }));

  useEffect(() => {
    progress.set(
      withTiming(isOpen ? 1 : 0, {
        duration: OVERLAY_TRANSITION_MS,
        easing: isOpen ? Easing.out(Easing.cubic) : Easing.quad,
      }),
    );
    if (isOpen) return undefined;
    const timeout = setTimeout(() => onExited(id), OVERLAY_TRANSITION_MS);
    return () => clearTimeout(timeout);
  }, [id, isOpen, onExited, progress]);

  useAndroidBack(isActive, onClose);

  return (
    <View
      aria-hidden={!isActive}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.layer, !isActive && styles.inactive]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
        <Pressable tabIndex={-1} onPress={() => onClose()} style={styles.backdrop} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + 12 }]}
      >
        <Animated.View style={[styles.content, slideStyle]}>{content}</Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { overflow: 'hidden' },
  inactive: { pointerEvents: 'none' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end' },
  content: { flexShrink: 1 },
}));
