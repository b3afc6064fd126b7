import { getEarningsEndpoint, listInvoicesEndpoint } from '@reach/contracts/earnings';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';

import { useApiPagedQuery, useApiQuery } from '../../api/hooks';
import { useStackNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/icon-button';
import { LargeHeader } from '../../ui/large-header';
import { ListCardSkeleton } from '../../ui/list-card-skeleton';
import { PagedList } from '../../ui/paged-list';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { SectionHeading } from '../../ui/section-heading';
import { EarningsOverview } from './earnings-overview';
import { SummarySkeleton } from './earnings-skeletons';
import { InvoiceRow } from './invoice-row';
import { NoEarningsState } from './no-earnings-state';

export function EarningsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const earningsQuery = useApiQuery(getEarningsEndpoint, {});
  const invoicesQuery = useApiPagedQuery(listInvoicesEndpoint, { query: {} });
  const earnings = earningsQuery.data;
  const refetchQueries = (): Promise<unknown> => Promise.all([earningsQuery.refetch(), invoicesQuery.refetch()]);

  if (!earnings || earnings.monthlyTotals.length === 0) {
    return (
      <Screen header={<LargeHeader title="Earnings" />} onRefresh={refetchQueries}>
        <QueryView query={{ ...earningsQuery, refetch: refetchQueries }} skeleton={<SummarySkeleton hasChart />}>
          {({ heldAmount }) => <NoEarningsState heldAmount={heldAmount} />}
        </QueryView>
      </Screen>
    );
  }

  const reportButton = (
    <IconButton
      icon={Download}
      label="Download a report"
      onPress={() => navigation.navigate('EarningsReport', { month: earnings.currentMonth })}
    />
  );
  return (
    <Screen layout="fixed" header={<LargeHeader title="Earnings" trailing={reportButton} />}>
      <PagedList
        isGrouped
        query={{ ...invoicesQuery, refetch: refetchQueries }}
        header={
          <>
            <EarningsOverview earnings={earnings} />
            <SectionHeading title="Invoices and credits" />
          </>
        }
        renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
        getKey={(invoice) => invoice.id}
        skeleton={<ListCardSkeleton />}
        // A document exists, so an empty list is only a stale one that is being refetched.
        empty={<ListCardSkeleton />}
      />
    </Screen>
  );
}
