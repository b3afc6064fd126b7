import type { ReplyUploadUrls } from '@reach/contracts/replies';
import { SAMPLE_POSTER, SAMPLE_VIDEO } from '../dev/demo/sample-media';
import { fetchResult } from './api-client';
import { createPendingDm, reloadRequest, type TestCreator, type TestRequest } from './factories';
import type { TestContext } from './test-context';

/** Sends `content` to a signed upload URL. A stream is sent with chunked encoding. */
export async function putFile(url: string, content: Buffer | ReadableStream, contentType = 'video/mp4') {
  const headers = { 'content-type': contentType };
  const response = await fetch(url, { method: 'PUT', headers, body: content, duplex: 'half' } as RequestInit);
  const text = await response.text();
  return { status: response.status, body: text ? JSON.parse(text) : null };
}

async function putAcceptedFile(...parameters: Parameters<typeof putFile>) {
  const { status, body } = await putFile(...parameters);
  if (status !== 204) throw new Error(`Upload was refused: status=${status}, body=${JSON.stringify(body)}`);
}

export function fetchUploadUrls(
  context: TestContext,
  request: Pick<TestRequest, 'id' | 'creator'>,
): Promise<ReplyUploadUrls> {
  return fetchResult(context, request.creator, `POST /v1/requests/${request.id}/reply/upload-url`);
}

/** Answers a pending DM with a poster and `video`, which by default lasts 8 seconds. */
export async function answerDm(
  context: TestContext,
  request: Pick<TestRequest, 'id' | 'creator'>,
  video: Buffer = SAMPLE_VIDEO,
) {
  const { videoUploadUrl, posterUploadUrl } = await fetchUploadUrls(context, request);
  await putAcceptedFile(posterUploadUrl, SAMPLE_POSTER, 'image/jpeg');
  await putAcceptedFile(videoUploadUrl, video);
}

/** The fee is captured when the test runs the queued jobs. */
export async function createAnsweredDm(
  ...[context, options]: Parameters<typeof createPendingDm>
): Promise<TestRequest> {
  const request = await createPendingDm(context, options);
  await answerDm(context, request);
  return { ...(await reloadRequest(context, request)), seeker: request.seeker, creator: request.creator };
}

export async function fetchPlaybackUrl(
  context: TestContext,
  request: Pick<TestRequest, 'id' | 'seeker'>,
): Promise<string> {
  return (await fetchResult(context, request.seeker, `POST /v1/requests/${request.id}/reply/playback-url`)).url;
}

/** Plays the reply as the Seeker, which marks it as played, and returns the video's bytes. */
export async function playReply(context: TestContext, request: Pick<TestRequest, 'id' | 'seeker'>) {
  const response = await fetch(await fetchPlaybackUrl(context, request));
  return Buffer.from(await response.arrayBuffer());
}

/** Returns the Creator's new `avatarUrl`. */
export async function uploadAvatar(
  context: TestContext,
  creator: TestCreator,
  photo: Buffer = SAMPLE_POSTER,
): Promise<string> {
  const { url } = await fetchResult(context, creator, 'POST /v1/me/avatar/upload-url');
  await putAcceptedFile(url, photo, 'image/jpeg');
  return (await fetchResult(context, creator, 'GET /v1/me/creator-profile')).avatarUrl;
}
