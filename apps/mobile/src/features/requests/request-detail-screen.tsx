import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { hasErrorCode } from '../../api/errors';
import { useRequestQuery } from '../../api/request-queries';
import { useScreenParams, useStackNavigation } from '../../navigation/routes';
import { CompactHeader } from '../../ui/compact-header';
import { EmptyState } from '../../ui/empty-state';
import { QueryFallback } from '../../ui/query-fallback';
import { Screen } from '../../ui/screen';
import { RequestDetail } from './request-detail';
import { RequestSkeleton } from './request-skeleton';

export function RequestDetailScreen(): ReactNode {
  const { requestId } = useScreenParams<'RequestDetail'>();
  const navigation = useStackNavigation();
  const query = useRequestQuery(requestId);

  if (query.data) return <RequestDetail request={query.data} onRefresh={query.refetch} />;
  return (
    <Screen header={<CompactHeader />}>
      {hasErrorCode(query.error, 'not_found', 'validation_failed') ? (
        <EmptyState
          icon={SearchX}
          title="We couldn't find this request"
          message="It may belong to another account."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<RequestSkeleton />} />
      )}
    </Screen>
  );
}
