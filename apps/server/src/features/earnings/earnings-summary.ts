import type { Earnings, MonthlyTotal, ReportSummary } from '@reach/contracts/earnings';
import { ApiError } from '@reach/contracts/errors';
import type { ReportPeriod } from '@reach/contracts/report-periods';
import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Executor } from '../../infrastructure/database/database';
import { definePreparedQuery } from '../../infrastructure/database/prepared-query';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import { creatorBalances, monthlyTotals } from '../../infrastructure/database/schema/invoices';
import { isActiveDm, isScheduledCall, requests } from '../../infrastructure/database/schema/requests';
import { summarizeTotals } from '../invoices/document-totals';
import { getLocalMonth } from '../invoices/local-date';

export const NO_EARNINGS_PROFILE_MESSAGE = 'Set up your creator profile to see your earnings';

const creatorIdPlaceholder = sql.placeholder('creatorId');

function sumRequestFees(condition: SQL): SQL {
  return sql`(
    select coalesce(sum(${requests.fee}), 0) from ${requests}
    where ${requests.creatorId} = ${creatorIdPlaceholder} and ${condition}
  )`;
}

// One statement, so that every amount comes from the same snapshot. It returns a row for each month.
const getEarningsQuery = definePreparedQuery((executor) =>
  executor
    .select({
      timeZone: creatorProfiles.timeZone,
      heldAmount:
        sql`${sumRequestFees(isActiveDm(sql.placeholder('now')))} + ${sumRequestFees(isScheduledCall)}`.mapWith(Number),
      payableAmount: sql`coalesce(${creatorBalances.payableAmount}, 0)`.mapWith(Number),
      month: monthlyTotals.month,
      gst: sql`${monthlyTotals.salesGst} - ${monthlyTotals.creditsGst}`.mapWith(Number),
      total: sql`${monthlyTotals.salesTotal} - ${monthlyTotals.creditsTotal}`.mapWith(Number),
    })
    .from(creatorProfiles)
    .leftJoin(creatorBalances, eq(creatorBalances.creatorId, creatorProfiles.userId))
    .leftJoin(monthlyTotals, eq(monthlyTotals.creatorId, creatorProfiles.userId))
    .where(eq(creatorProfiles.userId, creatorIdPlaceholder))
    .orderBy(monthlyTotals.month),
);

export async function getEarnings(context: ServerContext, creatorId: string): Promise<Earnings> {
  const now = context.clock.getNow();
  const rows = await getEarningsQuery(context.database).execute({ creatorId, now });
  if (!rows[0]) throw new ApiError('not_found', NO_EARNINGS_PROFILE_MESSAGE);

  const { timeZone, heldAmount, payableAmount } = rows[0];
  const months = rows.flatMap(({ month, gst, total }): MonthlyTotal[] =>
    month ? [{ month, net: total - gst, gst, total }] : [],
  );
  const total = months.reduce((sum, month) => sum + month.total, 0);
  return {
    total,
    heldAmount,
    payableAmount,
    paidOutAmount: total - payableAmount,
    currentMonth: getLocalMonth(now, timeZone),
    monthlyTotals: months,
  };
}

const getPeriodTotalsQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(monthlyTotals)
    .where(
      and(
        eq(monthlyTotals.creatorId, creatorIdPlaceholder),
        between(monthlyTotals.month, sql.placeholder('startMonth'), sql.placeholder('endMonth')),
      ),
    ),
);

export async function getReportSummary(
  executor: Executor,
  creatorId: string,
  period: ReportPeriod,
): Promise<ReportSummary> {
  return summarizeTotals(await getPeriodTotalsQuery(executor).execute({ creatorId, ...period }));
}
