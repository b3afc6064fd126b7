import type { OwnCreatorProfile } from '@reach/contracts/creators';
import { formatPrice } from '@reach/contracts/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../../api/connection';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Switch } from '../../ui/switch';
import { Text } from '../../ui/text';
import { useInboxCapacity } from '../inbox/use-inbox-capacity';
import { useUpdateProfileMutation } from '../settings/use-update-profile';

interface ModeSwitchProps {
  title: string;
  fee: number;
  isEnabled: boolean;
  isFull?: boolean;
  onChange: (isEnabled: boolean) => void;
}

function ModeSwitch({ title, fee, isEnabled, isFull, onChange }: ModeSwitchProps): ReactNode {
  const isOffline = useIsOffline();
  const enabledLabel = isFull ? 'Full' : 'Open';
  return (
    <Card style={styles.card}>
      <Row gap={2} justify="space-between">
        <Stack style={styles.description}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color={isEnabled && isFull ? 'warning' : 'textSecondary'}>
            {isEnabled ? enabledLabel : 'Off'} · {formatPrice(fee)}
          </Text>
        </Stack>
        <Switch label={title} value={isEnabled} isDisabled={isOffline} onChange={onChange} />
      </Row>
    </Card>
  );
}

export function ModeSwitches({ profile }: { profile: OwnCreatorProfile }): ReactNode {
  const profileMutation = useUpdateProfileMutation();
  const capacity = useInboxCapacity();
  return (
    <Row gap={12} align="stretch" isWrapping>
      <ModeSwitch
        title="DMs"
        fee={profile.dmFee}
        isEnabled={profile.dmEnabled}
        isFull={capacity?.isFull}
        onChange={(dmEnabled) => profileMutation.mutate({ dmEnabled })}
      />
      <ModeSwitch
        title="Calls"
        fee={profile.callFee}
        isEnabled={profile.callEnabled}
        onChange={(callEnabled) => profileMutation.mutate({ callEnabled })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The two cards share a line until the text of one needs more than half of it.
  card: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', paddingVertical: 13 },
  description: { flexShrink: 1 },
});
