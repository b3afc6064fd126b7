import type { OwnCreatorProfile } from '@reach/contracts/creators';
import { formatPrice } from '@reach/contracts/money';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';

import { useOwnProfileQuery } from '../../api/own-profile-query';
import { Button } from '../../ui/button';
import { FormHeading } from '../../ui/form-heading';
import { InfoLine } from '../../ui/info-line';
import { ListCard } from '../../ui/list-card';
import { ListCardSkeleton } from '../../ui/list-card-skeleton';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useIsSmallScreen } from '../../ui/screen-size';
import { SectionHeading } from '../../ui/section-heading';
import { Stack } from '../../ui/stack';
import { ChoosePhotoButton } from './choose-photo-button';
import { OnboardingHeader } from './onboarding-header';
import { UploadingAvatar } from './uploading-avatar';
import { useReplaceAvatar } from './use-replace-avatar';

function StartingFees({ profile }: { profile: OwnCreatorProfile }): ReactNode {
  const { dmEnabled, callEnabled } = profile;
  return (
    <>
      <SectionHeading title="Your starting fees" />
      <ListCard>
        <ListRow
          icon={dmEnabled ? MessageCircle : MessageCircleOff}
          iconTone={dmEnabled ? 'accent' : 'neutral'}
          title="Direct messages"
          subtitle={dmEnabled ? 'Open to new requests' : 'Off'}
          value={formatPrice(profile.dmFee)}
        />
        <ListRow
          icon={callEnabled ? Video : VideoOff}
          iconTone={callEnabled ? 'accent' : 'neutral'}
          title="Video calls"
          subtitle={callEnabled ? 'Open to new bookings' : 'Off until you turn them on'}
          value={formatPrice(profile.callFee)}
        />
      </ListCard>
      <InfoLine>You earn your fee when you answer. Change fees and modes any time in Settings.</InfoLine>
    </>
  );
}

export function PhotoStep({ onFinish }: { onFinish: () => void }): ReactNode {
  const profileQuery = useOwnProfileQuery();
  const upload = useReplaceAvatar();
  const avatarSize = useIsSmallScreen() ? 72 : 144;
  const hasPhoto = Boolean(profileQuery.data?.avatarUrl);

  // Finishing stays possible during an upload, which continues and can wait a long time for a connection.
  const footer = hasPhoto ? (
    <>
      <Button label="Finish" onPress={onFinish} />
      <ChoosePhotoButton upload={upload} hasPhoto variant="text" isCompact />
    </>
  ) : (
    <>
      <ChoosePhotoButton upload={upload} hasPhoto={false} />
      <Button label="Skip for now" variant="text" isCompact onPress={onFinish} />
    </>
  );

  return (
    <Screen header={<OnboardingHeader stepNumber={4} leading="none" />} footer={footer}>
      <FormHeading title="Add your photo">{"It's the first thing people see."}</FormHeading>
      <QueryView query={profileQuery} skeleton={<ListCardSkeleton rowCount={2} />}>
        {(profile) => (
          <>
            <Stack align="center" style={{ paddingBottom: 6 }}>
              <UploadingAvatar profile={profile} size={avatarSize} uploadingUri={upload.uploadingUri} />
            </Stack>
            <StartingFees profile={profile} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
