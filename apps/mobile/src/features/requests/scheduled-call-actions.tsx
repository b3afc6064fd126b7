import { getCancellationDeadline, type PaidRequest } from '@reach/contracts/requests';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../api/session';
import { useTimeSelector } from '../../api/use-time-selector';
import { formatWeekdayDateTime } from '../../format/dates';
import { InfoLine } from '../../ui/info-line';
import { RefundActionButton } from './refund-action-button';
import { createCancelAction, createDeclineAction } from './refund-actions';

/** Lets the Creator decline a call until it starts, and the Seeker cancel it until the deadline. */
export function ScheduledCallActions({ request, callStart }: { request: PaidRequest; callStart: string }): ReactNode {
  const { role } = useCurrentUser();
  const deadline = getCancellationDeadline(new Date(callStart));
  const isCancellable = useTimeSelector((now) => now <= deadline);

  if (role === 'creator') {
    return request.call?.startedAt ? null : <RefundActionButton action={createDeclineAction(request)} isCompact />;
  }
  if (!isCancellable) {
    return (
      <InfoLine>{"This call is under 24 hours away, so it can't be cancelled. If you miss it, you pay."}</InfoLine>
    );
  }
  return (
    <>
      <InfoLine>
        {request.needsAnotherCard
          ? 'Without another card, the call is cancelled and you pay nothing.'
          : `Cancel free until ${formatWeekdayDateTime(deadline)}. If you miss the call, you pay.`}
      </InfoLine>
      <RefundActionButton action={createCancelAction(request)} isCompact />
    </>
  );
}
