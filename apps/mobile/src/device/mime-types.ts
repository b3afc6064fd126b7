const MIME_TYPES_BY_EXTENSION = new Map([
  ['csv', 'text/csv'],
  ['jpg', 'image/jpeg'],
  ['mov', 'video/quicktime'],
  ['mp4', 'video/mp4'],
  ['pdf', 'application/pdf'],
  ['png', 'image/png'],
]);

/** Returns the MIME type that the extension of `path` (a file name or a URI) implies. */
export function getMimeType(path: string): string {
  const extension = path.slice(path.lastIndexOf('.') + 1).toLowerCase();
  return MIME_TYPES_BY_EXTENSION.get(extension) ?? 'application/octet-stream';
}
