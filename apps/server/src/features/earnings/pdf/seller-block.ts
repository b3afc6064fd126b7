import { APP_NAME } from '@reach/contracts/brand';
import { formatAbn } from '@reach/contracts/seller-details';
import type { InvoiceRow } from '../../../infrastructure/database/schema/invoices';
import { PAGE, type PdfCanvas } from '../../../infrastructure/pdf/pdf-canvas';
import { toPrintableName } from '../../../infrastructure/pdf/pdf-fonts';
import { drawDetailBlock } from '../../../infrastructure/pdf/pdf-layout';

export type Seller = Pick<InvoiceRow, 'sellerName' | 'sellerHandle' | 'gstNumber'>;

const LEFT_BLOCK_AREA = { x: PAGE.left, y: 150, width: 270 };
export const RIGHT_BLOCK_AREA = { x: 347, y: 150, width: 200 };

/** Returns the baseline of the line after the block. */
export function drawSellerBlock(canvas: PdfCanvas, label: string, seller: Seller): number {
  const handle = `@${seller.sellerHandle}`;
  const abnLines = seller.gstNumber ? [`ABN ${formatAbn(seller.gstNumber)}`] : [];
  return drawDetailBlock(
    canvas,
    { label, value: toPrintableName(seller.sellerName) ?? handle, details: [...abnLines, `${handle} on ${APP_NAME}`] },
    LEFT_BLOCK_AREA,
  );
}
