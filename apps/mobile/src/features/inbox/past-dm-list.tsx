import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';

import { useRequestListQuery } from '../../api/request-queries';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { RequestRow } from '../requests/request-row';

export function PastDmList({ onShowPending }: { onShowPending: () => void }): ReactNode {
  const query = useRequestListQuery({ type: 'dm', phase: 'past' });
  return (
    <PagedList
      query={query}
      getKey={(request) => request.id}
      renderItem={(request) => <RequestRow request={request} />}
      empty={
        <EmptyState
          icon={Archive}
          title="No past DMs"
          message="Answered, declined and expired DMs appear here."
          action={{ label: 'See pending DMs', onPress: onShowPending }}
        />
      }
    />
  );
}
