import { formatPrice } from '@reach/contracts/money';
import type { RequestSummary } from '@reach/contracts/requests';
import Share from 'lucide-react-native/icons/share';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { useOwnProfileQuery } from '../../api/own-profile-query';
import { formatCount } from '../../format/counts';
import { useOpenTab, useStackNavigation } from '../../navigation/routes';
import { AccentCard } from '../../ui/accent-card';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { usePendingDms } from '../inbox/use-pending-dms';
import { Countdown } from '../requests/countdown';

export function PendingDmsCard({ summary }: { summary: RequestSummary }): ReactNode {
  const navigation = useStackNavigation();
  const openTab = useOpenTab();
  const { query, nextDm } = usePendingDms();
  const areDmsOff = useOwnProfileQuery().data?.dmEnabled === false;

  function startReplying(): void {
    // With the Inbox below the recorder, sending a reply leads to the next DM.
    openTab('Inbox');
    if (nextDm) navigation.navigate('RecordReply', { requestId: nextDm.id });
  }

  if (summary.nextDmExpiresAt === null) {
    return (
      <AccentCard>
        <Stack gap={4}>
          <Text variant="headline" color="onAccent">
            No DMs waiting
          </Text>
          <Text color="onAccent">
            {areDmsOff
              ? 'DMs are off. Turn them on below to get new ones.'
              : 'Share your link so people know where to find you.'}
          </Text>
        </Stack>
        <Button
          label="Share my profile"
          icon={Share}
          variant="inverse"
          isCompact
          onPress={() => navigation.navigate('ConnectTools')}
        />
      </AccentCard>
    );
  }
  return (
    <AccentCard>
      <Stack gap={5}>
        <Text color="onAccent">{formatCount(summary.pendingDmCount, 'DM')} waiting</Text>
        <Text variant="display" color="onAccent" numberOfLines={1} adjustsFontSizeToFit>
          {formatPrice(summary.pendingDmAmount)}
        </Text>
        <Text variant="caption" color="onAccent">
          {summary.pendingDmCount === 1 ? 'It' : 'The next one'} expires in{' '}
          <Countdown deadline={summary.nextDmExpiresAt} />
        </Text>
      </Stack>
      <Button
        label="Start replying"
        icon={Video}
        variant="inverse"
        isCompact
        isLoading={query.isLoading}
        onPress={startReplying}
      />
    </AccentCard>
  );
}
