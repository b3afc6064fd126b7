import { NO_GST_MESSAGE, ZERO_AMOUNTS, type Earnings, type MonthlyTotal } from '@reach/contracts/earnings';
import { formatAmount, formatPrice } from '@reach/contracts/money';
import { addMonths, getMonthName } from '@reach/contracts/report-periods';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import Landmark from 'lucide-react-native/icons/landmark';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactNode } from 'react';

import { useStackNavigation } from '../../navigation/routes';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { useIsLargeText, useIsNarrowScreen, useSeparator } from '../../ui/screen-size';
import { Stack } from '../../ui/stack';
import { FigureRow, LargeAmount } from './amount-figures';
import { MonthlyChart } from './monthly-chart';

const CHART_MONTH_OFFSETS = [-5, -4, -3, -2, -1, 0];

function getMonthlyTotal({ monthlyTotals }: Earnings, month: string): MonthlyTotal {
  return monthlyTotals.find((monthlyTotal) => monthlyTotal.month === month) ?? { month, ...ZERO_AMOUNTS };
}

function describeAmounts({ net, gst, total }: MonthlyTotal, separator: string): string {
  if (gst !== 0) return `Net ${formatAmount(net)}${separator}GST\u00a0${formatAmount(gst)}`;
  return total === 0 ? 'Nothing earned' : NO_GST_MESSAGE;
}

function describePayouts({ payableAmount, paidOutAmount }: Earnings): string {
  if (payableAmount > 0) return `${formatPrice(payableAmount)} in your next payout`;
  if (payableAmount < 0) return `${formatPrice(-payableAmount)} comes off your next payout`;
  return paidOutAmount > 0 ? "You're all paid up" : 'Paid to your bank account';
}

export function EarningsOverview({ earnings }: { earnings: Earnings }): ReactNode {
  const navigation = useStackNavigation();
  const [selectedMonth = earnings.currentMonth, setSelectedMonth] = useState<string>();
  const selectedTotal = getMonthlyTotal(earnings, selectedMonth);
  const monthName = getMonthName(selectedMonth);
  const isLargeText = useIsLargeText();
  const separator = useSeparator();
  const monthPhrase =
    selectedMonth === earnings.currentMonth && !isLargeText ? `so far in ${monthName}` : `in ${monthName}`;
  // Six touch targets do not fit on a narrow screen.
  const monthOffsets = CHART_MONTH_OFFSETS.slice(useIsNarrowScreen() ? 1 : 0);
  const chartMonths = monthOffsets.map((offset) => addMonths(earnings.currentMonth, offset));
  return (
    <>
      <Card gap={14} style={{ padding: 19 }}>
        <Stack gap={4}>
          <LargeAmount label="Total earned" amount={earnings.total} />
          <Badge
            label={`${formatPrice(selectedTotal.total)} ${monthPhrase}`}
            tone={selectedTotal.total > 0 ? 'success' : 'neutral'}
            icon={selectedTotal.total > 0 ? TrendingUp : undefined}
          />
        </Stack>
        <FigureRow
          figures={[
            { label: 'On hold', value: formatPrice(earnings.heldAmount) },
            { label: 'Owed to you', value: formatPrice(earnings.payableAmount) },
            { label: 'Paid out', value: formatPrice(earnings.paidOutAmount) },
          ]}
        />
        <MonthlyChart
          monthlyTotals={chartMonths.map((month) => getMonthlyTotal(earnings, month))}
          selectedMonth={selectedMonth}
          onSelectMonth={setSelectedMonth}
        />
      </Card>
      <ListCard>
        <ListRow
          title={`${monthName} report`}
          subtitle={describeAmounts(selectedTotal, separator)}
          icon={FileChartColumn}
          onPress={() => navigation.navigate('EarningsReport', { month: selectedMonth })}
        />
        <ListRow
          title="Payouts"
          subtitle={describePayouts(earnings)}
          icon={Landmark}
          onPress={() => navigation.navigate('Payouts')}
        />
      </ListCard>
    </>
  );
}
