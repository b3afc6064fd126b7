import { getEarningsReportEndpoint } from '@reach/contracts/earnings';
import { getReportFileName, type ReportPeriod } from '@reach/contracts/report-periods';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { useSession } from '../../api/session';
import { useDeviceServices } from '../../device/device-services';
import { useTemporaryDownload } from '../../device/use-temporary-download';
import { Button } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { REDUCED_MAX_FONT_SCALE } from '../../ui/tokens';

interface ShareReportButtonProps {
  period: ReportPeriod;
  format: 'csv' | 'pdf';
}

export function ShareReportButton({ period, format }: ShareReportButtonProps): ReactNode {
  const { apiClient, getToken } = useSession();
  const { sharing } = useDeviceServices();
  const downloadFile = useTemporaryDownload();
  const isOffline = useIsOffline();
  const formatName = format.toUpperCase();

  async function shareReport(): Promise<void> {
    const queryString = new URLSearchParams({ ...period, format }).toString();
    const file = await downloadFile({
      url: `${apiClient.apiUrl}${getEarningsReportEndpoint.path}?${queryString}`,
      fileName: getReportFileName(period, format),
      headers: { authorization: `Bearer ${getToken()}` },
    });
    if (file) await sharing.shareFile(file);
  }

  const shareMutation = useMutation({
    mutationFn: shareReport,
    onError: () => showToast(`We couldn't get your ${formatName}. Try again.`, 'error'),
  });
  return (
    <Button
      flex={1}
      label={`Share ${formatName}`}
      // Both buttons stay on one line, because the footer covers the list.
      maxFontScale={REDUCED_MAX_FONT_SCALE}
      variant={format === 'pdf' ? 'primary' : 'secondary'}
      isLoading={shareMutation.isPending}
      isDisabled={isOffline}
      onPress={() => shareMutation.mutate()}
    />
  );
}
