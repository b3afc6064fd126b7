import {
  getNotificationPreferencesEndpoint,
  isNotificationEnabled,
  NOTIFICATION_CHANNELS,
  setNotificationPreferencesEndpoint,
  type NotificationChannel,
  type NotificationPreferences,
  type NotificationTopic,
} from '@reach/contracts/notifications';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { getQueryKey, useApiClient } from '../../api/hooks';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { Row } from '../../ui/row';
import { useIsLargeText } from '../../ui/screen-size';
import { Switch } from '../../ui/switch';
import { Text } from '../../ui/text';
import { useOptimisticMutation } from '../settings/use-optimistic-mutation';

const CHANNEL_LABELS: Record<NotificationChannel, string> = { push: 'Push', email: 'Email' };

export interface TopicDescription {
  topic: NotificationTopic;
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

interface TopicCardProps extends TopicDescription {
  preferences: NotificationPreferences;
}

export function TopicCard({ topic, preferences, ...rowProps }: TopicCardProps): ReactNode {
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const apiClient = useApiClient();
  const mutation = useOptimisticMutation(
    getQueryKey(getNotificationPreferencesEndpoint),
    (body: NotificationPreferences) => apiClient.callEndpoint(setNotificationPreferencesEndpoint, { body }),
  );

  function setChannelEnabled(channel: NotificationChannel, isEnabled: boolean): void {
    const otherOptOuts = preferences.optOuts.filter((optOut) => optOut.topic !== topic || optOut.channel !== channel);
    mutation.mutate({ optOuts: isEnabled ? otherOptOuts : [...otherOptOuts, { topic, channel }] });
  }

  return (
    <ListCard>
      <ListRow {...rowProps} />
      <Row isWrapping style={{ paddingVertical: 4 }}>
        {NOTIFICATION_CHANNELS.map((channel) => (
          <Row key={channel} gap={10} style={isLargeText ? { width: '100%' } : { flexGrow: 1 }}>
            <Switch
              label={`${rowProps.title}: ${CHANNEL_LABELS[channel]}`}
              value={isNotificationEnabled(preferences, topic, channel)}
              isDisabled={isOffline}
              onChange={(isEnabled) => setChannelEnabled(channel, isEnabled)}
            />
            <Text aria-hidden>{CHANNEL_LABELS[channel]}</Text>
          </Row>
        ))}
      </Row>
    </ListCard>
  );
}
