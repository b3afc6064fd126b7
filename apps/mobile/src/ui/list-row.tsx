import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { IconCircle } from './icon-circle';
import { Row } from './row';
import { useIsLargeText } from './screen-size';
import { Stack } from './stack';
import { Text } from './text';
import type { ColorName, Tone } from './tokens';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** Defaults to true when `icon`, `leading` or `subtitle` is set. */
  hasBoldTitle?: boolean;
  subtitle?: string;
  /** Drawn in an `IconCircle`. Use `leading` for an avatar or a bare icon. Large text omits both. */
  icon?: LucideIcon;
  iconTone?: Tone;
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  /** A `Switch`, `Badge` or `Button`. Omit `onPress` when it is a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true when `onPress` is set. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconTone,
  leading,
  hasBoldTitle = Boolean(icon || leading || subtitle),
  value,
  valueColor,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDisabled,
  'aria-label': accessibleName,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && (icon ? <IconCircle icon={icon} tone={iconTone} /> : leading)}
      <Row flex={1} gap={12} isWrapping={isLargeText} style={styles.columns}>
        <Stack flex={1} style={isLargeText && styles.wideDescription}>
          <Text
            aria-label={onPress ? undefined : accessibleName}
            variant={hasBoldTitle ? 'label' : 'body'}
            color={titleColor}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {value ? (
          <Text variant="bodyStrong" color={valueColor} style={isLargeText ? styles.valueLine : styles.valueColumn}>
            {value}
          </Text>
        ) : null}
        {trailing}
      </Row>
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={accessibleName} isDisabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 12 },
  columns: { rowGap: 4 },
  // A value, or a control that needs more than the remaining width, moves to the next line.
  wideDescription: { minWidth: '70%' },
  valueLine: { minWidth: '40%' },
  valueColumn: { maxWidth: '55%', textAlign: 'right' },
});
