import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { getErrorMessage, hasErrorCode } from '../../api/errors';
import { useDeviceServices } from '../../device/device-services';
import type { LocalFile } from '../../device/files';
import { useScreenParams } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { CompactHeader } from '../../ui/compact-header';
import { ErrorState } from '../../ui/error-state';
import { QueryFallback } from '../../ui/query-fallback';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { InvoiceSkeleton } from './earnings-skeletons';
import { useInvoicePdfQuery } from './use-invoice-pdf-query';

function ShareFooter({ file }: { file: LocalFile }): ReactNode {
  const { sharing } = useDeviceServices();
  function sharePdf(): void {
    sharing.shareFile(file).catch(() => showToast("We couldn't share this PDF. Try again.", 'error'));
  }
  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        The Seeker never sees this document.
      </Text>
      <Button label="Share" icon={Share} onPress={sharePdf} />
    </>
  );
}

export function InvoiceScreen(): ReactNode {
  const styles = useStyles();
  const { invoiceId, number } = useScreenParams<'Invoice'>();
  const { PdfView } = useDeviceServices().pdfViewer;
  const pdfQuery = useInvoicePdfQuery(invoiceId);
  const [hasRenderFailed, setHasRenderFailed] = useState(false);
  const file = pdfQuery.data?.file;
  const header = <CompactHeader title={pdfQuery.data?.number ?? number} />;
  const hasFailed = hasRenderFailed || pdfQuery.isError;

  async function retryDownload(): Promise<void> {
    await pdfQuery.refetch();
    setHasRenderFailed(false);
  }

  if (hasFailed && !pdfQuery.isPaused) {
    const message = hasErrorCode(pdfQuery.error, 'not_found') ? getErrorMessage(pdfQuery.error) : undefined;
    return (
      <Screen isDataAgeHidden header={header}>
        <ErrorState
          title="We couldn't open this PDF"
          message={message}
          isRetrying={pdfQuery.isFetching}
          onRetry={() => void retryDownload()}
        />
      </Screen>
    );
  }
  if (!file || hasFailed) {
    return (
      <Screen isDataAgeHidden header={header}>
        <QueryFallback query={pdfQuery} skeleton={<InvoiceSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen layout="fixed" isDataAgeHidden header={header} footer={<ShareFooter file={file} />}>
      <PdfView uri={file.uri} onError={() => setHasRenderFailed(true)} style={styles.pdf} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pdf: { flex: 1, backgroundColor: colors.surfaceRaised },
}));
