import { eq, isNotNull } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/database';
import { jobRuns } from '../../infrastructure/database/schema/job-runs';
import { reports } from '../../infrastructure/database/schema/moderation';
import { CONSOLE_PATH } from './console-app';
import { countUnresolvedPayments } from './failed-payments';
import { countVerificationRequests } from './verification';

interface Section {
  path: string;
  label: string;
  /** Counts the items that need the Operator's attention. */
  countItems?: (executor: Executor, now: Date) => PromiseLike<number>;
}

const REPORTS_SECTION: Section = {
  path: CONSOLE_PATH,
  label: 'Reports',
  countItems: (executor) => executor.$count(reports, eq(reports.status, 'open')),
};

/** The console's navigation, in order. */
export const SECTIONS: Section[] = [
  REPORTS_SECTION,
  { path: '/operator/verification', label: 'Verification', countItems: countVerificationRequests },
  { path: '/operator/suspensions', label: 'Suspended' },
  { path: '/operator/payments', label: 'Failed payments', countItems: countUnresolvedPayments },
  { path: '/operator/payouts', label: 'Payouts' },
  {
    path: '/operator/jobs',
    label: 'Jobs',
    countItems: (executor) => executor.$count(jobRuns, isNotNull(jobRuns.errorMessage)),
  },
  { path: '/operator/audit', label: 'Audit log' },
];

export function getSection(url: string): Section {
  return SECTIONS.findLast((section) => url.startsWith(section.path)) ?? REPORTS_SECTION;
}
