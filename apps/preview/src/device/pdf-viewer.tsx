import type { PdfViewerService, PdfViewProps } from '@reach/mobile/src/device/pdf-viewer';
import type { ReactElement } from 'react';
import { View } from 'react-native';

function PdfView({ uri, style }: PdfViewProps): ReactElement {
  return (
    <View style={style} testID="pdf-view">
      <iframe
        title="PDF document"
        src={`${uri}#toolbar=0&view=FitH`}
        style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
      />
    </View>
  );
}

export const pdfViewer: PdfViewerService = { PdfView };
