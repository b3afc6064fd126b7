import type { CreatorProfile } from '@reach/contracts/discovery';
import { formatPrice } from '@reach/contracts/money';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';

import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useIsLargeText, useIsNarrowScreen } from '../../ui/screen-size';
import { describeClosedModes, getCallClosedReason, getDmClosedReason } from './closed-mode-reasons';

interface ProfileActionsProps {
  creator: CreatorProfile;
  /** Undefined until it is loaded. */
  nextSlots: string[] | undefined;
}

/** A fee from $1,000 does not fit beside its label. In minor units. */
const MIN_TWO_LINE_FEE = 100_000;

export function ProfileActions({ creator, nextSlots }: ProfileActionsProps): ReactNode {
  const navigation = useStackNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const { handle } = creator;
  const isSharingLine = !useIsLargeText();
  const hasTwoLineLabels = isSharingLine && Math.max(creator.dmFee, creator.callFee) >= MIN_TWO_LINE_FEE;
  const separator = hasTwoLineLabels ? '\n' : ' · ';
  const isDmOpen = getDmClosedReason(creator) === undefined;
  const isCallOpen = getCallClosedReason(creator, nextSlots) === undefined;
  const closedReason = describeClosedModes(creator, nextSlots);

  return (
    <>
      {closedReason !== undefined && (
        <Text variant="caption" color="textSecondary" align="center">
          {closedReason}
        </Text>
      )}
      <ButtonRow>
        <Button
          label={isCallOpen ? `Book call${separator}${formatPrice(creator.callFee)}` : 'Book call'}
          variant={isCallOpen && !isDmOpen ? 'primary' : 'secondary'}
          flex={1}
          isCompact={isNarrowScreen}
          isDisabled={!isCallOpen}
          onPress={() => navigation.navigate('BookCall', { handle })}
        />
        <Button
          label={isDmOpen ? `Send DM${separator}${formatPrice(creator.dmFee)}` : 'Send DM'}
          variant={isDmOpen ? 'primary' : 'secondary'}
          flex={1}
          isCompact={isNarrowScreen}
          isDisabled={!isDmOpen}
          onPress={() => navigation.navigate('ComposeDm', { handle })}
        />
      </ButtonRow>
    </>
  );
}

export function ProfilePreviewNotice(): ReactNode {
  return (
    <Notice
      tone="accent"
      icon={Eye}
      title="Preview"
      message="This is what Seekers see. Only they can send a DM or book a call."
    />
  );
}
