import { fireEvent, render, screen } from '@testing-library/react-native';

import { pdfViewer } from './pdf-viewer';

jest.mock('react-native-pdf', () => 'Pdf');

test('does not trust invalid certificates', () => {
  render(<pdfViewer.PdfView uri="file:///a.pdf" onError={jest.fn()} />);

  expect(screen.root.props).toMatchObject({ source: { uri: 'file:///a.pdf' }, trustAllCerts: false });
});

test('reports a rendering failure as an Error', () => {
  const onError = jest.fn();
  render(<pdfViewer.PdfView uri="file:///a.pdf" onError={onError} />);

  fireEvent(screen.root, 'error', { message: 'Corrupt file' });

  expect(onError).toHaveBeenCalledWith(new Error('PDF failed to render: uri=file:///a.pdf'));
});
