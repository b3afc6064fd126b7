import { addDuration, MINUTE_MS } from '@reach/contracts/durations';
import { getMonthOfDate } from '@reach/contracts/report-periods';
import { and, eq, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../../infrastructure/database/database';
import { createPlaceholders, definePreparedQuery } from '../../infrastructure/database/prepared-query';
import { monthlyTotals } from '../../infrastructure/database/schema/invoices';
import { getDocumentTotals, TOTALS_FIELDS, type DocumentAmounts } from './document-totals';

/** An older claim belongs to a process that died. */
const REPORT_CLAIM_TIMEOUT_MS = 30 * MINUTE_MS;

export interface CreatorMonth {
  creatorId: string;
  month: string;
}

const getAddTotalsQuery = definePreparedQuery((executor) =>
  executor
    .insert(monthlyTotals)
    .values(createPlaceholders(['creatorId', 'month', ...TOTALS_FIELDS]))
    .onConflictDoUpdate({
      target: [monthlyTotals.creatorId, monthlyTotals.month],
      set: Object.fromEntries(
        TOTALS_FIELDS.map((field) => [field, sql`${monthlyTotals[field]} + ${sql.placeholder(field)}`]),
      ),
    }),
);

export async function addDocumentToMonthlyTotals(
  transaction: Transaction,
  document: DocumentAmounts & { creatorId: string; issueDate: string },
): Promise<void> {
  await getAddTotalsQuery(transaction).execute({
    creatorId: document.creatorId,
    month: getMonthOfDate(document.issueDate),
    ...getDocumentTotals(document),
  });
}

function isCreatorMonth({ creatorId, month }: CreatorMonth): SQL | undefined {
  return and(eq(monthlyTotals.creatorId, creatorId), eq(monthlyTotals.month, month));
}

/** Returns true to the one caller that may send the month's report now. */
export async function claimMonthlyReport(executor: Executor, creatorMonth: CreatorMonth, now: Date): Promise<boolean> {
  const isUnclaimed = or(
    isNull(monthlyTotals.reportClaimedAt),
    lt(monthlyTotals.reportClaimedAt, addDuration(now, -REPORT_CLAIM_TIMEOUT_MS)),
  );
  const { rowCount } = await executor
    .update(monthlyTotals)
    .set({ reportClaimedAt: now })
    .where(and(isCreatorMonth(creatorMonth), isNull(monthlyTotals.reportSentAt), isUnclaimed));
  return rowCount === 1;
}

/** With a null `reportSentAt`, the report can be claimed again. */
export async function releaseMonthlyReport(
  executor: Executor,
  creatorMonth: CreatorMonth,
  reportSentAt: Date | null,
): Promise<void> {
  await executor
    .update(monthlyTotals)
    .set({ reportClaimedAt: null, reportSentAt })
    .where(and(isCreatorMonth(creatorMonth), isNull(monthlyTotals.reportSentAt)));
}
