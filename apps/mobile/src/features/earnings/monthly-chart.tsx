import type { MonthlyTotal } from '@reach/contracts/earnings';
import { formatPrice } from '@reach/contracts/money';
import { formatMonth, getShortMonthName } from '@reach/contracts/report-periods';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { REDUCED_MAX_FONT_SCALE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;
const BAR_MARGIN = 5;

interface MonthlyChartProps {
  monthlyTotals: MonthlyTotal[];
  selectedMonth: string;
  onSelectMonth: (month: string) => void;
}

function getBarHeight(total: number, highestTotal: number): number {
  return MIN_BAR_HEIGHT + (total > 0 ? (total / highestTotal) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) : 0);
}

export function MonthlyChart({ monthlyTotals, selectedMonth, onSelectMonth }: MonthlyChartProps): ReactNode {
  const styles = useStyles();
  const highestTotal = Math.max(...monthlyTotals.map(({ total }) => total));
  return (
    <Row role="radiogroup" aria-label="Earnings by month" gap={0} align="stretch" style={styles.chart}>
      {monthlyTotals.map(({ month, total }) => {
        const isSelected = month === selectedMonth;
        return (
          <Touchable
            key={month}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatMonth(month)}, ${formatPrice(total)}`}
            onPress={() => onSelectMonth(month)}
            style={styles.column}
          >
            <View
              style={[styles.bar, isSelected && styles.selectedBar, { height: getBarHeight(total, highestTotal) }]}
            />
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
            >
              {getShortMonthName(month)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { marginHorizontal: -BAR_MARGIN },
  column: { flex: 1, justifyContent: 'flex-end', gap: 6 },
  bar: { marginHorizontal: BAR_MARGIN, borderRadius: 10, backgroundColor: colors.border },
  selectedBar: { backgroundColor: colors.accent },
}));
