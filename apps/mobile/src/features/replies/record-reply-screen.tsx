import type { PaidRequest } from '@reach/contracts/requests';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';

import { useRequestQuery } from '../../api/request-queries';
import { useOpenTab, useScreenParams } from '../../navigation/routes';
import { DarkThemeScope } from '../../ui/dark-theme-scope';
import { EmptyState } from '../../ui/empty-state';
import { QueryFallback } from '../../ui/query-fallback';
import { Skeleton } from '../../ui/skeleton';
import { useAnnouncement } from '../../ui/use-announcement';
import { MediaPermissionGate } from '../permissions/media-permission-gate';
import { useEffectiveRequest } from '../requests/use-effective-request';
import { CameraStep } from './recorder/camera-step';
import { PreviewStep } from './recorder/preview-step';
import { RECORDER_TITLE, RecorderFrame } from './recorder/recorder-frame';
import { SendingStep } from './recorder/sending-step';
import type { ReplyUpload } from './upload-manager';
import { useReplyUpload } from './use-reply-upload';

export function RecordReplyScreen(): ReactNode {
  const { requestId } = useScreenParams<'RecordReply'>();
  // One component reads both, so that no render sees a finished upload together with a request that is still pending.
  const query = useRequestQuery(requestId);
  const upload = useReplyUpload(requestId);

  return (
    <DarkThemeScope>
      {query.data ? (
        <CurrentStep cachedRequest={query.data} upload={upload} />
      ) : (
        <RecorderFrame>
          <QueryFallback
            query={query}
            skeleton={
              <>
                <Skeleton height={120} />
                <Skeleton aspectRatio={3 / 4} />
              </>
            }
          />
        </RecorderFrame>
      )}
    </DarkThemeScope>
  );
}

function CurrentStep({ cachedRequest, upload }: { cachedRequest: PaidRequest; upload?: ReplyUpload }): ReactNode {
  const request = useEffectiveRequest(cachedRequest);
  if (request.status === 'answered') return <SendingStep request={request} uploadStatus={undefined} />;
  if (request.status !== 'pending') return <ClosedStep request={request} />;
  if (upload?.status === 'recorded') return <PreviewStep request={request} file={upload.file} />;
  if (upload) return <SendingStep request={request} uploadStatus={upload.status} />;
  return (
    <MediaPermissionGate title={RECORDER_TITLE} purpose="record your reply">
      <CameraStep request={request} />
    </MediaPermissionGate>
  );
}

function ClosedStep({ request }: { request: PaidRequest }): ReactNode {
  const openTab = useOpenTab();
  const title = request.refundReason === 'expired' ? 'This DM has expired' : 'This request is closed';
  useAnnouncement(title);
  return (
    <RecorderFrame>
      <EmptyState
        icon={MessageCircleOff}
        tone="warning"
        title={title}
        message={`It can no longer be answered, and ${request.seeker.displayName} pays nothing.`}
        action={{ label: 'Back to Inbox', onPress: () => openTab('Inbox') }}
      />
    </RecorderFrame>
  );
}
