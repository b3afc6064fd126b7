import { expect, type BrowserContext, type Page } from '@playwright/test';
import { addDuration, MINUTE_MS } from '@reach/contracts/durations';
import type { PaidRequest } from '@reach/contracts/requests';
import type { TestApi } from '@reach/test-support/test-api';

const MIN_DECODED_FRAME_COUNT = 10;

/** Sets the server's clock to `minuteOffset` minutes after the call's booked time. */
export function setCallMinute(api: TestApi, request: PaidRequest, minuteOffset: number) {
  return api.setClock(addDuration(new Date(request.callStart!), minuteOffset * MINUTE_MS).toISOString());
}

/** Makes pages ignore remote candidates on the computer's other interfaces, so that media stays on 127.0.0.1. */
export function restrictMediaToLoopback(context: BrowserContext) {
  return context.addInitScript(() => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      override async addIceCandidate(candidate: RTCIceCandidateInit) {
        if (candidate.candidate?.includes(' 127.0.0.1 ')) await super.addIceCandidate(candidate);
      }
    };
  });
}

/** Joins the first call on the Calls tab, through the device check. */
export async function joinFirstCall(page: Page) {
  await page.getByRole('button', { name: 'Join', exact: true }).first().click();
  await page.getByRole('button', { name: 'Join call' }).click();
  await expect(page.getByRole('timer')).toBeVisible();
}

/** Waits until the page has decoded further frames of the other party's video. */
export async function expectRemoteVideoToPlay(page: Page) {
  const video = page.getByTestId('remote-video').locator('video');
  const getFrameCount = () =>
    video.evaluate((element: HTMLVideoElement) => element.getVideoPlaybackQuality().totalVideoFrames);
  await expect.poll(getFrameCount).toBeGreaterThan((await getFrameCount()) + MIN_DECODED_FRAME_COUNT);
}
