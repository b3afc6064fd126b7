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

interface RecorderLayoutProps {
  request: PaidRequest;
  media: ReactNode;
  /** Places the controls below `media`, instead of over it. */
  hasSeparateControls?: boolean;
  /** The content of the label between the header's buttons. */
  status: ReactNode;
  isQuestionInitiallyVisible: boolean;
  /** The controls at the bottom. */
  children: ReactNode;
}

export function RecorderLayout({
  request,
  media,
  hasSeparateControls,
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
    <Screen layout="fixed" isEdgeToEdge isDataAgeHidden header={header}>
      <View style={hasSeparateControls ? styles.mediaPanel : StyleSheet.absoluteFill}>
        {media}
        <MediaGradient edge="top" height={150} />
        {!hasSeparateControls && <MediaGradient edge="bottom" height={bottomInset + 200} />}
      </View>
      <Stack gap={10} style={[styles.controls, { paddingBottom: bottomInset + 14 }]}>
        {children}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 4, paddingHorizontal: SCREEN_MARGIN },
  status: { flexShrink: 1, paddingHorizontal: 16, paddingVertical: 7, borderRadius: RADII.full },
  mediaPanel: {
    flex: 1,
    overflow: 'hidden',
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  controls: { marginTop: 'auto', paddingTop: 6, paddingHorizontal: SCREEN_MARGIN },
});
