import { formatAmount } from '@reach/contracts/money';
import { REPLY_UNAVAILABLE_MESSAGE } from '@reach/contracts/replies';
import type { ComponentChildren, VNode } from 'preact';
import type { ServerContext } from '../../../context';
import type { CallSessionRow } from '../../../infrastructure/database/schema/calls';
import type { ReplyRow } from '../../../infrastructure/database/schema/replies';
import type { RequestRow } from '../../../infrastructure/database/schema/requests';
import { listCallPresences, type StoredPresence } from '../../calls/presences';
import { signReplyUrl } from '../../replies/reply-urls';
import { getEffectiveBody, getEffectiveStatus, isReplyDeleted } from '../../requests/request-rules';
import { getAvatarUrl } from '../../users/public-urls';
import { formatTimeOfDay, Timestamp } from '../components/timestamps';
import type { ReportDetail } from './report-queries';

/** Omits each field whose value is null. */
function FieldList({ fields }: { fields: Record<string, ComponentChildren> }): VNode {
  return (
    <dl class="field-list">
      {Object.entries(fields)
        .filter(([, value]) => value !== null)
        .map(([name, value]) => (
          <div>
            <dt class="caption">{name}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}

function ProfileCard({ report }: { report: ReportDetail }): VNode {
  const avatarPath = getAvatarUrl('', report.reportedUser.avatarKey);
  return (
    <section class="card">
      <h2>Profile</h2>
      {avatarPath ? <img class="portrait" src={avatarPath} alt="Profile photo" /> : <p class="muted">No photo.</p>}
      {report.reportedUserBio ? (
        <blockquote class="user-text">{report.reportedUserBio}</blockquote>
      ) : (
        <p class="muted">No bio.</p>
      )}
    </section>
  );
}

function RequestCard({ request, now }: { request: RequestRow; now: Date }): VNode {
  const body = getEffectiveBody(request, now);
  return (
    <section class="card">
      <h2>{request.type === 'dm' ? "The seeker's message" : "The seeker's call note"}</h2>
      {body ? (
        <blockquote class="user-text">{body}</blockquote>
      ) : (
        <p class="muted">{body === null ? 'This text has been deleted.' : 'No note.'}</p>
      )}
      <FieldList
        fields={{
          Sent: <Timestamp instant={request.createdAt} />,
          'Booked for': request.callStart && <Timestamp instant={request.callStart} />,
          Fee: formatAmount(request.fee),
          Status: getEffectiveStatus(request, now),
          Payment: request.paymentStatus,
          'Refund reason': request.refundReason && request.refundReason.replaceAll('_', ' '),
        }}
      />
    </section>
  );
}

function ReplyCard({ context, reply }: { context: ServerContext; reply: ReplyRow }): VNode {
  const { url } = signReplyUrl(context, { baseUrl: '', requestId: reply.requestId, purpose: 'playback' });
  return (
    <section class="card">
      <h2>The creator's reply</h2>
      {isReplyDeleted(reply, context.clock.getNow()) ? (
        <p class="muted">{REPLY_UNAVAILABLE_MESSAGE}</p>
      ) : (
        <>
          <video src={url} controls controlslist="nodownload" playsinline aria-label="Reply video" />
          <p class="caption">
            The seeker {reply.playedAt ? 'has' : "hasn't"} played it. This link works for 5 minutes; reload the page for
            a new one.
          </p>
        </>
      )}
    </section>
  );
}

function describeMedia(session: CallSessionRow): string {
  if (session.hasMediaConnected) return 'Connected';
  return session.hasMediaFailed ? 'Failed' : 'Never connected';
}

function CallRecordCard({
  session,
  presences,
}: {
  session: CallSessionRow | null;
  presences: StoredPresence[];
}): VNode {
  return (
    <section class="card">
      <h2>Call record</h2>
      <p class="muted">
        Calls aren't recorded. {presences.length > 0 ? 'This is who was in the room.' : 'Nobody has joined this one.'}
      </p>
      {presences.length > 0 && (
        <table class="amount">
          <thead>
            <tr>
              <th>Who</th>
              <th>Joined (UTC)</th>
              <th>Left (UTC)</th>
            </tr>
          </thead>
          <tbody>
            {presences.map(({ role, joinedAt, leftAt, isInterrupted }) => (
              <tr>
                <td>{role === 'seeker' ? 'Seeker' : 'Creator'}</td>
                <td>{formatTimeOfDay(joinedAt)}</td>
                <td>
                  {leftAt ? formatTimeOfDay(leftAt) : 'Still there'}
                  {isInterrupted && <p class="caption">Dropped by our server</p>}
                </td>
              </tr>
            ))}
          </tbody>
        </table>
      )}
      {session && (
        <FieldList
          fields={{
            Started: session.startedAt && formatTimeOfDay(session.startedAt),
            Ended: session.endedAt && formatTimeOfDay(session.endedAt),
            Video: describeMedia(session),
            'No-show': session.endedAt && session.noShow,
          }}
        />
      )}
    </section>
  );
}

/** Renders the reported profile, or the reported request with its reply or call record. */
export async function renderReportedContent(context: ServerContext, report: ReportDetail): Promise<VNode> {
  const { request, reply, callSession } = report;
  if (!request) return <ProfileCard report={report} />;
  return (
    <>
      <RequestCard request={request} now={context.clock.getNow()} />
      {reply && <ReplyCard context={context} reply={reply} />}
      {request.type === 'call' && (
        <CallRecordCard session={callSession} presences={await listCallPresences(context.database, request.id)} />
      )}
    </>
  );
}
