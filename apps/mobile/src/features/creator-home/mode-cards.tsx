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
import { useUpdateProfile } from '../settings/use-update-profile';

interface ModeCardProps {
  title: string;
  fee: number;
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => void;
}

function ModeCard({ title, fee, isEnabled, onChange }: ModeCardProps): ReactNode {
  const isOffline = useIsOffline();
  return (
    <Card style={styles.card}>
      <Row gap={2} justify="space-between">
        <Stack style={styles.description}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {isEnabled ? 'Open' : 'Off'} · {formatPrice(fee)}
          </Text>
        </Stack>
        <Switch label={title} value={isEnabled} isDisabled={isOffline} onChange={onChange} />
      </Row>
    </Card>
  );
}

export function ModeCards({ profile }: { profile: OwnCreatorProfile }): ReactNode {
  const updateProfile = useUpdateProfile();
  return (
    <Row gap={12} align="stretch" isWrapping>
      <ModeCard
        title="DMs"
        fee={profile.dmFee}
        isEnabled={profile.dmEnabled}
        onChange={(dmEnabled) => updateProfile.mutate({ dmEnabled })}
      />
      <ModeCard
        title="Calls"
        fee={profile.callFee}
        isEnabled={profile.callEnabled}
        onChange={(callEnabled) => updateProfile.mutate({ callEnabled })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The two cards share a line until the text of one needs more than half of it.
  card: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', paddingVertical: 13 },
  description: { flexShrink: 1 },
});
