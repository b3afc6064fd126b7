import type { Creator } from '@reach/test-support/test-api';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPendingDm } from '../../../test/dm-setup';
import { network } from '../../../test/network';
import { api, renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';

/** Registered for GST, with a $110 sale in December 2026, and two in January 2027 of which the last is refunded. */
let creator: Creator;

async function createSale() {
  const request = await api.sendDm(await api.createSeeker(), creator);
  return api.answerDm(creator, request.id);
}

function openEarnings() {
  return renderApp({ account: creator, initialUrl: '/earnings' });
}

beforeAll(async () => {
  await api.setClock('2026-12-10T00:00:00Z');
  creator = await api.createCreator({ gstRegistered: true, gstNumber: '51824753556', dmFee: 11_000 });
  await createSale();
  await api.setClock('2027-01-10T00:00:00Z');
  await createSale();
  const { id } = await createSale();
  await api.callRoute(creator, `POST /v1/requests/${id}/refund`);
  await api.runJobs();
}, 120_000);

describe('Earnings', () => {
  test('subtracts credit notes from the total', async () => {
    await openEarnings();

    expect(await screen.findByText('$220.00')).toBeOnTheScreen();
  });

  test('lists a credit note as a negative amount that names its invoice', async () => {
    await openEarnings();

    expect(await screen.findByRole('button', { name: /CN-000001/ })).toHaveTextContent(
      /Credit for INV-\u2060000003.*-\$110\.00/,
    );
  });

  test('opens the report of the month that is selected in the chart', async () => {
    await openEarnings();

    fireEvent.press(await screen.findByRole('radio', { name: 'December 2026, $110' }));
    await pressButton(/December report/);

    expect(await screen.findByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
  });

  test('replaces the empty state when the first payment is captured', async () => {
    const { creator: newCreator, request } = await createPendingDm();
    await renderApp({ account: newCreator, initialUrl: '/earnings' });
    await screen.findByText(/\$50 is on hold for you/);

    await api.answerDm(newCreator, request.id);

    expect(await screen.findByText('$50 so far in January')).toBeOnTheScreen();
  });

  test('shows the payout account', async () => {
    await openEarnings();

    await pressButton(/Payouts/);

    expect(
      await screen.findByText(
        'Our team sends each payout to your account ending in 678. There is no fixed payout date.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('report', () => {
  async function openFinancialYear() {
    const app = await renderApp({ account: creator, initialUrl: '/earnings/report' });
    fireEvent.press(await screen.findByRole('tab', { name: 'Tax year' }));
    return app;
  }

  test('shows G1 and 1A for the financial year', async () => {
    await openFinancialYear();

    expect(await screen.findByLabelText('Total sales (G1), $220.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('GST on sales (1A), $20.00')).toBeOnTheScreen();
  });

  test('offers no period before that of the first document', async () => {
    await renderApp({ account: creator, initialUrl: '/earnings/report' });
    fireEvent.press(await screen.findByRole('tab', { name: 'Quarter' }));

    await pressButton('Previous quarter');

    expect(await screen.findByText('October – December 2026')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous quarter' })).toBeDisabled();
  });

  test.each([
    ['Share CSV', 'earnings-2026-07-to-2027-06.csv', 'text/csv; charset=utf-8'],
    ['Share PDF', 'earnings-2026-07-to-2027-06.pdf', 'application/pdf'],
  ])('"%s" downloads and shares %s', async (buttonName, expectedFileName, expectedContentType) => {
    const { deviceServices } = await openFinancialYear();
    deviceServices.files.downloadFile.mockImplementation(async ({ url, headers, fileName }) => {
      const response = await fetch(url, { headers });
      return { uri: fileName, mimeType: response.headers.get('content-type')! };
    });

    await pressButton(buttonName);

    await waitFor(() =>
      expect(deviceServices.sharing.shareFile).toHaveBeenCalledWith({
        uri: expectedFileName,
        mimeType: expectedContentType,
      }),
    );
  });

  test('reports a failed download', async () => {
    const { deviceServices } = await openFinancialYear();
    deviceServices.files.downloadFile.mockRejectedValue(new Error('Download failed: status=500'));

    await pressButton('Share PDF');

    expect(await screen.findByText("We couldn't get your PDF. Try again.")).toBeOnTheScreen();
  });

  test('disables sharing while offline', async () => {
    await openFinancialYear();
    await screen.findByLabelText('Total sales (G1), $220.00');

    network.goOffline();

    expect(await screen.findByRole('button', { name: 'Share PDF', disabled: true })).toBeOnTheScreen();
  });
});

describe('invoice', () => {
  test('shares the PDF that it displays', async () => {
    const { deviceServices } = await openEarnings();
    await pressButton(/INV-000002/);

    await pressButton('Share');

    expect(screen.getByTestId('pdf-view')).toHaveProp('uri', 'file:///cache/INV-000002.pdf');
    expect(deviceServices.sharing.shareFile).toHaveBeenCalledWith({
      uri: 'file:///cache/INV-000002.pdf',
      mimeType: 'application/pdf',
    });
  });

  test('deletes the downloaded file when it closes', async () => {
    const { deviceServices } = await openEarnings();
    await pressButton(/INV-000002/);
    await screen.findByTestId('pdf-view');

    await pressButton('Back');

    await waitFor(() => expect(deviceServices.files.deleteFile).toHaveBeenCalledWith('file:///cache/INV-000002.pdf'));
  });

  test('opens on Retry after a failed download', async () => {
    const { deviceServices } = await openEarnings();
    deviceServices.files.downloadFile.mockRejectedValueOnce(new Error('Download failed: status=500'));
    await pressButton(/INV-000002/);

    await pressButton('Retry');

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('reports a PDF that fails to render', async () => {
    await openEarnings();
    await pressButton(/INV-000002/);

    fireEvent(await screen.findByTestId('pdf-view'), 'error', new Error('PDF failed to render'));

    expect(await screen.findByText("We couldn't open this PDF")).toBeOnTheScreen();
  });
});
