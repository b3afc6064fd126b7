import type { Readable } from 'node:stream';
import { getSignedAmounts } from '@reach/contracts/earnings';
import { ApiError } from '@reach/contracts/errors';
import { CURRENCY } from '@reach/contracts/money';
import type { ReportPeriod } from '@reach/contracts/report-periods';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { createCsvAmount, createCsvStream, type CsvColumns } from '../../infrastructure/csv';
import type { Executor } from '../../infrastructure/database/database';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import { users } from '../../infrastructure/database/schema/users';
import { KeyedMutex } from '../../infrastructure/keyed-mutex';
import { getLocalDate } from '../invoices/local-date';
import { getDocumentTitle, SERVICE_NAMES } from './document-labels';
import { NO_EARNINGS_PROFILE_MESSAGE } from './earnings-summary';
import { renderReportInWorker } from './pdf/pdf-pool';
import type { Seller } from './pdf/seller-block';
import { iterateReportDocuments, type ReportDocument } from './report-documents';

/** A credit note's amounts are negative, so the sum of each amount column is the report's figure. */
const CSV_COLUMNS: CsvColumns<ReportDocument> = {
  Date: (document) => document.issueDate,
  Number: (document) => document.number,
  Type: getDocumentTitle,
  'Credit for': (document) => document.originalInvoiceNumber,
  Description: (document) => SERVICE_NAMES[document.requestType],
  Customer: (document) => document.buyerName,
  'Customer number': (document) => document.customerNumber,
  Currency: () => CURRENCY,
  Net: (document) => createCsvAmount(getSignedAmounts(document).net),
  GST: (document) => createCsvAmount(getSignedAmounts(document).gst),
  Total: (document) => createCsvAmount(getSignedAmounts(document).total),
};

/** Limits each Creator to one report at a time, so that one Creator cannot occupy every worker thread. */
const reportMutex = new KeyedMutex();

export function createReportCsv(executor: Executor, creatorId: string, period: ReportPeriod): Readable {
  return createCsvStream(iterateReportDocuments(executor, creatorId, period), CSV_COLUMNS);
}

async function getCurrentSeller(executor: Executor, creatorId: string): Promise<Seller & { timeZone: string }> {
  const [row] = await executor
    .select({ profile: creatorProfiles, displayName: users.displayName })
    .from(creatorProfiles)
    .innerJoin(users, eq(users.id, creatorProfiles.userId))
    .where(eq(creatorProfiles.userId, creatorId));
  if (!row) throw new ApiError('not_found', NO_EARNINGS_PROFILE_MESSAGE);
  const { sellerLegalName, handle, gstNumber, timeZone } = row.profile;
  return { sellerName: sellerLegalName || row.displayName, sellerHandle: handle, gstNumber, timeZone };
}

export function createReportPdf(context: ServerContext, creatorId: string, period: ReportPeriod): Promise<Buffer> {
  return reportMutex.runExclusive(creatorId, async () => {
    const seller = await getCurrentSeller(context.database, creatorId);
    const documents: ReportDocument[] = [];
    for await (const document of iterateReportDocuments(context.database, creatorId, period)) documents.push(document);
    const createdAt = context.clock.getNow();
    const creationDate = getLocalDate(createdAt, seller.timeZone);
    return renderReportInWorker({ seller, period, createdAt, creationDate, documents });
  });
}
