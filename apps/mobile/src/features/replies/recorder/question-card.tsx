import type { PaidRequest } from '@reach/contracts/requests';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useFontScale } from '../../../ui/font-scale';
import { MessageText } from '../../../ui/message-text';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { RADII, TEXT_STYLES } from '../../../ui/tokens';

/** A longer message scrolls, so that the Creator's face stays visible. */
const MAX_HEIGHT_FRACTION = 0.19;

/** The Seeker's message, near the front camera so that the Creator can read it while looking at the lens. */
export function QuestionCard({ request }: { request: PaidRequest }): ReactNode {
  const styles = useStyles();
  const lineHeight = TEXT_STYLES.bodyLarge.lineHeight * useFontScale();
  const lineCount = Math.floor((useSafeAreaFrame().height * MAX_HEIGHT_FRACTION) / lineHeight);
  // The clipped half line shows that the message scrolls.
  const maxHeight = (lineCount + 0.5) * lineHeight;

  return (
    <Stack gap={4} style={styles.card}>
      <Text variant="caption" numberOfLines={2} style={styles.author}>{`${request.seeker.displayName} asked`}</Text>
      <ScrollView indicatorStyle="white" persistentScrollbar style={{ maxHeight }}>
        <MessageText text={request.body ?? ''} variant="bodyLarge" />
      </ScrollView>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 16, borderRadius: RADII.card, backgroundColor: colors.mediaScrim },
  author: { opacity: 0.85 },
}));
