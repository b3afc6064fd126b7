import { useEffect } from 'react';

import { hasErrorCode } from '../../api/errors';
import { useRequestQuery } from '../../api/request-queries';
import { useTimeSelector } from '../../api/use-time-selector';
import { getRemainingMs } from '../../format/durations';
import { isInFlight } from './upload-state';
import { useReplyUpload, useUploadManager } from './use-reply-upload';

/** Deletes a draft once its request can no longer be answered. An upload in flight gets its outcome from the server. */
export function DraftExpiry({ requestId }: { requestId: string }): null {
  const uploadManager = useUploadManager();
  const upload = useReplyUpload(requestId);
  const { data: request, error } = useRequestQuery(requestId);
  const isOverdue = useTimeSelector((now) =>
    Boolean(request?.expiresAt && getRemainingMs(request.expiresAt, now) === 0),
  );
  const isClosed = request ? request.status !== 'pending' || isOverdue : hasErrorCode(error, 'not_found');
  const shouldDelete = isClosed && !isInFlight(upload?.status);

  useEffect(() => {
    if (shouldDelete) void uploadManager.discardDraft(requestId);
  }, [requestId, shouldDelete, uploadManager]);

  return null;
}
