import { addMonths, type ReportPeriod } from '@reach/contracts/report-periods';
import { and, eq, lt, sql } from 'drizzle-orm';
import { BATCH_SIZE, iterateBatches } from '../../infrastructure/database/batches';
import type { Executor } from '../../infrastructure/database/database';
import { definePreparedQuery } from '../../infrastructure/database/prepared-query';
import { invoices, type InvoiceRow } from '../../infrastructure/database/schema/invoices';

const REPORT_COLUMNS = {
  sequence: invoices.sequence,
  issueDate: invoices.issueDate,
  kind: invoices.kind,
  number: invoices.number,
  originalInvoiceNumber: invoices.originalInvoiceNumber,
  requestType: invoices.requestType,
  buyerName: invoices.buyerName,
  customerNumber: invoices.customerNumber,
  gstRegistered: invoices.gstRegistered,
  net: invoices.net,
  gst: invoices.gst,
  total: invoices.total,
};
export type ReportDocument = Pick<InvoiceRow, keyof typeof REPORT_COLUMNS>;

const getBatchQuery = definePreparedQuery((executor) =>
  executor
    .select(REPORT_COLUMNS)
    .from(invoices)
    .where(
      and(
        eq(invoices.creatorId, sql.placeholder('creatorId')),
        sql`(${invoices.issueDate}, ${invoices.sequence}) > (${sql.placeholder('issueDate')}, ${sql.placeholder('sequence')})`,
        lt(invoices.issueDate, sql.placeholder('endDate')),
      ),
    )
    .orderBy(invoices.issueDate, invoices.sequence)
    .limit(BATCH_SIZE),
);

/** `endDate` is exclusive. */
export function getDateRange({ startMonth, endMonth }: ReportPeriod): { startDate: string; endDate: string } {
  return { startDate: `${startMonth}-01`, endDate: `${addMonths(endMonth, 1)}-01` };
}

/** Yields the documents of `period`, oldest first, in constant memory. */
export async function* iterateReportDocuments(
  executor: Executor,
  creatorId: string,
  period: ReportPeriod,
): AsyncGenerator<ReportDocument> {
  const { startDate, endDate } = getDateRange(period);
  const batches = iterateBatches<ReportDocument>((lastDocument) => {
    const { issueDate, sequence } = lastDocument ?? { issueDate: startDate, sequence: 0 };
    return getBatchQuery(executor).execute({ creatorId, issueDate, sequence, endDate });
  });
  for await (const documents of batches) yield* documents;
}
