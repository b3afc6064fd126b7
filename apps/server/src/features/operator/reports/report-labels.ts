import type { ReportListItem } from './report-queries';

export const REPORT_STATUSES = {
  open: {
    label: 'Open',
    tone: 'warning',
    empty: { title: 'No open reports', message: 'New reports show here, oldest first.' },
  },
  actioned: {
    label: 'Actioned',
    tone: 'success',
    empty: { title: 'No actioned reports', message: 'A report moves here when you act on it.' },
  },
  dismissed: {
    label: 'Dismissed',
    tone: '',
    empty: { title: 'No dismissed reports', message: 'A report moves here when you dismiss it.' },
  },
};

const SUBJECT_LABELS = { dm: 'DM', call: 'Call', profile: 'Profile' };
const MAX_HEADLINE_LENGTH = 80;

export function getSubjectLabel({ requestType }: ReportListItem): string {
  return SUBJECT_LABELS[requestType ?? 'profile'];
}

export function getReasonText({ reason }: ReportListItem): string {
  return reason ?? 'The text of this report has been deleted';
}

/** Returns the first line of the reason, which the app fills with the preset reason. */
export function getReasonHeadline(report: ReportListItem): string {
  const [firstLine = ''] = getReasonText(report).split('\n');
  const characters = Array.from(firstLine);
  return characters.length > MAX_HEADLINE_LENGTH ? `${characters.slice(0, MAX_HEADLINE_LENGTH).join('')}…` : firstLine;
}
