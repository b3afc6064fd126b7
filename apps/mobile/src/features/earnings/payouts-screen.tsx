import { getEarningsEndpoint, listPayoutsEndpoint, type Earnings, type Payout } from '@reach/contracts/earnings';
import { formatAmount } from '@reach/contracts/money';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';

import { useApiPagedQuery, useApiQuery } from '../../api/hooks';
import { useOwnProfileQuery } from '../../api/own-profile-query';
import { formatFullDate } from '../../format/dates';
import { CompactHeader } from '../../ui/compact-header';
import { EmptyState } from '../../ui/empty-state';
import { InfoLine } from '../../ui/info-line';
import { ListCard } from '../../ui/list-card';
import { ListCardSkeleton } from '../../ui/list-card-skeleton';
import { ListRow } from '../../ui/list-row';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { useIsNarrowScreen } from '../../ui/screen-size';
import { SectionHeading } from '../../ui/section-heading';

function BalanceSummary({ earnings }: { earnings: Earnings }): ReactNode {
  const lastDigits = useOwnProfileQuery().data?.payoutLastDigits;
  const { heldAmount, payableAmount, paidOutAmount } = earnings;
  return (
    <>
      <ListCard>
        <ListRow title="On hold" subtitle="Yours once you reply or finish the call" value={formatAmount(heldAmount)} />
        <ListRow
          title="Owed to you"
          subtitle={
            payableAmount < 0 ? 'Refunded after a payout, so it comes off the next one' : 'Goes into your next payout'
          }
          value={formatAmount(payableAmount)}
        />
        <ListRow title="Paid out" subtitle="Already sent to your bank" value={formatAmount(paidOutAmount)} />
      </ListCard>
      {lastDigits ? (
        <InfoLine icon={Landmark}>
          Our team sends each payout to your account ending&nbsp;in&nbsp;{lastDigits}. There is no fixed payout date.
        </InfoLine>
      ) : null}
    </>
  );
}

function PayoutRow({ payout: { amount, reference, paidAt } }: { payout: Payout }): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <ListRow
      title={formatFullDate(paidAt)}
      subtitle={reference || 'Bank transfer'}
      icon={isNarrowScreen ? undefined : Landmark}
      iconTone="success"
      value={formatAmount(amount)}
    />
  );
}

export function PayoutsScreen(): ReactNode {
  const earningsQuery = useApiQuery(getEarningsEndpoint, {});
  const payoutsQuery = useApiPagedQuery(listPayoutsEndpoint, { query: {} });
  const hasPayouts = Boolean(payoutsQuery.data?.pages[0]?.items.length);
  return (
    <Screen layout="fixed" header={<CompactHeader title="Payouts" />}>
      <PagedList
        isGrouped
        query={{ ...payoutsQuery, refetch: () => Promise.all([earningsQuery.refetch(), payoutsQuery.refetch()]) }}
        header={
          <>
            {earningsQuery.data && <BalanceSummary earnings={earningsQuery.data} />}
            {hasPayouts && <SectionHeading title="Past payouts" />}
          </>
        }
        renderItem={(payout) => <PayoutRow payout={payout} />}
        getKey={(payout) => payout.id}
        skeleton={<ListCardSkeleton />}
        empty={
          <EmptyState
            icon={Landmark}
            title="No payouts yet"
            message="We pay you by bank transfer, and each payout shows here. There's nothing you need to do."
          />
        }
      />
    </Screen>
  );
}
