import type { PaidRequest } from '@reach/contracts/requests';
import type { Role } from '@reach/contracts/users';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../api/session';
import { useTimeSelector } from '../../api/use-time-selector';
import { useStackNavigation } from '../../navigation/routes';
import { CompactHeader } from '../../ui/compact-header';
import { InfoLine } from '../../ui/info-line';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { getCallPhase, isJoinable } from '../calls/call-phase';
import { PushPermissionPrompt } from '../notifications/push-permission-prompt';
import { UploadStatus } from '../replies/upload-status';
import { useSubmittedRequestIds } from '../replies/use-reply-upload';
import { RequestSafetyButton } from '../safety/request-safety-button';
import { AnotherCardButton } from './another-card-button';
import { JoinFooter } from './join-footer';
import { MessageCard } from './message-card';
import { OutcomeSummary } from './outcome-summary';
import { PaymentCard } from './payment-card';
import { PendingDmActions } from './pending-dm-actions';
import { RefundActionButton } from './refund-action-button';
import { createCreatorRefundAction } from './refund-actions';
import { ReplySection } from './reply-section';
import { describeOutcome } from './request-outcome';
import { getOtherParty } from './request-party';
import { hasCharge, isActiveStatus, isDeliveredStatus } from './request-rules';
import { RequestTimeline } from './request-timeline';
import { ScheduledCallActions } from './scheduled-call-actions';
import { SendAgainButton } from './send-again-button';
import { useEffectiveRequest } from './use-effective-request';

function canSendAgain(request: PaidRequest, role: Role): boolean {
  return role === 'seeker' && !request.needsAnotherCard && !request.creator.isDeleted;
}

/** A decline returns to the previous screen, where the next DM is. */
function PendingDmFooter({ request }: { request: PaidRequest }): ReactNode {
  const navigation = useStackNavigation();
  const hasUpload = useSubmittedRequestIds().includes(request.id);
  if (hasUpload) return <UploadStatus requestId={request.id} />;
  return <PendingDmActions request={request} onDeclined={() => navigation.goBack()} />;
}

function renderPrimaryAction(request: PaidRequest, role: Role): ReactNode {
  if (role === 'seeker' && request.needsAnotherCard) return <AnotherCardButton request={request} />;
  if (request.status === 'scheduled') return <JoinFooter request={request} />;
  if (role === 'creator' && request.status === 'pending') return <PendingDmFooter request={request} />;
  if (canSendAgain(request, role) && (request.refundReason || request.status === 'completed')) {
    return <SendAgainButton request={request} />;
  }
  return null;
}

interface RequestDetailProps {
  request: PaidRequest;
  onRefresh: () => Promise<unknown>;
}

export function RequestDetail({ request: cachedRequest, onRefresh }: RequestDetailProps): ReactNode {
  const request = useEffectiveRequest(cachedRequest);
  const { role } = useCurrentUser();
  const { status, refundReason, needsAnotherCard, callStart } = request;
  // A refund ends only the Seeker's access to the reply.
  const isReplyShown = refundReason
    ? role === 'creator' && request.reply?.availability === 'available'
    : status === 'answered' && request.reply?.availability !== 'locked';
  const isRoomOpen = useTimeSelector((now) => status === 'scheduled' && isJoinable(getCallPhase(request, now)));
  const isRefundable = role === 'creator' && isDeliveredStatus(status) && !refundReason && !needsAnotherCard;

  return (
    <Screen
      header={
        <CompactHeader
          title={getOtherParty(request, role).displayName}
          trailing={<RequestSafetyButton request={request} />}
        />
      }
      footer={renderPrimaryAction(request, role)}
      isFooterAlwaysPinned={isRoomOpen}
      onRefresh={onRefresh}
    >
      {isReplyShown ? <ReplySection request={request} /> : <OutcomeSummary request={request} />}
      {isReplyShown && (needsAnotherCard || refundReason) && (
        <Notice {...describeOutcome(request)[role]} tone={refundReason ? 'accent' : 'warning'} />
      )}
      {role === 'seeker' && isActiveStatus(status) && !needsAnotherCard && (
        <PushPermissionPrompt
          purpose={status === 'pending' ? 'Know when your reply arrives' : 'Get a reminder before your call'}
        />
      )}
      <MessageCard request={request} />
      {hasCharge(request) && <PaymentCard request={request} />}
      <RequestTimeline request={request} />
      {role === 'seeker' && needsAnotherCard && status === 'answered' && (
        <InfoLine>{"Without another card, you can't watch this reply and you pay nothing."}</InfoLine>
      )}
      {status === 'scheduled' && callStart && <ScheduledCallActions request={request} callStart={callStart} />}
      {isRefundable && <RefundActionButton action={createCreatorRefundAction(request)} variant="text" isCompact />}
      {isReplyShown && canSendAgain(request, role) && <SendAgainButton request={request} />}
    </Screen>
  );
}
