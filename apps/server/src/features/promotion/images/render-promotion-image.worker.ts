import { readFile } from 'node:fs/promises';
import { BANNER_FORMATS } from '@reach/contracts/promotion';
import QRCode from 'qrcode';
import satori from 'satori';
import sharp from 'sharp';
import { toSvgDataUrl } from '../../../infrastructure/web/icons';
import { createBanner } from './banner-layouts';
import { BANNER_FONTS } from './banner-text';
import type { ImageContent, ImageName } from './image-content';

const QR_CODE_MODULE_PIXELS = 32;

export interface RenderTask {
  name: ImageName;
  content: ImageContent;
  /** The path of a square JPEG. */
  photoPath: string | null;
}

/** Returns a PNG. */
export default async function renderPromotionImage({ name, content, photoPath }: RenderTask): Promise<Uint8Array> {
  if (name === 'qr-code') return QRCode.toBuffer(content.profileUrl, { scale: QR_CODE_MODULE_PIXELS });

  const banner = createBanner(name, {
    ...content,
    qrCodeDataUrl: toSvgDataUrl(await QRCode.toString(content.profileUrl, { type: 'svg' })),
    photoDataUrl: photoPath && `data:image/jpeg;base64,${await readFile(photoPath, 'base64')}`,
  });
  const { width, height } = BANNER_FORMATS[name];
  const svg = await satori(banner, { width, height, fonts: BANNER_FONTS });
  return sharp(Buffer.from(svg)).removeAlpha().png({ adaptiveFiltering: true }).toBuffer();
}
