import { ApiError } from '@reach/contracts/errors';
import { formatAmount } from '@reach/contracts/money';
import type { ServerContext } from '../../../context';
import type { Transaction } from '../../../infrastructure/database/database';
import type { AuditAction } from '../../../infrastructure/database/schema/operator';
import { setCreatorProfileColumns } from '../../creators/creator-profiles';
import { setReportStatus } from '../../moderation/reports';
import { suspendUser } from '../../moderation/suspension';
import { removeReplies } from '../../replies/remove-reply';
import { requestRefund } from '../../requests/request-actions';
import { getEffectiveStatus, isDelivered, isReplyDeleted } from '../../requests/request-rules';
import { lockRequest, transitionRequest } from '../../requests/request-store';
import { runAuditedAction } from '../audit-log';
import { getReportDetail, type ReportDetail } from './report-queries';

interface ReportAction {
  name: AuditAction;
  label: string;
  question: string;
  consequence: string;
  applyInTransaction?: (transaction: Transaction, now: Date) => Promise<void>;
  /** For work that cannot be rolled back. It follows the audit entry, so that it never goes unlogged. */
  applyAfterCommit?: (context: ServerContext) => Promise<void>;
}

const UNAVAILABLE_ACTION_MESSAGE = 'This was already done, or no longer applies to this report';

async function refundRequest(transaction: Transaction, requestId: string, now: Date): Promise<void> {
  const request = await lockRequest(transaction, requestId);
  if (request.refundReason) throw new ApiError('conflict', UNAVAILABLE_ACTION_MESSAGE);
  if (isDelivered(request.status)) await requestRefund(transaction, request, 'operator_refund', now);
  else await transitionRequest(transaction, request, { status: 'cancelled', refundReason: 'operator_refund' }, now);
}

function findRefundAction({ request }: ReportDetail, now: Date): ReportAction | undefined {
  if (!request || request.refundReason || getEffectiveStatus(request, now) === 'expired') return undefined;
  return {
    name: 'refund',
    label: `Refund ${formatAmount(request.fee)}`,
    question: 'Refund the seeker?',
    consequence:
      request.paymentStatus === 'captured'
        ? "A credit note takes the fee out of the creator's earnings, and the seeker can no longer watch any reply. This can't be undone."
        : "The request is closed and the seeker pays nothing. This can't be undone.",
    applyInTransaction: (transaction, refundedAt) => refundRequest(transaction, request.id, refundedAt),
  };
}

function findRemoveReplyAction({ reply }: ReportDetail, now: Date): ReportAction | undefined {
  if (!reply || isReplyDeleted(reply, now)) return undefined;
  return {
    name: 'remove-reply',
    label: 'Remove reply',
    question: 'Remove this reply?',
    consequence:
      "The video is deleted for everyone, including you. This doesn't refund the seeker, and can't be undone.",
    applyAfterCommit: (context) => removeReplies(context, [reply.requestId]),
  };
}

function findRemoveBadgeAction({ reportedUser }: ReportDetail): ReportAction | undefined {
  if (!reportedUser.isVerified) return undefined;
  return {
    name: 'remove-badge',
    label: 'Remove verified badge',
    question: `Remove the badge from ${reportedUser.displayName}?`,
    consequence: 'They can ask for it again in Settings.',
    applyInTransaction: (transaction) => setCreatorProfileColumns(transaction, reportedUser.id, { verifiedAt: null }),
  };
}

function findSuspendAction({ reportedUser }: ReportDetail): ReportAction | undefined {
  if (reportedUser.isSuspended || reportedUser.isDeleted) return undefined;
  return {
    name: 'suspend',
    label: `Suspend ${reportedUser.role}`,
    question: `Suspend ${reportedUser.displayName}?`,
    consequence:
      "They're signed out and can't sign in until you restore them. All their open requests are cancelled and refunded.",
    applyInTransaction: (transaction, now) => suspendUser(transaction, reportedUser.id, now),
  };
}

function findDismissAction({ status }: ReportDetail): ReportAction | undefined {
  if (status !== 'open') return undefined;
  return {
    name: 'dismiss',
    label: 'Dismiss report',
    question: 'Dismiss this report?',
    consequence: 'It leaves the queue, and nothing changes for either person.',
  };
}

/** Returns the actions that apply to `report` in its current state. */
export function listReportActions(report: ReportDetail, now: Date): ReportAction[] {
  return [findDismissAction, findRefundAction, findRemoveReplyAction, findRemoveBadgeAction, findSuspendAction]
    .map((findAction) => findAction(report, now))
    .filter((action) => action !== undefined);
}

/** Any action closes the report. The remaining actions stay available afterwards. */
export async function applyReportAction(
  context: ServerContext,
  { reportId, actionName, operatorEmail }: { reportId: string; actionName: string; operatorEmail: string },
): Promise<AuditAction> {
  const report = await getReportDetail(context.database, reportId);
  const action = listReportActions(report, context.clock.getNow()).find(({ name }) => name === actionName);
  if (!action) throw new ApiError('conflict', UNAVAILABLE_ACTION_MESSAGE);

  const auditEntry = { operatorEmail, action: action.name, reportId, userId: report.reportedUserId };
  await runAuditedAction(context, auditEntry, async (transaction, now) => {
    await action.applyInTransaction?.(transaction, now);
    await setReportStatus(transaction, reportId, action.name === 'dismiss' ? 'dismissed' : 'actioned');
  });
  await action.applyAfterCommit?.(context);
  return action.name;
}
