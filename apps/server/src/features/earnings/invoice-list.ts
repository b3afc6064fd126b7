import type { Invoice } from '@reach/contracts/earnings';
import type { Page, PageQuery } from '@reach/contracts/pagination';
import type { ReportPeriod } from '@reach/contracts/report-periods';
import { and, desc, eq, gte, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../infrastructure/database/database';
import { definePreparedQuery } from '../../infrastructure/database/prepared-query';
import { invoices } from '../../infrastructure/database/schema/invoices';
import { createPage, decodeCursor } from '../../infrastructure/http/pagination';
import { getDateRange } from './report-documents';

/** The issue date, in a year that PostgreSQL accepts, and the sequence number. */
const cursorSchema = z.tuple([z.iso.date().regex(/^[1-9]/), z.int()]);

const UNBOUNDED_DATE_RANGE = { startDate: '-infinity', endDate: 'infinity' };

const getListQuery = definePreparedQuery((executor) =>
  executor
    .select({
      id: invoices.id,
      sequence: invoices.sequence,
      requestId: invoices.requestId,
      requestType: invoices.requestType,
      number: invoices.number,
      kind: invoices.kind,
      net: invoices.net,
      gst: invoices.gst,
      total: invoices.total,
      originalInvoiceId: invoices.originalInvoiceId,
      originalInvoiceNumber: invoices.originalInvoiceNumber,
      issuedAt: invoices.issuedAt,
      issueDate: invoices.issueDate,
    })
    .from(invoices)
    .where(
      and(
        eq(invoices.creatorId, sql.placeholder('creatorId')),
        gte(invoices.issueDate, sql.placeholder('startDate')),
        lt(
          sql`(${invoices.issueDate}, ${invoices.sequence})`,
          sql`(${sql.placeholder('issueDate')}, ${sql.placeholder('sequence')})`,
        ),
      ),
    )
    .orderBy(desc(invoices.issueDate), desc(invoices.sequence))
    .limit(sql.placeholder('limit')),
);

/** Lists invoices and credit notes, newest first: those of `period`, or else all. */
export async function listInvoices(
  executor: Executor,
  creatorId: string,
  { cursor, limit, period }: PageQuery & { period?: ReportPeriod },
): Promise<Page<Invoice>> {
  const { startDate, endDate } = period ? getDateRange(period) : UNBOUNDED_DATE_RANGE;
  const [issueDate, sequence] = decodeCursor(cursor, cursorSchema) ?? [endDate, 0];
  const rows = await getListQuery(executor).execute({ creatorId, startDate, issueDate, sequence, limit: limit + 1 });
  return createPage(rows, {
    limit,
    getSortKey: (row) => [row.issueDate, row.sequence],
    toItem: (row) => ({ ...row, issuedAt: row.issuedAt.toISOString() }),
  });
}
