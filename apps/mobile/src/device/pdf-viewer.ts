import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PdfViewProps {
  /** A local file, as returned by `FileService.downloadFile`. */
  uri: string;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

export interface PdfViewerService {
  PdfView: ComponentType<PdfViewProps>;
}
