import { NO_GST_MESSAGE, type ReportSummary } from '@reach/contracts/earnings';
import { formatAmount } from '@reach/contracts/money';
import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { Row } from '../../ui/row';
import { useIsLargeText } from '../../ui/screen-size';
import { SectionHeading } from '../../ui/section-heading';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { LargeAmount } from './amount-figures';

function AmountLine({ label, amount }: { label: string; amount: number }): ReactNode {
  const Layout = useIsLargeText() ? Stack : Row;
  return (
    <Layout accessible aria-label={`${label}, ${formatAmount(amount)}`} justify="space-between">
      <Text color="textSecondary">{label}</Text>
      <Text variant="bodyStrong" color={amount < 0 ? 'danger' : 'text'}>
        {formatAmount(amount)}
      </Text>
    </Layout>
  );
}

/** Draws the totals and the heading of the documents below them, or nothing for a period without documents. */
export function ReportTotals({ summary }: { summary: ReportSummary }): ReactNode {
  const { sales, credits, activityStatement } = summary;
  if (sales.count + credits.count === 0) return null;
  return (
    <>
      <Card gap={10} style={{ padding: 19 }}>
        <LargeAmount label="Sales less credits" amount={summary.total} />
        <AmountLine label={`Sales (${sales.count.toLocaleString('en-AU')})`} amount={sales.total} />
        <AmountLine label={`Credits (${credits.count.toLocaleString('en-AU')})`} amount={-credits.total} />
        <Divider />
        <AmountLine label="Net of GST" amount={summary.net} />
        <AmountLine label={activityStatement ? 'GST included' : NO_GST_MESSAGE} amount={summary.gst} />
      </Card>
      {activityStatement && (
        <Card gap={10} style={{ padding: 19 }}>
          <Text role="heading" variant="label">
            For your activity statement
          </Text>
          <AmountLine label="Total sales (G1)" amount={activityStatement.totalSales} />
          <AmountLine label="GST on sales (1A)" amount={activityStatement.gstOnSales} />
        </Card>
      )}
      <SectionHeading title="Invoices and credits" />
    </>
  );
}
