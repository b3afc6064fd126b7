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
import { useHasNoHours } from '../settings/availability-queries';
import { useUpdateProfileMutation } from '../settings/use-update-profile';

interface ModeSwitchProps {
  title: string;
  fee: number;
  isEnabled: boolean;
  /** Why the mode accepts nothing although it is on. */
  closedReason?: string;
  onChange: (isEnabled: boolean) => void;
}

function ModeSwitch({ title, fee, isEnabled, closedReason, onChange }: ModeSwitchProps): ReactNode {
  const isOffline = useIsOffline();
  return (
    <Card style={styles.card}>
      <Row gap={2} justify="space-between">
        <Stack style={styles.description}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color={isEnabled && closedReason ? 'warning' : 'textSecondary'}>
            {isEnabled ? (closedReason ?? 'Open') : 'Off'} · {formatPrice(fee)}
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
  const hasNoHours = useHasNoHours();
  return (
    <Row gap={12} align="stretch" isWrapping>
      <ModeSwitch
        title="DMs"
        fee={profile.dmFee}
        isEnabled={profile.dmEnabled}
        closedReason={capacity?.isFull ? 'Full' : undefined}
        onChange={(dmEnabled) => profileMutation.mutate({ dmEnabled })}
      />
      <ModeSwitch
        title="Calls"
        fee={profile.callFee}
        isEnabled={profile.callEnabled}
        closedReason={hasNoHours ? 'No hours' : undefined}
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
