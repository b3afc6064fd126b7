import { formatAmount } from '@reach/contracts/money';
import { pageQuerySchema } from '@reach/contracts/pagination';
import type { VNode } from 'preact';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { sendConsolePage } from './components/console-page';
import { PagedTable, StatusFilter } from './components/tables';
import { RelativeTimestamp } from './components/timestamps';
import { UserLabel } from './components/user-label';
import type { ConsoleApp } from './console-app';
import { listFailedPayments, type FailedPayment } from './failed-payments';

const FILTERS = {
  unresolved: {
    label: 'Unresolved',
    empty: {
      title: 'No failed payments',
      message: "Declined cards, and charges or refunds that the processor hasn't confirmed, show here.",
    },
  },
  closed: {
    label: 'Closed unpaid',
    empty: {
      title: 'Nothing closed unpaid',
      message: "A request closes unpaid when the seeker doesn't give another card in time.",
    },
  },
};

const querySchema = pageQuerySchema.extend({ status: z.enum(['unresolved', 'closed']).default('unresolved') });

function describeFailure(payment: FailedPayment): { label: string; tone: string; outcome: string; since: Date | null } {
  if (payment.cardDeclinedAt) {
    const label = payment.paymentStatus === 'failed' ? 'Charge declined' : 'New hold declined';
    return { label, tone: 'warning', outcome: 'Asked for another card', since: payment.cardDeclinedAt };
  }
  if (payment.unsettledSince) {
    const label = payment.refundReason ? 'Refund not confirmed' : 'Charge not confirmed';
    return { label, tone: 'danger', outcome: 'Retrying every minute. First tried', since: payment.unsettledSince };
  }
  return { label: 'Closed unpaid', tone: '', outcome: "The seeker wasn't charged", since: null };
}

function FailureLabel({ payment, now }: { payment: FailedPayment; now: Date }): VNode {
  const { label, tone, outcome, since } = describeFailure(payment);
  return (
    <>
      <span class={`badge ${tone}`}>{label}</span>
      <p class="caption">
        {outcome} {since && <RelativeTimestamp instant={since} now={now} />}
      </p>
    </>
  );
}

function renderPaymentLabel({ fee, type, paymentRef }: FailedPayment): VNode {
  return (
    <>
      <strong class="amount">
        {formatAmount(fee)} {type === 'dm' ? 'DM' : 'call'}
      </strong>
      <p class="caption user-text">{paymentRef}</p>
    </>
  );
}

export function registerFailedPaymentRoutes(app: ConsoleApp, context: ServerContext): void {
  app.get('/operator/payments', { schema: { querystring: querySchema } }, async ({ query, url }, reply) => {
    const now = context.clock.getNow();
    return sendConsolePage(context, reply, {
      title: 'Failed payments',
      description: 'Look a payment up at the processor by the reference below its amount.',
      content: (
        <>
          <StatusFilter filters={FILTERS} status={query.status} />
          <PagedTable
            page={await listFailedPayments(context.database, query, now)}
            url={url}
            empty={FILTERS[query.status].empty}
            columns={{
              Payment: renderPaymentLabel,
              Seeker: ({ seeker }) => <UserLabel user={seeker} />,
              Creator: ({ creator }) => <UserLabel user={creator} />,
              Problem: (payment) => <FailureLabel payment={payment} now={now} />,
            }}
          />
        </>
      ),
    });
  });
}
