export { renderInvoicePdf as default } from './invoice-pdf';
