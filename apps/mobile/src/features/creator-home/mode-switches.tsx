import type { OwnCreatorProfile } from '@reach/contracts/creators';
import { formatPrice } from '@reach/contracts/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../../api/connection';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { useIsNarrowScreen } from '../../ui/screen-size';
import { Skeleton } from '../../ui/skeleton';
import { Stack } from '../../ui/stack';
import { Switch } from '../../ui/switch';
import { Text } from '../../ui/text';
import { useInboxCapacity } from '../inbox/use-inbox-capacity';
import { useHasNoHours } from '../settings/availability-queries';
import { useUpdateProfileMutation } from '../settings/use-update-profile';

const MIN_TWO_COLUMN_WIDTH = 390;
/** A fee from $1,000 does not fit a half-width card. In minor units. */
const MIN_WIDE_FEE = 100_000;

interface ModeSwitchProps {
  title: string;
  fee: number;
  isEnabled: boolean;
  isStacked: boolean;
  /** Replaces the status when the mode is on but accepts nothing. */
  closedReason?: string;
  onChange: (isEnabled: boolean) => void;
}

function ModeSwitch({ title, fee, isEnabled, isStacked, closedReason, onChange }: ModeSwitchProps): ReactNode {
  const isOffline = useIsOffline();
  return (
    <Card style={[styles.card, !isStacked && styles.column]}>
      <Row gap={2} justify="space-between">
        <Stack style={styles.description}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color={isEnabled && closedReason ? 'warning' : 'textSecondary'}>
            {isEnabled ? (closedReason ?? `Open · ${formatPrice(fee)}`) : `Off · ${formatPrice(fee)}`}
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
  // The layout ignores the switches' values, so that a tap never moves a switch.
  const isStacked = useIsNarrowScreen(MIN_TWO_COLUMN_WIDTH) || Math.max(profile.dmFee, profile.callFee) >= MIN_WIDE_FEE;
  return (
    <Stack gap={12} style={!isStacked && styles.columns}>
      <ModeSwitch
        title="DMs"
        isStacked={isStacked}
        fee={profile.dmFee}
        isEnabled={profile.dmEnabled}
        closedReason={capacity?.isFull ? 'Inbox full' : undefined}
        onChange={(dmEnabled) => profileMutation.mutate({ dmEnabled })}
      />
      <ModeSwitch
        title="Calls"
        isStacked={isStacked}
        fee={profile.callFee}
        isEnabled={profile.callEnabled}
        closedReason={hasNoHours ? 'No hours' : undefined}
        onChange={(callEnabled) => profileMutation.mutate({ callEnabled })}
      />
    </Stack>
  );
}

export function ModeSwitchesSkeleton(): ReactNode {
  const isStacked = useIsNarrowScreen(MIN_TWO_COLUMN_WIDTH);
  return (
    <Stack gap={12} style={!isStacked && styles.columns}>
      {[0, 1].map((index) => (
        <Card key={index} style={!isStacked && styles.column}>
          <Row justify="space-between">
            <Stack gap={10}>
              <Skeleton width={44} />
              <Skeleton width={68} height={12} />
            </Stack>
            <Skeleton width={52} height={30} />
          </Row>
        </Card>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  card: { paddingVertical: 13 },
  description: { flexShrink: 1 },
});
