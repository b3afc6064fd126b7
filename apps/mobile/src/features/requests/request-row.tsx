import { formatPrice } from '@reach/contracts/money';
import type { PaidRequest } from '@reach/contracts/requests';
import type { Role } from '@reach/contracts/users';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../../api/session';
import { formatDate, formatWeekdayDateTime } from '../../format/dates';
import { formatTimer } from '../../format/durations';
import { useStackNavigation } from '../../navigation/routes';
import { Card } from '../../ui/card';
import { PersonRow } from '../../ui/person-row';
import { Row } from '../../ui/row';
import { useIsLargeText, useSeparator } from '../../ui/screen-size';
import { Text } from '../../ui/text';
import { arePropsEqual } from './are-props-equal';
import { Countdown } from './countdown';
import { CARD_PROBLEM_LABELS, getBodyPreview, getRefundReasonLabel } from './request-labels';
import { getOtherParty } from './request-party';
import { StatusBadge } from './status-badge';
import { useEffectiveRequest } from './use-effective-request';

function renderStatusDetail(request: PaidRequest, role: Role, separator: string): ReactNode {
  const { status, refundReason, reply, expiresAt, callStart } = request;
  const price = formatPrice(request.fee);
  if (request.needsAnotherCard) return CARD_PROBLEM_LABELS[role];
  if (refundReason && status !== 'refunded') return `${price} refund on its way`;
  if (refundReason) {
    const releaseText = role === 'seeker' ? `${price} released` : `${price} not charged`;
    const outcome = request.paymentStatus === 'refunded' ? `${price} refunded` : releaseText;
    return `${getRefundReasonLabel(refundReason, role)}${separator}${outcome}`;
  }
  if (role === 'creator' && request.paymentStatus === 'captured') {
    return callStart ? `${price} earned` : `${formatDate(request.createdAt)} · ${price} earned`;
  }
  if (reply) {
    const isNew = role === 'seeker' && reply.availability === 'available' && !reply.isPlayed;
    const duration = formatTimer(reply.durationSec);
    return isNew ? `New reply · ${duration}` : `${formatDate(request.createdAt)} · ${duration} video`;
  }
  if (status === 'pending' && expiresAt) {
    return (
      <>
        Expires in <Countdown deadline={expiresAt} />
        {separator}
        {price} held
      </>
    );
  }
  if (status === 'scheduled' && callStart) return formatWeekdayDateTime(callStart);
  return request.paymentStatus === 'captured' ? `${price} charged` : formatDate(callStart ?? request.createdAt);
}

/** A DM or a call, as either role sees it in a list. Opens Request Detail. */
export const RequestRow = memo(function RequestRow(props: { request: PaidRequest }): ReactNode {
  const request = useEffectiveRequest(props.request);
  const { role } = useCurrentUser();
  const navigation = useStackNavigation();
  const isLargeText = useIsLargeText();
  const separator = useSeparator();
  // A scheduled call has its time in the status detail.
  const pastCallStart = request.status === 'scheduled' ? null : request.callStart;
  const subtitle = pastCallStart ? formatWeekdayDateTime(pastCallStart) : getBodyPreview(request);

  return (
    <Card gap={10} onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}>
      <PersonRow person={getOtherParty(request, role)} subtitle={subtitle} isExcerpt />
      <Row justify="space-between" isWrapping={isLargeText}>
        <StatusBadge status={request.status} />
        <Text
          variant="caption"
          color={request.needsAnotherCard ? 'danger' : 'textSecondary'}
          style={isLargeText ? styles.detailLine : styles.detailColumn}
        >
          {renderStatusDetail(request, role, separator)}
        </Text>
      </Row>
    </Card>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  detailColumn: { flex: 1, textAlign: 'right' },
  detailLine: { width: '100%' },
});
