import { formatPrice } from '@reach/contracts/money';
import type { PaidRequest } from '@reach/contracts/requests';
import { memo, type ReactNode } from 'react';

import { useStackNavigation } from '../../navigation/routes';
import { Card } from '../../ui/card';
import { MessageText } from '../../ui/message-text';
import { PersonRow } from '../../ui/person-row';
import { Touchable } from '../../ui/touchable';
import { useIsNarrowScreen } from '../../ui/screen-size';
import { UploadStatus } from '../replies/upload-status';
import { arePropsEqual } from '../requests/are-props-equal';
import { ExpiryBadge } from '../requests/expiry-badge';
import { PendingDmActions } from '../requests/pending-dm-actions';
import { getBodyPreview } from '../requests/request-labels';
import { StatusBadge } from '../requests/status-badge';
import { useEffectiveRequest } from '../requests/use-effective-request';

interface InboxRowProps {
  request: PaidRequest;
  /** Shows more of the message, and the buttons that answer or decline it. */
  isExpanded: boolean;
}

export const InboxRow = memo(function InboxRow({ request: cachedRequest, isExpanded }: InboxRowProps): ReactNode {
  const request = useEffectiveRequest(cachedRequest);
  const navigation = useStackNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const { id, status, seeker, expiresAt } = request;
  const isPending = status === 'pending';
  const price = formatPrice(request.fee);
  return (
    <Card gap={10}>
      <Touchable onPress={() => navigation.navigate('RequestDetail', { requestId: id })} style={{ gap: 10 }}>
        <PersonRow
          person={seeker}
          subtitle={isNarrowScreen ? price : `${price} video reply`}
          trailing={isPending && expiresAt ? <ExpiryBadge expiresAt={expiresAt} /> : <StatusBadge status={status} />}
        />
        <MessageText text={getBodyPreview(request)} numberOfLines={isExpanded ? 6 : 2} />
      </Touchable>
      <UploadStatus requestId={id} />
      {/* The list recycles rows. The key keeps one DM's pending decline from showing on another. */}
      {isPending && isExpanded && <PendingDmActions key={id} request={request} isCompact />}
    </Card>
  );
}, arePropsEqual);
