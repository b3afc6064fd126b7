import type { PaidRequest } from '@reach/contracts/requests';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { shortenName } from '../../../format/names';
import { MediaGradient } from '../../../ui/media-gradient';
import { MessageText } from '../../../ui/message-text';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { RADII } from '../../../ui/tokens';

/** A longer message scrolls, so that the Creator's face stays visible. */
const MAX_HEIGHT_FRACTION = 0.28;
const FADE_HEIGHT = 28;

/** The Seeker's message, near the front camera so that the Creator can read it while looking at the lens. */
export function QuestionCard({ request }: { request: PaidRequest }): ReactNode {
  const styles = useStyles();
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const maxHeight = useSafeAreaFrame().height * MAX_HEIGHT_FRACTION;
  return (
    <View style={styles.card}>
      <ScrollView
        indicatorStyle="white"
        persistentScrollbar
        scrollEventThrottle={50}
        onScroll={(event) => setScrollOffset(event.nativeEvent.contentOffset.y)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={{ maxHeight }}
        contentContainerStyle={styles.content}
      >
        <Text variant="caption" style={styles.author}>{`${shortenName(request.seeker.displayName)} asked`}</Text>
        <MessageText text={request.body ?? ''} variant="bodyLarge" />
      </ScrollView>
      {scrollOffset > 0 && <MediaGradient edge="top" height={FADE_HEIGHT} />}
      {contentHeight - scrollOffset > maxHeight + 1 && <MediaGradient edge="bottom" height={FADE_HEIGHT} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.mediaScrim },
  content: { gap: 4, padding: 16 },
  author: { opacity: 0.85 },
}));
