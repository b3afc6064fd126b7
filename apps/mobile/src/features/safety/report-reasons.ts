import type { PaidRequest, RequestType } from '@reach/contracts/requests';
import type { Role } from '@reach/contracts/users';

/** Offered after every list of reasons. It is the only one that requires details. */
export const OTHER_REASON = 'Something else';

const POOR_REPLY = "The reply isn't a real answer";
const HARASSMENT = 'Harassment or threats';
const EXPLICIT_CONTENT = 'Sexual or violent content';
const SCAM = 'Spam or a scam';
const IMPERSONATION = 'Pretending to be someone else';
const PERSONAL_DETAILS = 'Asking for personal details';

export const PROFILE_REPORT_REASONS = [IMPERSONATION, 'Offensive photo, name or bio', SCAM, 'May be under 18'];

/** Keyed by the reporter's role and the request's type. */
const REQUEST_REPORT_REASONS: Record<Role, Record<RequestType, string[]>> = {
  seeker: {
    dm: [POOR_REPLY, HARASSMENT, EXPLICIT_CONTENT, IMPERSONATION, SCAM],
    call: ["The call wasn't what I paid for", HARASSMENT, EXPLICIT_CONTENT, IMPERSONATION],
  },
  creator: {
    dm: [HARASSMENT, EXPLICIT_CONTENT, PERSONAL_DETAILS, SCAM],
    call: [HARASSMENT, EXPLICIT_CONTENT, PERSONAL_DETAILS, 'Recording the call'],
  },
};

export function listReportReasons({ type, reply }: PaidRequest, role: Role): string[] {
  return REQUEST_REPORT_REASONS[role][type].filter((reason) => reason !== POOR_REPLY || reply !== null);
}
