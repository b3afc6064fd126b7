import type { ReactNode } from 'react';

import { useOwnProfileQuery } from '../../api/own-profile-query';
import { PagedList } from '../../ui/paged-list';
import { EmptyInbox } from './empty-inbox';
import { DmsOffNotice, InboxFullNotice } from './inbox-notices';
import { InboxRow } from './inbox-row';
import { InboxSkeleton } from './inbox-skeleton';
import { useInboxCapacity } from './use-inbox-capacity';
import { usePendingDms } from './use-pending-dms';

export function PendingDmList(): ReactNode {
  const { query, nextDm } = usePendingDms();
  const capacity = useInboxCapacity();
  const areDmsOff = useOwnProfileQuery().data?.dmEnabled === false;

  function renderNotice(): ReactNode {
    if (!capacity || capacity.dmCount === 0) return null;
    if (areDmsOff) return <DmsOffNotice />;
    return capacity.isFull ? <InboxFullNotice /> : null;
  }

  return (
    <PagedList
      query={query}
      header={renderNotice()}
      getKey={(request) => request.id}
      renderItem={(request) => <InboxRow request={request} isExpanded={request.id === nextDm?.id} />}
      skeleton={<InboxSkeleton />}
      empty={<EmptyInbox areDmsOff={areDmsOff} />}
    />
  );
}
