import {
  addMonths,
  formatPeriod,
  formatShortPeriod,
  type PeriodUnit,
  type ReportPeriod,
} from '@reach/contracts/report-periods';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { IconButton } from '../../ui/icon-button';
import type { Option } from '../../ui/option';
import { Row } from '../../ui/row';
import { useIsLargeText, useIsNarrowScreen } from '../../ui/screen-size';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';

interface PeriodPickerProps {
  unit: PeriodUnit;
  period: ReportPeriod;
  /** From the month of the first document to the current month. */
  availableRange: ReportPeriod;
  onChangeUnit: (unit: PeriodUnit) => void;
  /** Receives the nearest month of the previous or next period. */
  onChangeMonth: (month: string) => void;
}

export function PeriodPicker({
  unit,
  period,
  availableRange,
  onChangeUnit,
  onChangeMonth,
}: PeriodPickerProps): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const unitOptions: Option<PeriodUnit>[] = [
    { value: 'month', label: 'Month' },
    { value: 'quarter', label: 'Quarter' },
    { value: 'year', label: useIsLargeText() ? 'Year' : 'Tax year' },
  ];
  useAnnouncement(formatPeriod(period));
  return (
    <>
      <SegmentedControl label="Report period" options={unitOptions} value={unit} onChange={onChangeUnit} />
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={`Previous ${unit}`}
          isDisabled={period.startMonth <= availableRange.startMonth}
          onPress={() => onChangeMonth(addMonths(period.startMonth, -1))}
        />
        <Text role="heading" variant="label" align="center">
          {isNarrowScreen ? formatShortPeriod(period) : formatPeriod(period)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={`Next ${unit}`}
          isDisabled={period.endMonth >= availableRange.endMonth}
          onPress={() => onChangeMonth(addMonths(period.endMonth, 1))}
        />
      </Row>
    </>
  );
}
