import { expect, type BrowserContext, type Page } from '@playwright/test';

const MIN_DECODED_FRAME_COUNT = 10;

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
  await page
    .getByRole('button', { name: /^Join,/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Join call' }).click();
  await expect(page.getByRole('timer')).toBeVisible();
}

/** Waits until the page has decoded further frames of the video with `testId`. */
export async function expectVideoToPlay(page: Page, testId = 'remote-video') {
  const video = page.getByTestId(testId).locator('video');
  const getFrameCount = () =>
    video.evaluate((element: HTMLVideoElement) => element.getVideoPlaybackQuality().totalVideoFrames);
  await expect.poll(getFrameCount).toBeGreaterThan((await getFrameCount()) + MIN_DECODED_FRAME_COUNT);
}
