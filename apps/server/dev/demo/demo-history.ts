import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { addDuration, HOUR_MS } from '@reach/contracts/durations';
import { CALL_DURATION_MS } from '@reach/contracts/limits';
import { saveCallSession } from '../../src/features/calls/call-lifecycle';
import { createRequest } from '../../src/features/checkout/create-request';
import { getCreatorProfile, listCreatorSlots } from '../../src/features/discovery/profile';
import { reportRequest } from '../../src/features/moderation/reports';
import { uploadReplyPoster, uploadReplyVideo } from '../../src/features/replies/upload-reply';
import { declineRequest, requestRefund } from '../../src/features/requests/request-actions';
import { getRequest, lockRequest, transitionRequest } from '../../src/features/requests/request-store';
import { settlePayment } from '../../src/features/settlement/settle-payment';
import { runTransaction } from '../../src/infrastructure/database/database';
import type { RequestRow } from '../../src/infrastructure/database/schema/requests';
import type { DevContext } from '../dev-context';
import type { DemoSeeker } from './demo-accounts';
import { DEMO_REQUESTS, type DemoRequest } from './demo-requests';
import { SAMPLE_POSTER, SAMPLE_VIDEO } from './sample-media';

interface HistoryStep {
  time: Date;
  runStep(): Promise<void>;
}

async function submitDemoRequest(
  context: DevContext,
  demoRequest: DemoRequest,
  seeker: DemoSeeker,
): Promise<RequestRow> {
  const { creatorHandle, body, callNoticeHours } = demoRequest;
  const { dmFee, callFee } = await getCreatorProfile(context, creatorHandle, '');
  const { slots } = await listCreatorSlots(context, creatorHandle);
  const callStart =
    callNoticeHours &&
    slots.find((slot) => new Date(slot) >= addDuration(context.clock.getNow(), callNoticeHours * HOUR_MS));

  const fields = { creatorHandle, body, paymentMethodId: seeker.paymentMethodId };
  const requestId = await createRequest(context, {
    seekerId: seeker.id,
    clientKey: randomUUID(),
    input: callStart
      ? { ...fields, type: 'call', expectedFee: callFee, callStart }
      : { ...fields, type: 'dm', expectedFee: dmFee },
  });
  return getRequest(context.database, requestId);
}

async function applyOutcome(
  context: DevContext,
  { outcome, reportReason }: DemoRequest,
  { id: requestId, creatorId, callStart }: RequestRow,
): Promise<void> {
  if (outcome !== 'declined' && !callStart) {
    await uploadReplyPoster(context, requestId, (filePath) => writeFile(filePath, SAMPLE_POSTER));
    await uploadReplyVideo(context, requestId, (filePath) => writeFile(filePath, SAMPLE_VIDEO));
  }
  await runTransaction(context.database, async (transaction) => {
    const request = await lockRequest(transaction, requestId);
    const now = context.clock.getNow();
    if (outcome === 'declined') await declineRequest(transaction, request, now);
    if (outcome === 'refunded') await requestRefund(transaction, request, 'creator_refund', now);
    if (outcome === 'delivered' && callStart) {
      await saveCallSession(transaction, requestId, { startedAt: callStart, endedAt: now });
      await transitionRequest(transaction, request, { status: 'completed' }, now);
    }
  });
  await settlePayment(context, { requestId });
  // The first run captured the payment, and the second refunds it.
  if (outcome === 'refunded') await settlePayment(context, { requestId });
  if (reportReason) await reportRequest(context, requestId, { reporterId: creatorId, reason: reportReason });
}

/** Replays the demo requests through the real services, in order of time, by moving the clock to each step before `now`. */
export async function replayDemoHistory(context: DevContext, seekers: DemoSeeker[], now: Date): Promise<void> {
  const steps: HistoryStep[] = seekers.flatMap((seeker) =>
    DEMO_REQUESTS.filter((demoRequest) => demoRequest.seekerName === seeker.displayName).map((demoRequest) => ({
      time: addDuration(now, -demoRequest.ageHours * HOUR_MS),
      async runStep() {
        const request = await submitDemoRequest(context, demoRequest, seeker);
        const time = request.callStart
          ? addDuration(request.callStart, CALL_DURATION_MS)
          : addDuration(request.createdAt, (demoRequest.replyHours ?? 6) * HOUR_MS);
        if (demoRequest.outcome) steps.push({ time, runStep: () => applyOutcome(context, demoRequest, request) });
      },
    })),
  );

  while (steps.length > 0) {
    steps.sort((left, right) => left.time.getTime() - right.time.getTime());
    const step = steps.shift() as HistoryStep;
    await context.clock.setNow(step.time);
    await step.runStep();
  }
}
