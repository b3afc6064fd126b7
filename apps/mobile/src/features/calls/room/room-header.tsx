import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { REDUCED_MAX_FONT_SCALE } from '../../../ui/tokens';
import { CallTimer } from './call-timer';

interface RoomHeaderProps {
  peerName: string;
  endsAt: string | null;
  isCaptureBlocked: boolean;
}

export function RoomHeader({ peerName, endsAt, isCaptureBlocked }: RoomHeaderProps): ReactNode {
  return (
    <Row>
      <Stack flex={1}>
        <Text
          role="heading"
          variant="heading"
          color="onMedia"
          numberOfLines={1}
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        >
          {peerName}
        </Text>
        <Row gap={5}>
          <Icon icon={isCaptureBlocked ? Lock : TriangleAlert} size={13} color="onMedia" />
          <Text variant="caption" color="onMedia" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
            {isCaptureBlocked ? 'Private call' : "Don't record"}
          </Text>
        </Row>
      </Stack>
      <CallTimer endsAt={endsAt} />
    </Row>
  );
}
