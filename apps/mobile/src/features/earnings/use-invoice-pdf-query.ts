import { createInvoicePdfUrlEndpoint } from '@reach/contracts/earnings';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useApiClient } from '../../api/hooks';
import type { LocalFile } from '../../device/files';
import { useTemporaryDownload } from '../../device/use-temporary-download';

interface InvoicePdf {
  number: string;
  /** Null if the screen unmounted during the download. */
  file: LocalFile | null;
}

/** Downloads the PDF to a file that is deleted on unmount, so no other component shares the result. */
export function useInvoicePdfQuery(invoiceId: string): UseQueryResult<InvoicePdf> {
  const apiClient = useApiClient();
  const downloadFile = useTemporaryDownload();
  const instanceId = useId();
  return useQuery({
    queryKey: ['invoice-pdf', invoiceId, instanceId],
    queryFn: async ({ signal }) => {
      const { url, number } = await apiClient.callEndpoint(
        createInvoicePdfUrlEndpoint,
        { params: { id: invoiceId } },
        { signal },
      );
      return { number, file: await downloadFile({ url, fileName: `${number}.pdf` }) };
    },
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    meta: { isPersisted: false },
  });
}
