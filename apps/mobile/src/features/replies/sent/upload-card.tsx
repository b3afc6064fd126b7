import type { ReactNode } from 'react';

import { useRequestQuery } from '../../../api/request-queries';
import { Card } from '../../../ui/card';
import { UploadStatus } from '../upload-status';

export function UploadCard({ requestId }: { requestId: string }): ReactNode {
  const { data: request } = useRequestQuery(requestId);
  return (
    <Card>
      <UploadStatus requestId={requestId} seekerName={request?.seeker.displayName} />
    </Card>
  );
}
