import { activeDmLimitSchema, type OwnCreatorProfile } from '@reach/contracts/creators';
import { MAX_ACTIVE_DM_LIMIT } from '@reach/contracts/limits';
import { feeTextSchema, formatPrice } from '@reach/contracts/money';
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
import { NumberSettingRow } from './number-setting-row';
import { useUpdateProfile } from './use-update-profile';

const activeDmLimitTextSchema = z.string().transform(Number).pipe(activeDmLimitSchema);

interface ModeCardProps {
  profile: OwnCreatorProfile;
}

export function DmModeCard({ profile }: ModeCardProps): ReactNode {
  const { dmEnabled, dmActiveLimit } = profile;
  return (
    <ListCard>
      <ListRow
        title="Direct messages"
        subtitle={dmEnabled ? 'Open to new requests' : 'Off. Pending DMs stay open'}
        icon={dmEnabled ? MessageCircle : MessageCircleOff}
        iconTone={dmEnabled ? 'accent' : 'neutral'}
        trailing={<ModeSwitch profile={profile} field="dmEnabled" label="Direct messages" />}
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
  return (
    <ListCard>
      <ListRow
        title="Video calls"
        subtitle={callEnabled ? 'Open to new bookings' : 'Off. Booked calls go ahead'}
        icon={callEnabled ? Video : VideoOff}
        iconTone={callEnabled ? 'accent' : 'neutral'}
        trailing={<ModeSwitch profile={profile} field="callEnabled" label="Video calls" />}
      />
      <FeeRow profile={profile} field="callFee" rowTitle="Fee for 15 minutes" sheetTitle="Call fee" />
    </ListCard>
  );
}

interface ModeSwitchProps extends ModeCardProps {
  field: 'dmEnabled' | 'callEnabled';
  label: string;
}

function ModeSwitch({ profile, field, label }: ModeSwitchProps): ReactNode {
  const isOffline = useIsOffline();
  const { mutate: updateProfile } = useUpdateProfile();
  return (
    <Switch
      label={label}
      value={profile[field]}
      isDisabled={isOffline}
      onChange={(isEnabled) => updateProfile({ [field]: isEnabled })}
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
