import {
  getSignedAmounts,
  subtractAmounts,
  type Amounts,
  type InvoiceKind,
  type ReportSummary,
} from '@reach/contracts/earnings';

const ZERO_TOTALS = {
  salesCount: 0,
  salesGst: 0,
  salesTotal: 0,
  creditsCount: 0,
  creditsGst: 0,
  creditsTotal: 0,
  taxableTotal: 0,
};

/** The sums of any set of documents. */
export type DocumentTotals = typeof ZERO_TOTALS;
export type DocumentAmounts = Amounts & { kind: InvoiceKind; gstRegistered: boolean };

export const TOTALS_FIELDS = Object.keys(ZERO_TOTALS) as (keyof DocumentTotals)[];

export function getDocumentTotals(document: DocumentAmounts): DocumentTotals {
  const taxableTotal = document.gstRegistered ? getSignedAmounts(document).total : 0;
  return document.kind === 'invoice'
    ? { ...ZERO_TOTALS, taxableTotal, salesCount: 1, salesGst: document.gst, salesTotal: document.total }
    : { ...ZERO_TOTALS, taxableTotal, creditsCount: 1, creditsGst: document.gst, creditsTotal: document.total };
}

function createSubtotal(count: number, gst: number, total: number): ReportSummary['sales'] {
  return { count, net: total - gst, gst, total };
}

export function summarizeTotals(totalsList: DocumentTotals[]): ReportSummary {
  const sumField = (field: keyof DocumentTotals): number => totalsList.reduce((sum, totals) => sum + totals[field], 0);
  const sales = createSubtotal(sumField('salesCount'), sumField('salesGst'), sumField('salesTotal'));
  const credits = createSubtotal(sumField('creditsCount'), sumField('creditsGst'), sumField('creditsTotal'));
  const amounts = subtractAmounts(sales, credits);
  const hasGst = sales.gst > 0 || credits.gst > 0;
  return {
    ...amounts,
    sales,
    credits,
    activityStatement: hasGst ? { totalSales: sumField('taxableTotal'), gstOnSales: amounts.gst } : null,
  };
}
