import { activeDmLimitSchema, type OwnCreatorProfile } from '@reach/contracts/creators';
import { MAX_ACTIVE_DM_LIMIT } from '@reach/contracts/limits';
import { feeTextSchema, formatPrice } from '@reach/contracts/money';
import type { LucideIcon } from 'lucide-react-native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useIsOffline } from '../../api/connection';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { Switch } from '../../ui/switch';
import { useIsNarrowScreen } from '../../ui/screen-size';
import { useInboxCapacity } from '../inbox/use-inbox-capacity';
import { useHasNoHours } from './availability-queries';
import { NumberSettingRow } from './number-setting-row';
import { useUpdateProfileMutation } from './use-update-profile';

const activeDmLimitTextSchema = z.string().transform(Number).pipe(activeDmLimitSchema);

interface ModeCardProps {
  profile: OwnCreatorProfile;
}

export function DmModeCard({ profile }: ModeCardProps): ReactNode {
  const { dmEnabled, dmActiveLimit } = profile;
  const enabledSubtitle = useInboxCapacity()?.isFull ? 'On, but your inbox is full' : 'Open to new requests';
  return (
    <ListCard>
      <ModeRow
        field="dmEnabled"
        title="Direct messages"
        subtitle={dmEnabled ? enabledSubtitle : 'Off. Pending DMs stay open'}
        icon={dmEnabled ? MessageCircle : MessageCircleOff}
        isEnabled={dmEnabled}
      />
      <FeeRow profile={profile} field="dmFee" rowTitle="Fee" sheetTitle="DM fee" />
      <NumberSettingRow
        field="dmActiveLimit"
        rowTitle="Active DM limit"
        rowValue={String(dmActiveLimit)}
        sheetTitle="Active DM limit"
        label="Number of DMs"
        initialText={String(dmActiveLimit)}
        textSchema={activeDmLimitTextSchema}
        hint={`1 to ${MAX_ACTIVE_DM_LIMIT}. With this many waiting, your inbox is full until you answer or decline one.`}
      />
    </ListCard>
  );
}

export function CallModeCard({ profile }: ModeCardProps): ReactNode {
  const { callEnabled } = profile;
  const enabledSubtitle = useHasNoHours() ? 'On, but no hours are set' : 'Open to new bookings';
  return (
    <ListCard>
      <ModeRow
        field="callEnabled"
        title="Video calls"
        subtitle={callEnabled ? enabledSubtitle : 'Off. Booked calls go ahead'}
        icon={callEnabled ? Video : VideoOff}
        isEnabled={callEnabled}
      />
      <FeeRow profile={profile} field="callFee" rowTitle="Fee for 15 minutes" sheetTitle="Call fee" />
    </ListCard>
  );
}

interface ModeRowProps {
  field: 'dmEnabled' | 'callEnabled';
  title: string;
  subtitle: string;
  icon: LucideIcon;
  isEnabled: boolean;
}

function ModeRow({ field, title, subtitle, icon, isEnabled }: ModeRowProps): ReactNode {
  const isOffline = useIsOffline();
  const isNarrowScreen = useIsNarrowScreen();
  const { mutate: updateProfile } = useUpdateProfileMutation();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={isNarrowScreen ? undefined : icon}
      iconTone={isEnabled ? 'accent' : 'neutral'}
      trailing={
        <Switch
          label={title}
          value={isEnabled}
          isDisabled={isOffline}
          onChange={(value) => updateProfile({ [field]: value })}
        />
      }
    />
  );
}

interface FeeRowProps extends ModeCardProps {
  field: 'dmFee' | 'callFee';
  rowTitle: string;
  sheetTitle: string;
}

function FeeRow({ profile, ...rowProps }: FeeRowProps): ReactNode {
  const fee = profile[rowProps.field];
  const gstNote = profile.gstRegistered ? ', including GST' : '';
  return (
    <NumberSettingRow
      {...rowProps}
      rowValue={formatPrice(fee)}
      label={`Fee in ${profile.currency}`}
      prefix="$"
      initialText={String(fee / 100)}
      textSchema={feeTextSchema}
      hint={`Whole dollars from $1 to $10,000${gstNote}. Requests you already have keep their fee.`}
    />
  );
}
