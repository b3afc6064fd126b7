import { formatDisplayUrl } from '@reach/contracts/promotion';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { formatWrappingUrl } from '../../format/wrapping';
import { copyText } from '../../ui/copy-text';
import { Icon } from '../../ui/icon';
import { useIsLargeText } from '../../ui/screen-size';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** A Creator's profile link, which a tap copies. */
export function ProfileLinkRow({ profileUrl }: { profileUrl: string }): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={`Copy link, ${formatDisplayUrl(profileUrl)}`}
      onPress={() => void copyText(profileUrl, 'Link copied')}
      style={styles.link}
    >
      <Stack flex={1}>
        <Text variant={isLargeText ? 'captionStrong' : 'bodyStrong'}>{formatWrappingUrl(profileUrl)}</Text>
      </Stack>
      <Icon icon={Copy} size={20} color="accentText" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 13,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceRaised,
  },
}));
