import type { RequestStatus } from '@reach/contracts/requests';
import type { ReactNode } from 'react';

import { Badge } from '../../ui/badge';
import { STATUS_APPEARANCES } from './request-labels';

export function StatusBadge({ status }: { status: RequestStatus }): ReactNode {
  return <Badge {...STATUS_APPEARANCES[status]} />;
}
