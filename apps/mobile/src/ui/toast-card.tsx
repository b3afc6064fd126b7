import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { IconCircle } from './icon-circle';
import { Row } from './row';
import { Text } from './text';
import { createThemedStyles } from './theme';
import type { ToastType } from './toast';
import { RADII, SCREEN_MARGIN } from './tokens';

const TOAST_ICONS = {
  success: { icon: Check, tone: 'success' },
  error: { icon: CircleAlert, tone: 'danger' },
  info: { icon: Info, tone: 'accent' },
} as const;

interface ToastCardProps {
  type: ToastType;
  message: string | undefined;
  isVisible: boolean;
}

export function ToastCard({ type, message, isVisible }: ToastCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Row accessible role="alert" aria-hidden={!isVisible} gap={10} style={styles.card}>
      <IconCircle {...TOAST_ICONS[type]} size={28} />
      <Text variant="control" color="background">
        {message}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    marginHorizontal: SCREEN_MARGIN,
    padding: 10,
    paddingRight: 18,
    borderWidth: 1,
    borderRadius: RADII.sheet,
    borderColor: colors.controlOutline,
    backgroundColor: colors.text,
    boxShadow: '0 8px 24px rgba(5, 4, 8, 0.2)',
  },
}));
