import { APP_NAME } from '@reach/contracts/brand';
import { CATEGORY_LABELS, type CreatorSummary } from '@reach/contracts/creators';
import { formatReplyTime } from '@reach/contracts/discovery';
import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { preventWrapping } from '../../format/wrapping';
import { Badge } from '../../ui/badge';
import { MessageText } from '../../ui/message-text';
import { Row } from '../../ui/row';
import { useIsLargeText, useIsNarrowScreen } from '../../ui/screen-size';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { VerifiedBadge } from '../../ui/verified-badge';

const MAX_TITLE_LENGTH = 24;
/** The longest handle that shares a line with the category on a small phone. */
const MAX_INLINE_HANDLE_LENGTH = 15;

export function ProfileIntroduction({ creator }: { creator: CreatorSummary }): ReactNode {
  const { typicalReplyMinutes, responseRatePercent } = creator;
  const longNameVariant = useIsNarrowScreen() ? 'heading' : 'headline';
  const separator = useIsLargeText() || creator.handle.length > MAX_INLINE_HANDLE_LENGTH ? '\n' : ' · ';
  const isNew = typicalReplyMinutes === null && responseRatePercent === null;
  return (
    <>
      <Stack gap={2}>
        <Row>
          <Text role="heading" variant={creator.displayName.length > MAX_TITLE_LENGTH ? longNameVariant : 'title'}>
            {creator.displayName}
          </Text>
          {creator.isVerified && <VerifiedBadge size={24} />}
        </Row>
        <Text color="textSecondary">{`@${creator.handle}${separator}${preventWrapping(CATEGORY_LABELS[creator.category].singular)}`}</Text>
      </Stack>
      {creator.bio !== '' && <MessageText text={creator.bio} />}
      <Row isWrapping>
        {typicalReplyMinutes !== null && (
          <Badge label={`Usually replies in ${formatReplyTime(typicalReplyMinutes)}`} tone="success" icon={Zap} />
        )}
        {responseRatePercent !== null && <Badge label={`${responseRatePercent}% response`} icon={Check} />}
        {isNew && <Badge label={`New to ${APP_NAME}`} tone="accent" icon={Sparkles} />}
      </Row>
    </>
  );
}
