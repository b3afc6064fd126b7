export { renderReportPdf as default } from './report-pdf';
