import { getSignedAmounts, type Invoice } from '@reach/contracts/earnings';
import { formatAmount } from '@reach/contracts/money';
import { formatCalendarDate, formatDayAndMonth } from '@reach/contracts/report-periods';
import FileText from 'lucide-react-native/icons/file-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';

import { getServerTime } from '../../api/server-time';
import { preventWrapping } from '../../format/wrapping';
import { useStackNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui/list-row';
import { useIsLargeText, useIsNarrowScreen } from '../../ui/screen-size';

const SERVICE_LABELS = { dm: 'Video reply', call: 'Call' };

export const InvoiceRow = memo(function InvoiceRow({ invoice }: { invoice: Invoice }): ReactNode {
  const navigation = useStackNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const isCredit = invoice.kind === 'credit';
  const isCurrentYear = invoice.issueDate.startsWith(String(getServerTime().getFullYear()));
  const issueDate = isCurrentYear ? formatDayAndMonth(invoice.issueDate) : formatCalendarDate(invoice.issueDate);
  const hasSeparateDateLine = isLargeText || isCredit;
  const icon = isCredit ? Undo2 : FileText;
  const description = invoice.originalInvoiceNumber
    ? `Credit for ${preventWrapping(invoice.originalInvoiceNumber)}`
    : SERVICE_LABELS[invoice.requestType];
  return (
    <ListRow
      title={invoice.number}
      subtitle={description + preventWrapping(hasSeparateDateLine ? `\n${issueDate}` : ` · ${issueDate}`)}
      icon={isNarrowScreen ? undefined : icon}
      iconTone={isCredit ? 'danger' : 'neutral'}
      value={formatAmount(getSignedAmounts(invoice).total)}
      valueColor={isCredit ? 'danger' : 'text'}
      hasChevron={false}
      onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id, number: invoice.number })}
    />
  );
});
