import type { PaidRequest } from '@reach/contracts/requests';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Send from 'lucide-react-native/icons/send';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { shortenName } from '../../../format/names';
import { useStackNavigation } from '../../../navigation/routes';
import { Button } from '../../../ui/button';
import { ButtonRow } from '../../../ui/button-row';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { useAnnouncement } from '../../../ui/use-announcement';
import { describeOutcome } from '../../requests/request-outcome';
import { UPLOAD_FAILURE_MESSAGE, useUploadFailureButtons } from '../upload-errors';
import { isInFlight, type UploadState } from '../upload-state';
import { UploadStatus } from '../upload-status';
import { useNextDm } from '../use-next-dm';
import { NextDmCard } from './next-dm-card';
import { RecorderFrame } from './recorder-frame';
import { describeReplyDeadline } from './reply-deadline';

const SENT_TITLE = 'Reply sent';

interface SendingStepProps {
  request: PaidRequest;
  /** Undefined once the reply has been delivered. */
  uploadStatus: UploadState['status'] | undefined;
}

function SendingMessage({ request, uploadStatus }: SendingStepProps): ReactNode {
  if (uploadStatus === undefined) {
    return (
      <EmptyState
        isCompact
        icon={Check}
        tone="success"
        title={SENT_TITLE}
        message={`${describeOutcome(request).creator.message} Your video is in My\u00a0Replies.`}
      />
    );
  }
  if (isInFlight(uploadStatus)) {
    return (
      <EmptyState
        isCompact
        icon={Send}
        tone="accent"
        title="Your reply is on its way"
        message="You can keep using the app."
      />
    );
  }
  return (
    <EmptyState
      isCompact
      icon={CloudOff}
      tone="danger"
      title="Not sent yet"
      message="This DM is still waiting for your reply."
    />
  );
}

function FailedStep({ request }: { request: PaidRequest }): ReactNode {
  const navigation = useStackNavigation();
  const title = `Your reply to ${shortenName(request.seeker.displayName)} wasn't\u00a0sent`;
  const buttons = useUploadFailureButtons(request.id);
  useAnnouncement(title);
  const footer = (
    <>
      <ButtonRow>
        <Button label="Not now" variant="secondary" flex={1} onPress={navigation.goBack} />
        <Button {...buttons.retry} flex={1} />
      </ButtonRow>
      <Button {...buttons.discard} />
    </>
  );
  return (
    <RecorderFrame footer={footer}>
      <EmptyState
        isCompact
        icon={CloudOff}
        tone="danger"
        title={title}
        message={`${UPLOAD_FAILURE_MESSAGE} Send it ${describeReplyDeadline(request)}.`}
      />
    </RecorderFrame>
  );
}

export function SendingStep({ request, uploadStatus }: SendingStepProps): ReactNode {
  const navigation = useStackNavigation();
  const nextDm = useNextDm(request.id);
  const hasFailed = uploadStatus !== undefined && !isInFlight(uploadStatus);

  useAnnouncement(uploadStatus === undefined ? SENT_TITLE : undefined);
  if (uploadStatus === 'failed') return <FailedStep request={request} />;

  const footer = (
    <ButtonRow>
      <Button
        label={hasFailed ? 'Later' : 'Done'}
        variant={nextDm || hasFailed ? 'secondary' : 'primary'}
        flex={1}
        onPress={navigation.goBack}
      />
      {nextDm && (
        <Button
          label="Next DM"
          icon={Video}
          variant={hasFailed ? 'secondary' : 'primary'}
          flex={1.7}
          onPress={() => navigation.replace('RecordReply', { requestId: nextDm.id })}
        />
      )}
    </ButtonRow>
  );

  return (
    <RecorderFrame isFooterAlwaysPinned footer={footer}>
      <SendingMessage request={request} uploadStatus={uploadStatus} />
      {uploadStatus && (
        <Card>
          <UploadStatus requestId={request.id} seekerName={request.seeker.displayName} />
        </Card>
      )}
      {nextDm && <NextDmCard request={nextDm} />}
    </RecorderFrame>
  );
}
