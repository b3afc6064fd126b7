import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Row } from './row';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { RADII, SCREEN_MARGIN } from './tokens';
import { useAnnouncement } from './use-announcement';

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetPanel({ title, onClose, footer, children }: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <View role="dialog" aria-label={title} style={[styles.panel, { paddingBottom: insets.bottom }]}>
      <Row gap={12} justify="space-between" style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </Row>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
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
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 16, paddingBottom: 8 },
  title: { flex: 1, minWidth: 0 },
  content: { gap: 14, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 16 },
  footer: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12 },
}));
