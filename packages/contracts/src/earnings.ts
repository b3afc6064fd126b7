import { z } from 'zod';
import { defineEndpoint, idParamsSchema, signedUrlSchema, timestampSchema } from './endpoint';
import { createPageSchema, pageQuerySchema } from './pagination';
import { monthSchema } from './report-periods';
import { requestTypeSchema } from './requests';

export const NO_GST_MESSAGE = 'No GST charged';

const amountsSchema = z.object({ net: z.number(), gst: z.number(), total: z.number() });
export type Amounts = z.output<typeof amountsSchema>;

/** An invoice or a credit note. The amounts of both are positive. */
const invoiceSchema = amountsSchema.extend({
  id: z.string(),
  requestId: z.string(),
  requestType: requestTypeSchema,
  number: z.string(),
  kind: z.enum(['invoice', 'credit']),
  originalInvoiceId: z.string().nullable(),
  originalInvoiceNumber: z.string().nullable(),
  issuedAt: timestampSchema,
  /** The date printed on the document, which also decides its report period. */
  issueDate: z.string(),
});
export type Invoice = z.output<typeof invoiceSchema>;
export type InvoiceKind = Invoice['kind'];

export function subtractAmounts(minuend: Amounts, subtrahend: Amounts): Amounts {
  return {
    net: minuend.net - subtrahend.net,
    gst: minuend.gst - subtrahend.gst,
    total: minuend.total - subtrahend.total,
  };
}

export const ZERO_AMOUNTS: Amounts = { net: 0, gst: 0, total: 0 };

/** Returns the effect of a document on earnings, which is negative for a credit note. */
export function getSignedAmounts({ kind, net, gst, total }: Amounts & { kind: InvoiceKind }): Amounts {
  return kind === 'credit' ? subtractAmounts(ZERO_AMOUNTS, { net, gst, total }) : { net, gst, total };
}

/** Invoices less credits. */
const monthlyTotalSchema = amountsSchema.extend({ month: z.string() });
export type MonthlyTotal = z.output<typeof monthlyTotalSchema>;

const earningsSchema = z.object({
  /** Invoices less credits, which equals `payableAmount + paidOutAmount`. */
  total: z.number(),
  /** The fees of open requests, which are not earned yet. */
  heldAmount: z.number(),
  /** Negative when a refund follows the payout of its sale. */
  payableAmount: z.number(),
  paidOutAmount: z.number(),
  /** In the Creator's time zone. */
  currentMonth: z.string(),
  /** Every month that has a document, oldest first. */
  monthlyTotals: z.array(monthlyTotalSchema),
});
export type Earnings = z.output<typeof earningsSchema>;

const subtotalSchema = amountsSchema.extend({ count: z.number() });

/** `net`, `gst` and `total` are `sales` less `credits`. */
const reportSummarySchema = amountsSchema.extend({
  sales: subtotalSchema,
  credits: subtotalSchema,
  /** Labels G1 and 1A. Null when no document of the period is for a sale made while registered for GST. */
  activityStatement: z.object({ totalSales: z.number(), gstOnSales: z.number() }).nullable(),
});
export type ReportSummary = z.output<typeof reportSummarySchema>;

const reportQuerySchema = pageQuerySchema
  .extend({
    startMonth: monthSchema,
    endMonth: monthSchema,
    format: z.enum(['json', 'csv', 'pdf'], 'Use json, csv or pdf').default('json'),
    limit: pageQuerySchema.shape.limit.unwrap().default(100),
  })
  .refine(({ startMonth, endMonth }) => startMonth <= endMonth, {
    path: ['endMonth'],
    error: "The last month can't be before the first",
  });
export type ReportQuery = z.output<typeof reportQuerySchema>;

const payoutSchema = z.object({ id: z.string(), amount: z.number(), reference: z.string(), paidAt: timestampSchema });
export type Payout = z.output<typeof payoutSchema>;

export const listInvoicesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/invoices',
  summary: 'List invoices and credit notes, newest first',
  access: 'creator',
  query: pageQuerySchema,
  response: createPageSchema(invoiceSchema),
});

export const createInvoicePdfUrlEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/invoices/:id/pdf-url',
  summary: 'Create a short-lived URL for the PDF of an invoice or credit note',
  access: 'creator',
  params: idParamsSchema,
  response: signedUrlSchema.extend({ number: z.string() }),
});

export const getEarningsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/earnings',
  summary: 'Get the earnings total, the balances and the monthly totals',
  access: 'creator',
  response: earningsSchema,
});

export const getEarningsReportEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/earnings/report',
  summary: "Get a period's totals and documents: paged as JSON, or complete as a CSV or PDF file",
  access: 'creator',
  query: reportQuerySchema,
  response: reportSummarySchema.extend({ items: z.array(invoiceSchema), nextCursor: z.string().nullable() }),
});

export const listPayoutsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/earnings/payouts',
  summary: 'List payouts, newest first',
  access: 'creator',
  query: pageQuerySchema,
  response: createPageSchema(payoutSchema),
});
