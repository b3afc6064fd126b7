import type { RequestStatus } from '@reach/contracts/requests';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Badge } from '../../ui/badge';
import { STATUS_APPEARANCES } from './request-labels';

interface StatusBadgeProps {
  status: RequestStatus;
  /** The play icon of an answered request invites a tap, so it appears only in a list. */
  isDetail?: boolean;
}

export function StatusBadge({ status, isDetail }: StatusBadgeProps): ReactNode {
  const appearance = STATUS_APPEARANCES[status];
  return <Badge {...appearance} icon={isDetail && status === 'answered' ? Check : appearance.icon} />;
}
