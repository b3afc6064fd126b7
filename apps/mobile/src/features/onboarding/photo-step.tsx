import { formatPrice } from '@reach/contracts/money';
import { useIsMutating } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { useOwnProfileQuery } from '../../api/own-profile-query';
import { Button } from '../../ui/button';
import { CardListSkeleton } from '../../ui/card-list-skeleton';
import { FormHeading } from '../../ui/form-heading';
import { InfoLine } from '../../ui/info-line';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { AVATAR_MUTATION_KEY, AvatarPicker } from './avatar-picker';
import { OnboardingHeader } from './onboarding-header';

export function PhotoStep({ onFinish }: { onFinish: () => void }): ReactNode {
  const profileQuery = useOwnProfileQuery();
  const isUploading = useIsMutating({ mutationKey: AVATAR_MUTATION_KEY }) > 0;
  const finishLabel = profileQuery.data?.avatarUrl || isUploading ? 'Finish' : 'Finish without a photo';
  return (
    <Screen
      header={<OnboardingHeader stepNumber={4} leading="none" />}
      footer={<Button label={finishLabel} isDisabled={isUploading} onPress={onFinish} />}
    >
      <FormHeading title="Add your photo">{"It's the first thing people see on your profile."}</FormHeading>
      <QueryView query={profileQuery} skeleton={<CardListSkeleton />}>
        {(profile) => (
          <>
            <Stack style={{ paddingVertical: 10 }}>
              <AvatarPicker profile={profile} size={160} />
            </Stack>
            <ListCard>
              <ListRow
                icon={MessageCircle}
                title="Direct messages"
                subtitle={profile.dmEnabled ? 'Open to new requests' : 'Off'}
                value={formatPrice(profile.dmFee)}
              />
              <ListRow
                icon={Video}
                title="Video calls"
                subtitle={profile.callEnabled ? 'Open to new bookings' : 'Off until you turn them on'}
                value={formatPrice(profile.callFee)}
              />
            </ListCard>
            <InfoLine>You earn your fee when you answer. Change fees and modes any time in Settings.</InfoLine>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
