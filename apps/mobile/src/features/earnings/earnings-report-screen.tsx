import { getEarningsEndpoint, getEarningsReportEndpoint } from '@reach/contracts/earnings';
import {
  getMonthOfDate,
  getPeriod,
  monthSchema,
  type PeriodUnit,
  type ReportPeriod,
} from '@reach/contracts/report-periods';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import { useState, type ReactNode } from 'react';

import { useApiPagedQuery, useApiQuery } from '../../api/hooks';
import { getServerTime } from '../../api/server-time';
import { useScreenParams } from '../../navigation/routes';
import { ButtonRow } from '../../ui/button-row';
import { CompactHeader } from '../../ui/compact-header';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SummarySkeleton } from './earnings-skeletons';
import { InvoiceRow } from './invoice-row';
import { PeriodPicker } from './period-picker';
import { ReportTotals } from './report-totals';
import { ShareReportButton } from './share-report-button';

const PAGE_SIZE = 20;

/** Returns the months from the first document to now. Until the earnings load, that is the current month in UTC. */
function useAvailableRange(): ReportPeriod {
  const { data: earnings } = useApiQuery(getEarningsEndpoint, {});
  const endMonth = earnings?.currentMonth ?? getMonthOfDate(getServerTime().toISOString());
  return { startMonth: earnings?.monthlyTotals[0]?.month ?? endMonth, endMonth };
}

export function EarningsReportScreen(): ReactNode {
  // A link can omit the month or carry any text.
  const initialMonth = monthSchema.safeParse(useScreenParams<'EarningsReport'>()?.month).data;
  const availableRange = useAvailableRange();
  const [month = availableRange.endMonth, setMonth] = useState(initialMonth);
  const [unit, setUnit] = useState<PeriodUnit>('month');
  const period = getPeriod(unit, month);
  const reportQuery = useApiPagedQuery(getEarningsReportEndpoint, { query: { ...period, limit: PAGE_SIZE } });
  const summary = reportQuery.data?.pages[0];

  return (
    <Screen
      layout="fixed"
      header={<CompactHeader title="Report" />}
      footer={
        <ButtonRow>
          <ShareReportButton period={period} format="csv" />
          <ShareReportButton period={period} format="pdf" />
        </ButtonRow>
      }
    >
      <PagedList
        isGrouped
        isAboveFooter
        query={reportQuery}
        header={
          <>
            <PeriodPicker
              unit={unit}
              period={period}
              availableRange={availableRange}
              onChangeUnit={setUnit}
              onChangeMonth={setMonth}
            />
            {summary && <ReportTotals summary={summary} />}
          </>
        }
        renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
        getKey={(invoice) => invoice.id}
        skeleton={<SummarySkeleton />}
        empty={
          <EmptyState
            icon={FileChartColumn}
            title={`No sales this ${unit}`}
            message="You can still share it as a nil report for your records."
          />
        }
      />
    </Screen>
  );
}
