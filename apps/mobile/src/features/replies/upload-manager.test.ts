import { getRequestEndpoint } from '@reach/contracts/requests';

import { createFakeDeviceServices } from '../../../test/fake-device-services';
import { UploadManager } from './upload-manager';

const REQUEST_ID = 'request-1';
const UPLOAD_URLS = { videoUploadUrl: 'video', posterUploadUrl: 'poster' };

jest.useFakeTimers();

async function createManagerWithDraft() {
  const { files, recorder } = createFakeDeviceServices();
  const uploadVideo = jest.fn().mockResolvedValue({ status: 204, body: '' });
  files.uploadFile.mockImplementation(async (options) =>
    options.url === 'video' ? uploadVideo(options) : { status: 204, body: '' },
  );
  const apiClient = {
    callEndpoint: async (endpoint) => (endpoint === getRequestEndpoint ? { status: 'pending' } : UPLOAD_URLS),
  };
  const manager = new UploadManager({ apiClient, files, recorder }, jest.fn());
  await manager.saveDraft(REQUEST_ID, { uri: 'file:///cache/recording.mp4', mimeType: 'video/mp4' });
  return { manager, files, recorder, uploadVideo };
}

async function sendDraft(manager) {
  manager.sendDraft(REQUEST_ID);
  await jest.runAllTimersAsync();
}

async function startStalledUpload() {
  const { manager, uploadVideo } = await createManagerWithDraft();
  uploadVideo.mockReturnValue(new Promise(() => undefined));
  await sendDraft(manager);
  return { manager, uploadVideo };
}

function getUploadStatus(manager) {
  return manager.store.getState().uploads.get(REQUEST_ID)?.status;
}

test('deletes the poster and the draft after a successful upload', async () => {
  const { manager, files } = await createManagerWithDraft();

  await sendDraft(manager);

  expect(files.deleteFile.mock.calls).toEqual([
    ['file:///cache/poster.jpg'],
    ['file:///documents/drafts/request-1.mp4'],
  ]);
});

test('sends the video when no poster can be created', async () => {
  const { manager, files, recorder, uploadVideo } = await createManagerWithDraft();
  recorder.createPoster.mockRejectedValue(new Error('Video has no frame'));

  await sendDraft(manager);

  expect(uploadVideo).toHaveBeenCalledTimes(1);
  expect(await files.listDrafts()).toEqual([]);
});

describe.each([
  ['a network error', () => Promise.reject(new Error('Connection lost'))],
  ['a proxy error', async () => ({ status: 502, body: 'Bad Gateway' })],
])('%s on every attempt', (_name, failUpload) => {
  test('is retried 3 times', async () => {
    const { manager, uploadVideo } = await createManagerWithDraft();
    uploadVideo.mockImplementation(failUpload);

    await sendDraft(manager);

    expect(uploadVideo).toHaveBeenCalledTimes(4);
  });

  test('leaves a failed draft', async () => {
    const { manager, files, uploadVideo } = await createManagerWithDraft();
    uploadVideo.mockImplementation(failUpload);

    await sendDraft(manager);

    expect(getUploadStatus(manager)).toBe('failed');
    expect(await files.listDrafts()).toHaveLength(1);
  });
});

describe('a video that the server rejects', () => {
  async function sendInvalidVideo() {
    const { manager, uploadVideo } = await createManagerWithDraft();
    uploadVideo.mockResolvedValue({ status: 400, body: '{"error":{"code":"invalid_video","message":"Too short"}}' });
    await sendDraft(manager);
    return { manager, uploadVideo };
  }

  test('is not retried', async () => {
    const { uploadVideo } = await sendInvalidVideo();

    expect(uploadVideo).toHaveBeenCalledTimes(1);
  });

  test('has the status rejected', async () => {
    const { manager } = await sendInvalidVideo();

    expect(getUploadStatus(manager)).toBe('rejected');
  });
});

test('a second sendDraft does not start a second upload', async () => {
  const { manager, uploadVideo } = await createManagerWithDraft();
  manager.sendDraft(REQUEST_ID);

  await sendDraft(manager);

  expect(uploadVideo).toHaveBeenCalledTimes(1);
});

test('resendFailedDrafts sends a failed draft', async () => {
  const { manager, files, uploadVideo } = await createManagerWithDraft();
  uploadVideo.mockRejectedValue(new Error('Connection lost'));
  await sendDraft(manager);
  uploadVideo.mockResolvedValue({ status: 204, body: '' });

  manager.resendFailedDrafts();
  await jest.runAllTimersAsync();

  expect(await files.listDrafts()).toEqual([]);
});

test('cancelling aborts the transfer', async () => {
  const { manager, uploadVideo } = await startStalledUpload();

  manager.cancelUpload(REQUEST_ID);

  expect(uploadVideo.mock.calls[0][0].signal.aborted).toBe(true);
});

test('cancelling keeps the recording', async () => {
  const { manager } = await startStalledUpload();

  manager.cancelUpload(REQUEST_ID);

  expect(getUploadStatus(manager)).toBe('recorded');
});

test('cancelling stops a scheduled retry', async () => {
  const { manager, uploadVideo } = await createManagerWithDraft();
  uploadVideo.mockRejectedValue(new Error('Connection lost'));
  manager.sendDraft(REQUEST_ID);
  await jest.advanceTimersByTimeAsync(0);

  manager.cancelUpload(REQUEST_ID);
  await jest.runAllTimersAsync();

  expect(uploadVideo).toHaveBeenCalledTimes(1);
});
