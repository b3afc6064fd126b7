import { sql } from 'drizzle-orm';
import type { HoldSummary } from '../dev/fakes/fake-payment-gateway';
import type { Executor } from '../src/infrastructure/database/database';

/** Each query returns the ids that violate its invariant. `holds` is the gateway's own record. */
const VIOLATION_QUERIES = {
  'payment is unsettled': `select id from audited_requests where unsettled_since is not null`,
  'attempt is unresolved': `select id from audited_attempts where status in ('in_flight', 'released')`,
  'hold or charge belongs to no request': `
    select reference from holds
    where status <> 'voided' and not exists (select from audited_requests where attempt_id = reference)`,
  'request disagrees with the gateway': `
    select id from audited_requests request left join holds on reference = attempt_id
    where holds.amount is distinct from fee or (request.status, payment_status, holds.status) not in (
      ('pending', 'held', 'held'), ('pending', 'held', 'expired'),
      ('scheduled', 'held', 'held'), ('scheduled', 'held', 'expired'),
      ('answered', 'captured', 'captured'), ('answered', 'failed', 'expired'),
      ('completed', 'captured', 'captured'), ('completed', 'failed', 'expired'),
      ('refunded', 'voided', 'voided'), ('refunded', 'failed', 'voided'), ('refunded', 'refunded', 'refunded'))`,
  'ledger disagrees with the gateway': `
    select id from audited_attempts attempt left join holds on reference = id
    where array(select kind from ledger_entries where attempt_id = attempt.id and amount = holds.amount order by id)
      <> case
        when failure_code is not null then '{}'::text[]
        when holds.status = 'voided' then '{hold,void}'
        when holds.status = 'captured' then '{hold,capture}'
        when holds.status = 'refunded' then '{hold,capture,refund}'
        else '{hold}'
      end`,
  'documents disagree with the request': `
    select id from audited_requests request
    where array(select kind from invoices where request_id = request.id and (total, gst) = (fee, gst_amount) order by sequence)
      <> case payment_status when 'captured' then '{invoice}'::text[] when 'refunded' then '{invoice,credit}' else '{}' end`,
  'document numbers have a gap': `
    select creator_id from invoices where creator_id in (select creator_id from audited_requests)
    group by creator_id, kind having max(right(number, 6)::int) <> count(*)`,
  'balance disagrees with the gateway': `
    select creator_id from audited_requests join holds on reference = attempt_id
    left join creator_balances using (creator_id)
    group by creator_id, payable_amount
    having coalesce(payable_amount, 0) <> coalesce(sum(amount) filter (where holds.status = 'captured'), 0)`,
  'answered DM has no reply': `
    select id from audited_requests request
    where status = 'answered' and not exists (select from replies where request_id = request.id)`,
};

/**
 * Compares the gateway's `holds` with the requests, ledger, documents and balances of `seekerIds`, and returns each
 * disagreement. A payment that has not settled yet counts as one.
 */
export async function listPaymentViolations(database: Executor, holds: HoldSummary[], seekerIds: string[]) {
  const violations = Object.entries(VIOLATION_QUERIES).map(
    ([name, query]) => sql`select ${name} || ': id=' || id as description from (${sql.raw(query)}) as violation (id)`,
  );
  const { rows } = await database.execute<{ description: string }>(sql`
    with
      holds as (select * from json_to_recordset(${JSON.stringify(holds)}) as hold (reference uuid, amount int, status text)),
      audited_requests as (select * from requests where seeker_id in ${seekerIds}),
      audited_attempts as (select * from payment_attempts where seeker_id in ${seekerIds})
    ${sql.join(violations, sql` union all `)}
  `);
  return rows.map((row) => row.description);
}
