import { getSignedAmounts, type Invoice } from '@reach/contracts/earnings';
import { formatAmount } from '@reach/contracts/money';
import { formatCalendarDate, formatDayAndMonth } from '@reach/contracts/report-periods';
import FileText from 'lucide-react-native/icons/file-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';

import { getServerTime } from '../../api/server-time';
import { useStackNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui/list-row';

const SERVICE_LABELS = { dm: 'Video reply', call: 'Call' };

/** Omits the current year, and never wraps. */
function formatIssueDate(issueDate: string): string {
  const isCurrentYear = issueDate.startsWith(String(getServerTime().getFullYear()));
  return (isCurrentYear ? formatDayAndMonth(issueDate) : formatCalendarDate(issueDate)).replaceAll(' ', '\u00a0');
}

export const InvoiceRow = memo(function InvoiceRow({ invoice }: { invoice: Invoice }): ReactNode {
  const navigation = useStackNavigation();
  const isCredit = invoice.kind === 'credit';
  const description = isCredit ? `Credit for ${invoice.originalInvoiceNumber}` : SERVICE_LABELS[invoice.requestType];
  return (
    <ListRow
      title={invoice.number}
      subtitle={`${description}\u00a0· ${formatIssueDate(invoice.issueDate)}`}
      icon={isCredit ? Undo2 : FileText}
      iconTone={isCredit ? 'danger' : 'neutral'}
      value={formatAmount(getSignedAmounts(invoice).total)}
      valueColor={isCredit ? 'danger' : 'text'}
      hasChevron={false}
      onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id, number: invoice.number })}
    />
  );
});
