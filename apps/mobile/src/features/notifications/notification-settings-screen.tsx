import { getNotificationPreferencesEndpoint } from '@reach/contracts/notifications';
import type { Role } from '@reach/contracts/users';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Inbox from 'lucide-react-native/icons/inbox';
import Play from 'lucide-react-native/icons/play';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { useApiQuery } from '../../api/hooks';
import { useCurrentUser } from '../../api/session';
import { Button } from '../../ui/button';
import { CardListSkeleton } from '../../ui/card-list-skeleton';
import { CompactHeader } from '../../ui/compact-header';
import { InfoLine } from '../../ui/info-line';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { TopicCard, type TopicDescription } from './topic-card';
import { usePushPermission } from './use-push-permission';

const CALLS_TOPIC: TopicDescription = {
  topic: 'calls',
  icon: Video,
  title: 'Calls',
  subtitle: 'Reminders before each call',
};

const TOPICS_BY_ROLE: Record<Role, TopicDescription[]> = {
  seeker: [
    { topic: 'new_replies', icon: Play, title: 'Replies', subtitle: 'When your video reply is ready' },
    CALLS_TOPIC,
    { topic: 'payments', icon: CreditCard, title: 'Payments', subtitle: 'Refunds and declined cards' },
  ],
  creator: [
    { topic: 'new_requests', icon: Inbox, title: 'New requests', subtitle: 'Each DM and call booking' },
    { topic: 'expiring_dms', icon: Clock, title: 'Expiring DMs', subtitle: 'When a DM has a day left' },
    { ...CALLS_TOPIC, subtitle: 'Reminders and cancellations' },
    {
      topic: 'expiring_replies',
      icon: Clapperboard,
      title: 'Expiring replies',
      subtitle: '3 days before they are deleted',
    },
  ],
};

function PushPermissionNotice(): ReactNode {
  const { status, requestPermission } = usePushPermission();
  if (status === undefined || status === 'granted') return null;
  return (
    <Notice
      tone="accent"
      icon={BellOff}
      title="Push is off on this phone"
      message="You only get emails until you allow notifications."
    >
      <Button
        label={status === 'denied' ? 'Open Settings' : 'Allow notifications'}
        isCompact
        onPress={() => void requestPermission()}
      />
    </Notice>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { role } = useCurrentUser();
  const query = useApiQuery(getNotificationPreferencesEndpoint, {});
  return (
    <Screen header={<CompactHeader title="Notifications" />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<CardListSkeleton cardCount={TOPICS_BY_ROLE[role].length} />}>
        {(preferences) => (
          <>
            <PushPermissionNotice />
            {TOPICS_BY_ROLE[role].map((description) => (
              <TopicCard key={description.topic} {...description} preferences={preferences} />
            ))}
            <InfoLine>Notifications never include the text of a message.</InfoLine>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
