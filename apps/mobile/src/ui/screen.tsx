import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef, useState, type ReactNode, type RefObject } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsHeaderOpaqueContext } from './is-header-opaque-context';
import { OfflineBar } from './offline-bar';
import { OfflineContext } from './offline-context';
import { useIsLargeText } from './screen-size';
import { TabScrollReset } from './tab-scroll-reset';
import { createThemedStyles } from './theme';
import { SCREEN_MARGIN } from './tokens';
import { useBottomInset } from './use-bottom-inset';
import { useRefreshControl } from './use-refresh-control';

const FOOTER_PADDING = 14;
const OFFLINE_BAR_MARGIN = 8;
/** The space kept below the caret for the field's frame and its error. */
const CARET_MARGIN = 56;
/** A taller footer, as with an error on a small phone, would leave no space for the focused field above the keyboard. */
const MAX_STICKY_FOOTER_FRACTION = 0.3;
/** The scroll offset after which an edge-to-edge header is opaque, so that text stays clear of the status bar. */
const OPAQUE_HEADER_OFFSET = 150;

interface ScreenProps {
  /** A `LargeHeader` or a `CompactHeader`. It does not scroll. */
  header?: ReactNode;
  /** Replaces `header`, on an opaque background, once edge-to-edge content has scrolled under it. */
  opaqueHeader?: ReactNode;
  /**
   * Stays above the home indicator and, while it leaves space for the content, above the keyboard.
   * With large text it follows the content of the `scroll` layout instead.
   */
  footer?: ReactNode;
  /** Keeps a short footer with an urgent action in view, also with large text. */
  isFooterAlwaysPinned?: boolean;
  /** `scroll` adds margins, gaps and keyboard avoidance. `fixed` adds none, for a `PagedList` or media. */
  layout?: 'scroll' | 'fixed';
  /** Draws the content without margins, under the status bar and the header. */
  isEdgeToEdge?: boolean;
  /** Omits the age of the cached data from the offline bar, on a screen that shows none. */
  isDataAgeHidden?: boolean;
  /** Receives the vertical offset of edge-to-edge content. */
  onScroll?: (offset: number) => void;
  /** Enables pull-to-refresh in the `scroll` layout. */
  onRefresh?: () => Promise<unknown>;
  /** Receives the scroll view of the `scroll` layout. */
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
  children: ReactNode;
}

export function Screen({
  header,
  opaqueHeader = header,
  footer,
  isFooterAlwaysPinned,
  layout = 'scroll',
  isEdgeToEdge,
  isDataAgeHidden,
  onScroll,
  onRefresh,
  scrollRef: callerScrollRef,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const ownScrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollRef = callerScrollRef ?? ownScrollRef;
  const topInset = useSafeAreaInsets().top;
  const screenHeight = useSafeAreaFrame().height;
  const bottomInset = useBottomInset();
  const tabBarLayout = useContext(TabBarLayoutContext);
  const { isOffline, updatedAtMs } = useContext(OfflineContext);
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const footerInset = Math.max(0, bottomInset - FOOTER_PADDING);
  const hasInlineFooter = useIsLargeText() && layout === 'scroll' && !isFooterAlwaysPinned && Boolean(footer);
  const hasPinnedFooter = Boolean(footer) && !hasInlineFooter;
  const hasStickyFooter = hasPinnedFooter && footerHeight <= screenHeight * MAX_STICKY_FOOTER_FRACTION;

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = event.nativeEvent.contentOffset.y;
    setIsHeaderOpaque(offset > OPAQUE_HEADER_OFFSET);
    onScroll?.(offset);
  }

  return (
    <View style={styles.screen}>
      {isOffline && <OfflineBar updatedAtMs={isDataAgeHidden ? undefined : updatedAtMs} />}
      <View style={styles.body}>
        <View
          style={[
            { paddingTop: isOffline ? OFFLINE_BAR_MARGIN : topInset },
            isEdgeToEdge && styles.floatingHeader,
            isHeaderOpaque && styles.opaqueHeader,
          ]}
        >
          {isHeaderOpaque ? opaqueHeader : header}
        </View>
        {layout === 'scroll' ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={(hasStickyFooter ? footerHeight : 0) + CARET_MARGIN}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onScroll={isEdgeToEdge ? handleScroll : undefined}
            style={styles.body}
            contentContainerStyle={[
              styles.content,
              !isEdgeToEdge && styles.paddedContent,
              { paddingBottom: (hasPinnedFooter ? 0 : bottomInset) + 16 },
            ]}
          >
            <TabScrollReset scrollRef={scrollRef} />
            <IsHeaderOpaqueContext value={isHeaderOpaque}>{children}</IsHeaderOpaqueContext>
            {hasInlineFooter && (
              <View style={[styles.inlineFooter, isEdgeToEdge && styles.paddedFooter]}>{footer}</View>
            )}
          </KeyboardAwareScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
      </View>
      {hasPinnedFooter && (
        <KeyboardStickyView
          enabled={hasStickyFooter}
          offset={{ opened: footerInset + (tabBarLayout?.height ?? 0) }}
          style={[styles.footer, { paddingBottom: footerInset }]}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footerContent, styles.paddedFooter]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  floatingHeader: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  opaqueHeader: { backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1 },
  paddedContent: { gap: 14, paddingTop: 2, paddingHorizontal: SCREEN_MARGIN },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
  footerContent: { gap: 10, paddingVertical: FOOTER_PADDING },
  inlineFooter: { gap: 10, marginTop: 'auto', paddingTop: FOOTER_PADDING },
  paddedFooter: { paddingHorizontal: SCREEN_MARGIN },
}));
