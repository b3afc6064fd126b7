import { NO_GST_MESSAGE } from '@reach/contracts/earnings';
import { formatAmount } from '@reach/contracts/money';
import type { PaidRequest } from '@reach/contracts/requests';
import Check from 'lucide-react-native/icons/check';
import ReceiptIcon from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';

import { useRequestQuery } from '../../api/request-queries';
import { formatFullDate } from '../../format/dates';
import { useScreenParams, useStackNavigation } from '../../navigation/routes';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { CompactHeader } from '../../ui/compact-header';
import { copyText } from '../../ui/copy-text';
import { EmptyState } from '../../ui/empty-state';
import { InfoLine } from '../../ui/info-line';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TYPE_LABELS } from './request-labels';
import { hasCharge, isDeliveredStatus } from './request-rules';
import { RequestSkeleton } from './request-skeleton';
import { StatusBadge } from './status-badge';

function Receipt({ request }: { request: PaidRequest }): ReactNode {
  const { creator, fee, gstAmount, statusHistory } = request;
  const paidAt = statusHistory.find((entry) => isDeliveredStatus(entry.status))?.changedAt;
  const refundedAt = statusHistory.find((entry) => entry.status === 'refunded')?.changedAt;
  return (
    <>
      <Stack gap={8} align="center" style={{ paddingVertical: 6 }}>
        <Avatar name={creator.displayName} uri={creator.avatarUrl} size={88} />
        <Text variant="label" align="center">
          {creator.displayName}
        </Text>
        <Text variant="display">{formatAmount(fee)}</Text>
        {refundedAt ? <StatusBadge status="refunded" /> : <Badge label="Paid" icon={Check} tone="success" />}
      </Stack>
      <ListCard>
        <ListRow title="For" value={TYPE_LABELS[request.type]} />
        {paidAt && <ListRow title="Paid on" value={formatFullDate(paidAt)} />}
        {refundedAt && <ListRow title="Refunded on" value={formatFullDate(refundedAt)} />}
        <ListRow
          title="Reference"
          value={`${request.id.slice(0, 8)}…`}
          trailing={
            <Button
              label="Copy"
              aria-label="Copy reference"
              variant="text"
              isCompact
              onPress={() => void copyText(request.id, 'Reference copied')}
              style={{ justifyContent: 'flex-end', marginVertical: -10 }}
            />
          }
        />
      </ListCard>
      <ListCard>
        {gstAmount > 0 && <ListRow title="Before GST" value={formatAmount(fee - gstAmount)} />}
        <ListRow title="GST" value={gstAmount > 0 ? formatAmount(gstAmount) : NO_GST_MESSAGE} />
        <ListRow title="Total" value={`${formatAmount(fee)} ${request.currency}`} />
      </ListCard>
      <InfoLine>
        {refundedAt ? 'The total went back to your card.' : 'The total was charged to your card.'} This receipt is not a
        tax invoice.
      </InfoLine>
    </>
  );
}

export function ReceiptScreen(): ReactNode {
  const { requestId } = useScreenParams<'Receipt'>();
  const navigation = useStackNavigation();
  const query = useRequestQuery(requestId);
  return (
    <Screen header={<CompactHeader title="Receipt" />} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<RequestSkeleton />}>
        {(request) =>
          hasCharge(request) ? (
            <Receipt request={request} />
          ) : (
            <EmptyState
              icon={ReceiptIcon}
              title="Nothing was charged"
              message="You get a receipt once a DM is answered or a call is completed."
              action={{ label: 'See the request', onPress: () => navigation.popTo('RequestDetail', { requestId }) }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
