import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';

import { network } from '../../../test/network';
import { api, renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function openConnectTools(profile = {}) {
  const account = await api.createCreator(profile);
  const { deviceServices } = await renderApp({ account, initialUrl: '/connect-tools' });
  await screen.findByText('Ready-made post');
  return deviceServices;
}

describe('link and posts', () => {
  test('copies the profile link', async () => {
    await openConnectTools({ handle: 'copied_link' });

    await pressButton(/^Copy link/);

    await screen.findByText('Link copied');
    expect(setStringAsync).toHaveBeenLastCalledWith(`${api.apiUrl}/@copied_link`);
  });

  test('shares the profile link', async () => {
    const { sharing } = await openConnectTools({ handle: 'shared_link' });

    await pressButton('Share link');

    expect(sharing.shareText).toHaveBeenCalledWith(`${api.apiUrl}/@shared_link`);
  });

  test('copies a post with the fee and the link', async () => {
    await openConnectTools({ handle: 'copied_post', dmFee: 7500 });

    await pressButton('Copy text');

    await screen.findByText('Post copied');
    expect(setStringAsync).toHaveBeenLastCalledWith(
      `Got a question for me? Send a DM for $75 AUD and I'll answer on video: ${api.apiUrl}/@copied_post`,
    );
  });

  test('shares the post that Another selected', async () => {
    const { sharing } = await openConnectTools();

    await pressButton('Another');
    await pressButton('Share post');

    expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('a video made just for you'));
  });

  test('warns when DMs and calls are both off', async () => {
    await openConnectTools({ dmEnabled: false });

    expect(screen.getByText('DMs and calls are off')).toBeVisible();
  });
});

describe('images', () => {
  test.each([
    ['Save QR code', 'saved', 'mediaLibrary', 'saveFile'],
    ['Share QR code', 'shared', 'sharing', 'shareFile'],
    ['Copy QR code', 'copied', 'sharing', 'copyImage'],
  ])('%s passes the downloaded PNG to the system', async (buttonName, handle, serviceName, methodName) => {
    const deviceServices = await openConnectTools({ handle });

    await pressButton(buttonName);

    const expectedFile = { uri: `file:///cache/${handle}-qr-code.png`, mimeType: 'image/png' };
    await waitFor(() => expect(deviceServices[serviceName][methodName]).toHaveBeenCalledWith(expectedFile));
  });

  test('saves the banner size selected in the preview', async () => {
    const { files } = await openConnectTools();
    await pressButton('Open Story banner');

    fireEvent.press(await screen.findByRole('tab', { name: 'Link card' }));
    await pressButton('Save banner');

    await screen.findByText('Saved to your photos');
    expect(files.downloadFile.mock.calls[0][0].url).toMatch(/\/link-card\.png$/);
  });

  test('offers the system settings when photo access is denied', async () => {
    const { mediaLibrary, permissions } = await openConnectTools();
    mediaLibrary.saveFile.mockResolvedValue('permission_denied');

    await pressButton('Save QR code');
    await pressButton('Open Settings');

    await waitFor(() => expect(permissions.openSettings).toHaveBeenCalled());
  });

  test('reports a failed download', async () => {
    const { files } = await openConnectTools();
    files.downloadFile.mockRejectedValue(new Error('Download failed: status=500'));

    await pressButton('Save QR code');

    expect(await screen.findByText("The image wasn't saved. Try again.")).toBeOnTheScreen();
  });

  test('deletes a downloaded image when the screen closes', async () => {
    const { files } = await openConnectTools({ handle: 'cleanup' });
    await pressButton('Copy QR code');
    await screen.findByText('Image copied');

    await pressButton('Back');

    await waitFor(() => expect(files.deleteFile).toHaveBeenCalledWith('file:///cache/cleanup-qr-code.png'));
  });

  test('does not share a download that finishes after the screen has closed', async () => {
    const { files, sharing } = await openConnectTools();
    files.downloadFile.mockImplementation(
      ({ signal }) =>
        new Promise((resolve) => signal.addEventListener('abort', () => resolve({ uri: 'file:///late.png' }))),
    );
    await pressButton('Share QR code');
    await waitFor(() => expect(files.downloadFile).toHaveBeenCalled());

    await pressButton('Back');

    await waitFor(() => expect(files.deleteFile).toHaveBeenCalledWith('file:///late.png'));
    expect(sharing.shareFile).not.toHaveBeenCalled();
  });

  test('reloads an image that failed to load', async () => {
    await openConnectTools();
    fireEvent(screen.getByLabelText('QR code of your profile link'), 'error', { nativeEvent: { error: 'Timeout' } });

    await pressButton('Retry loading the image');

    expect(await screen.findByLabelText('QR code of your profile link')).toBeVisible();
  });

  test('reloads banners that failed to load', async () => {
    await openConnectTools();
    const thumbnail = within(screen.getByRole('button', { name: 'Open Story banner' })).UNSAFE_getByType(Image);
    fireEvent(thumbnail, 'error');

    await pressButton(/Your banners didn't load/);

    expect(await screen.findByRole('button', { name: 'Open Story banner' })).toBeVisible();
  });

  test('disables saving while offline', async () => {
    await openConnectTools();

    network.goOffline();

    expect(screen.getByRole('button', { name: 'Save QR code' })).toBeDisabled();
  });
});
