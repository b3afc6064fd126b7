import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from './avatar';
import { Row } from './row';
import { useIsLargeText, useIsNarrowScreen } from './screen-size';
import { Stack } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';
import { VerifiedBadge } from './verified-badge';

interface PersonRowProps {
  person: { displayName: string; avatarUrl?: string | null; isVerified?: boolean };
  /** Replaces the display name, and can take two lines. */
  title?: string;
  subtitle: string;
  /** Truncates `subtitle`, for an excerpt of a message. */
  isExcerpt?: boolean;
  /** A badge, a price or a compact button. With large text it moves below the name. */
  trailing?: ReactNode;
  /** Makes the avatar and the text a button. */
  onPress?: () => void;
}

export function PersonRow({ person, title, subtitle, isExcerpt, trailing, onPress }: PersonRowProps): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const maxLineCount = isLargeText ? 2 : 1;
  const description = (
    <Row gap={12}>
      <Avatar name={person.displayName} uri={person.avatarUrl} size={isNarrowScreen && !isLargeText ? 32 : 44} />
      <Stack flex={1}>
        <Row gap={4}>
          <Text variant="label" numberOfLines={title ? 2 : maxLineCount}>
            {title ?? person.displayName}
          </Text>
          {person.isVerified && <VerifiedBadge />}
        </Row>
        <Text variant="caption" color="textSecondary" numberOfLines={isExcerpt ? maxLineCount : undefined}>
          {subtitle}
        </Text>
      </Stack>
    </Row>
  );

  return (
    <Stack gap={8} style={!isLargeText && styles.columns}>
      <Stack flex={isLargeText ? undefined : 1}>
        {onPress ? (
          <Touchable onPress={onPress} style={styles.button}>
            {description}
          </Touchable>
        ) : (
          description
        )}
      </Stack>
      {trailing}
    </Stack>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center' },
  button: { justifyContent: 'center' },
});
