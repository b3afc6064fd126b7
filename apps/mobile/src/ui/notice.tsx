import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { InlineIcon } from './icon';
import { Row } from './row';
import { useIsLargeText } from './screen-size';
import { Stack } from './stack';
import { Text } from './text';
import { useTheme } from './theme';
import { RADII, TONE_COLORS, type Tone } from './tokens';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Compact buttons, drawn below the message. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'warning', icon, children }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONE_COLORS[tone];
  const isAlert = tone === 'warning' || tone === 'danger';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('\n') : undefined);
  return (
    <Stack gap={12} style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Row accessible role={isAlert ? 'alert' : undefined} gap={12}>
        {!isLargeText && <InlineIcon icon={icon ?? (isAlert ? CircleAlert : Info)} color={foreground} />}
        <Stack flex={1} gap={2}>
          {title ? (
            <Text variant="control" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: 12, borderRadius: RADII.field },
});
