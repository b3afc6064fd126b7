import { listBlocksEndpoint } from '@reach/contracts/moderation';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useApiPagedQuery } from '../../api/hooks';
import { CompactHeader } from '../../ui/compact-header';
import { EmptyState } from '../../ui/empty-state';
import { ListCard } from '../../ui/list-card';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { BlockedUserRow, BlockedUserRowSkeleton } from './blocked-user-row';

export function BlockedUsersScreen(): ReactNode {
  const query = useApiPagedQuery(listBlocksEndpoint, { query: {} });
  return (
    <Screen layout="fixed" header={<CompactHeader title="Blocked users" />}>
      <PagedList
        query={query}
        isGrouped
        getKey={(block) => block.id}
        // The key keeps a recycled cell from inheriting another row's mutation state.
        renderItem={(block) => <BlockedUserRow key={block.id} block={block} />}
        skeleton={
          <ListCard>
            <BlockedUserRowSkeleton />
            <BlockedUserRowSkeleton />
            <BlockedUserRowSkeleton />
          </ListCard>
        }
        empty={
          <EmptyState
            icon={ShieldCheck}
            title="You haven't blocked anyone"
            message="To block someone, tap the flag on one of your requests or during a call."
          />
        }
      />
    </Screen>
  );
}
