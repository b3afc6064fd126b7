import { MINUTE_MS } from '@reach/contracts/durations';
import { listSentRepliesEndpoint } from '@reach/contracts/replies';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactNode } from 'react';

import { useApiPagedQuery } from '../../api/hooks';
import { useOpenTab } from '../../navigation/routes';
import { CompactHeader } from '../../ui/compact-header';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SentReplyCard, SentReplySkeleton } from './sent/sent-reply-card';
import { UploadCard } from './sent/upload-card';
import { useReplyExport } from './sent/use-reply-export';
import { useSubmittedRequestIds } from './use-reply-upload';

const SKELETON_CARD_COUNT = 4;

export function MyRepliesScreen(): ReactNode {
  const query = useApiPagedQuery(listSentRepliesEndpoint, { query: {} });
  const submittedRequestIds = useSubmittedRequestIds();
  const replyExport = useReplyExport();
  const openTab = useOpenTab();
  const hasUploads = submittedRequestIds.length > 0;

  /** A poster's signed URL can expire before its card scrolls into view. The age check prevents a refetch loop. */
  function refreshPosterUrls(): void {
    if (Date.now() - query.dataUpdatedAt > MINUTE_MS) void query.refetch({ cancelRefetch: false });
  }

  return (
    <Screen layout="fixed" header={<CompactHeader title="My Replies" />}>
      <PagedList
        query={query}
        getKey={(reply) => reply.requestId}
        renderItem={(reply) => (
          <SentReplyCard reply={reply} replyExport={replyExport} onPosterError={refreshPosterUrls} />
        )}
        header={
          hasUploads && submittedRequestIds.map((requestId) => <UploadCard key={requestId} requestId={requestId} />)
        }
        skeleton={Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
          <SentReplySkeleton key={index} />
        ))}
        empty={
          !hasUploads && (
            <EmptyState
              icon={Clapperboard}
              title="No replies yet"
              message="Each video you send stays here for 60 days, ready to download or share."
              action={{ label: 'Go to Inbox', onPress: () => openTab('Inbox') }}
            />
          )
        }
      />
    </Screen>
  );
}
