import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';

import type { PdfViewerService, PdfViewProps } from '../pdf-viewer';

const FIT_WIDTH_POLICY = 0;

function PdfView({ uri, onError, style }: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH_POLICY}
      onError={(cause) => onError(new Error(`PDF failed to render: uri=${uri}`, { cause }))}
      style={style}
    />
  );
}

export const pdfViewer: PdfViewerService = { PdfView };
