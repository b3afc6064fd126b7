import type { PaidRequest } from '@reach/contracts/requests';
import Captions from 'lucide-react-native/icons/captions';
import CaptionsOff from 'lucide-react-native/icons/captions-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../../../navigation/routes';
import { IconButton } from '../../../ui/icon-button';
import { MediaGradient } from '../../../ui/media-gradient';
import { Row } from '../../../ui/row';
import { Screen } from '../../../ui/screen';
import { Stack } from '../../../ui/stack';
import { useTheme } from '../../../ui/theme';
import { RADII, SCREEN_MARGIN } from '../../../ui/tokens';
import { useBottomInset } from '../../../ui/use-bottom-inset';
import { QuestionCard } from './question-card';

const FADE_HEIGHT = 90;

interface RecorderLayoutProps {
  request: PaidRequest;
  /** Fills the screen. */
  media: ReactNode;
  /** The content of the label between the header's buttons. */
  status: ReactNode;
  isQuestionInitiallyVisible: boolean;
  /** The controls at the bottom. */
  children: ReactNode;
}

export function RecorderLayout({
  request,
  media,
  status,
  isQuestionInitiallyVisible,
  children,
}: RecorderLayoutProps): ReactNode {
  const navigation = useStackNavigation();
  const { colors } = useTheme();
  const bottomInset = useBottomInset();

  const [isQuestionVisible, setIsQuestionVisible] = useState(isQuestionInitiallyVisible);

  const header = (
    <Stack gap={14} style={styles.header}>
      <Row justify="space-between">
        <IconButton icon={X} label="Close" variant="media" onPress={navigation.goBack} />
        <Row style={[styles.status, { backgroundColor: colors.mediaScrim }]}>{status}</Row>
        <IconButton
          icon={isQuestionVisible ? Captions : CaptionsOff}
          label={isQuestionVisible ? 'Hide the question' : 'Show the question'}
          variant="media"
          onPress={() => setIsQuestionVisible(!isQuestionVisible)}
        />
      </Row>
      {isQuestionVisible && <QuestionCard request={request} />}
    </Stack>
  );

  return (
    <Screen layout="fixed" isEdgeToEdge header={header}>
      {media}
      <MediaGradient edge="top" height={150} />
      <View style={styles.footer}>
        <View style={styles.fade}>
          <MediaGradient edge="bottom" height={FADE_HEIGHT} />
        </View>
        <Stack
          gap={10}
          style={[styles.controls, { paddingBottom: bottomInset + 14, backgroundColor: colors.mediaScrim }]}
        >
          {children}
        </Stack>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 4, paddingHorizontal: SCREEN_MARGIN },
  status: { flexShrink: 1, paddingHorizontal: 16, paddingVertical: 7, borderRadius: RADII.full },
  footer: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  fade: { height: FADE_HEIGHT, pointerEvents: 'none' },
  controls: { paddingHorizontal: SCREEN_MARGIN },
});
