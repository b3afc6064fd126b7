import { DAY_MS } from '@reach/contracts/durations';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { createPendingDm } from '../../../test/dm-setup';
import { createFakeDeviceServices } from '../../../test/fake-device-services';
import { network } from '../../../test/network';
import { api, changeAppState, openUrl, renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';

const QUESTION = 'How do I pace a marathon?';

async function openRecorder(permissionStatus = 'granted') {
  const { seeker, creator, request } = await createPendingDm({}, QUESTION);
  const deviceServices = createFakeDeviceServices();
  deviceServices.permissions.getCameraAndMicrophoneStatus.mockResolvedValue(permissionStatus);
  deviceServices.files.uploadFile.mockImplementation(({ url }) => api.uploadSampleVideo(url));
  const { restartApp } = await renderApp({
    account: creator,
    initialUrl: `/requests/${request.id}/record`,
    deviceServices,
  });
  return { seeker, creator, request, restartApp, ...deviceServices };
}

/** The camera ends the recording by itself, as it does at the maximum duration. */
async function openPreview() {
  const app = await openRecorder();
  await pressButton('Start recording');
  app.recorder.camera.stopRecording();
  await screen.findByRole('heading', { name: 'Preview' });
  return app;
}

/** Sends the recording over a connection that stops at 64%. */
async function startStalledUpload(files) {
  files.uploadFile.mockImplementationOnce(({ onProgress }) => new Promise(() => onProgress(0.64)));
  await pressButton('Send reply');
  await screen.findByText('64%');
}

describe('permissions', () => {
  test('shows the camera after the Creator accepts the prompt', async () => {
    await openRecorder('undetermined');

    await pressButton('Continue');

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });

  test('offers the system settings instead of the camera when access is denied', async () => {
    const { permissions } = await openRecorder('denied');

    await pressButton('Open Settings');

    expect(permissions.openSettings).toHaveBeenCalledTimes(1);
    expect(screen.queryByTestId('camera-view')).toBeNull();
  });

  test('rechecks the permission when the app returns from the background', async () => {
    const { permissions } = await openRecorder('denied');
    await screen.findByText('Turn on camera and microphone');
    permissions.getCameraAndMicrophoneStatus.mockResolvedValue('granted');

    changeAppState('active');

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });
});

describe('recording', () => {
  test('shows the question over the camera', async () => {
    await openRecorder();

    await screen.findByTestId('camera-view');

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('limits a recording to 180 seconds', async () => {
    const { recorder } = await openRecorder();

    await pressButton('Start recording');

    expect(recorder.camera.recordVideo).toHaveBeenCalledWith({ maxDurationSec: 180 });
  });

  test('keeps the recording when the app goes to the background', async () => {
    await openRecorder();
    await pressButton('Start recording');

    changeAppState('background');

    expect(await screen.findByRole('button', { name: 'Send reply' })).toBeEnabled();
  });

  test('keeps the recording when a notification tap opens another screen', async () => {
    const { notifications } = await openRecorder();
    await pressButton('Start recording');

    act(() => notifications.emitTap({ path: 'replies' }));
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Send reply' })).toBeEnabled();
  });

  test('restores the status bar for a light screen that covers the camera', async () => {
    const { notifications } = await openRecorder();
    await screen.findByTestId('camera-view');

    act(() => notifications.emitTap({ path: 'replies' }));

    await screen.findByText('No replies yet');
    expect(screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.style)).toEqual(['dark']);
  });

  test('asks for confirmation before a notification tap returns to the Inbox during a recording', async () => {
    const { notifications } = await openRecorder();
    await pressButton('Start recording');

    act(() => notifications.emitTap({ path: 'inbox' }));

    expect(await screen.findByText('Discard this recording?')).toBeOnTheScreen();
  });

  test('asks for confirmation before closing during a recording', async () => {
    await openRecorder();
    await pressButton('Start recording');

    await pressButton('Close');

    expect(await screen.findByText('Discard this recording?')).toBeOnTheScreen();
  });

  test('offers Retry when the camera fails to start', async () => {
    await openRecorder();
    fireEvent(await screen.findByTestId('camera-view'), 'error', new Error('Camera in use'));

    await pressButton('Retry');

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });

  test('reports a request that closes during a recording', async () => {
    const { creator, request } = await openRecorder();
    await pressButton('Start recording');

    await api.callRoute(creator, `POST /v1/requests/${request.id}/decline`);

    expect(await screen.findByText('This request is closed')).toBeOnTheScreen();
  });
});

describe('an unsent recording', () => {
  test('is paused when the re-take confirmation opens', async () => {
    const { player } = await openPreview();

    await pressButton('Re-take');

    expect(player.video.pause).toHaveBeenCalledTimes(1);
  });

  test('is deleted by a confirmed re-take', async () => {
    const { files } = await openPreview();

    await pressButton('Re-take');
    await pressButton('Delete and re-take');

    await screen.findByTestId('camera-view');
    expect(await files.listDrafts()).toEqual([]);
  });

  test('is deleted when the Creator closes the screen and confirms', async () => {
    const { files } = await openPreview();

    await pressButton('Close');
    await pressButton('Discard recording');

    await screen.findByRole('tab', { name: 'Home' });
    expect(await files.listDrafts()).toEqual([]);
  });

  test('is offered again after a restart, without being sent', async () => {
    const { files, restartApp } = await openPreview();

    await restartApp();

    expect(await screen.findByRole('heading', { name: 'Preview' })).toBeOnTheScreen();
    expect(files.uploadFile).not.toHaveBeenCalled();
  });

  test('expires with its request', async () => {
    const { files, restartApp } = await openPreview();

    await api.advanceClock(7 * DAY_MS);
    await restartApp('/home');

    await waitFor(async () => expect(await files.listDrafts()).toEqual([]));
  });

  test.each(['Close', 'Save for later'])('is kept when the Creator taps %s offline', async (buttonName) => {
    const { request } = await openPreview();
    network.goOffline();
    await screen.findByText(/^Send it from your Inbox by .* to earn \$50\.$/);

    await pressButton(buttonName);

    await waitFor(() => expect(screen.queryByRole('heading', { name: 'Preview' })).toBeNull());
    openUrl(`/requests/${request.id}/record`);
    expect(await screen.findByRole('heading', { name: 'Preview' })).toBeOnTheScreen();
  });

  test('cannot be sent offline', async () => {
    await openPreview();

    network.goOffline();

    expect(await screen.findByRole('button', { name: 'Save for later' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send reply' })).toBeNull();
  });
});

describe('sending', () => {
  test('answers the DM', async () => {
    const { seeker, request } = await openPreview();

    await pressButton('Send reply');

    await screen.findByRole('heading', { name: 'Reply sent' });
    expect(await api.getRequest(seeker, request.id)).toMatchObject({ status: 'answered' });
  });

  test('continues while the Creator opens the next DM', async () => {
    const { seeker, creator, files } = await openPreview();
    await api.sendDm(seeker, creator, 'Which shoes do you race in?');
    await startStalledUpload(files);

    await pressButton('Next DM');

    await screen.findByTestId('camera-view');
    expect(screen.getByText('Which shoes do you race in?')).toBeOnTheScreen();
    expect(files.uploadFile.mock.calls[0][0].signal.aborted).toBe(false);
  });

  test('resumes after a restart', async () => {
    const { files, restartApp } = await openPreview();
    await startStalledUpload(files);

    await restartApp();

    expect(await screen.findByRole('heading', { name: 'Reply sent' })).toBeOnTheScreen();
  });

  test('does not repeat an upload that finished after the app was closed', async () => {
    const { creator, request, files, restartApp } = await openPreview();
    await startStalledUpload(files);
    await api.answerDm(creator, request.id);
    files.uploadFile.mockClear();

    await restartApp('/home');

    await waitFor(async () => expect(await files.listDrafts()).toEqual([]));
    expect(files.uploadFile).not.toHaveBeenCalled();
  });

  test('can be retried after every automatic retry failed', async () => {
    const { files } = await openPreview();
    files.uploadFile.mockRejectedValue(new Error('Connection lost'));
    await pressButton('Send reply');
    await screen.findByText("Your reply to trailkid wasn't sent");
    files.uploadFile.mockImplementation(({ url }) => api.uploadSampleVideo(url));

    await pressButton('Retry');

    expect(await screen.findByRole('heading', { name: 'Reply sent' })).toBeOnTheScreen();
  });

  test('offers a new recording when the server rejects the video', async () => {
    const { files } = await openPreview();
    files.uploadFile.mockImplementation(async ({ url }) => {
      const response = await fetch(url, { method: 'PUT', body: 'not a video' });
      return { status: response.status, body: await response.text() };
    });
    await pressButton('Send reply');
    await screen.findByText("We couldn't read this video. Please record it again.");

    await pressButton('Record again');

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });
});
