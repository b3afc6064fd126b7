import { formatPrice } from '@reach/contracts/money';
import type { PaidRequest } from '@reach/contracts/requests';

import { formatWeekdayDateTime } from '../../../format/dates';

/** Completes "Send it …": "by Mon 18 Jan, 3:36 pm to earn $50". */
export function describeReplyDeadline({ expiresAt, fee }: PaidRequest): string {
  const reward = `to earn\u00a0${formatPrice(fee)}`;
  return expiresAt ? `by ${formatWeekdayDateTime(expiresAt)} ${reward}` : reward;
}
