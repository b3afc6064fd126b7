import { ApiError } from '@reach/contracts/errors';
import sharp, { type ResizeOptions, type Sharp } from 'sharp';
import type { MediaStore } from './media-store';
import type { BodyWriter } from './upload-route';

const MAX_IMAGE_MEGABYTES = 10;
const MAX_IMAGE_MEGAPIXELS = 50;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITY = 82;

// The operation cache would keep deleted uploads open and their pixels in memory.
sharp.cache(false);

function throwUnreadableImage(): never {
  throw new ApiError('invalid_image', "We couldn't read this image. Choose a JPEG, PNG or WebP photo.");
}

async function decodeImage(filePath: string, resizeOptions: ResizeOptions): Promise<Sharp> {
  const metadata = await sharp(filePath, { limitInputPixels: false }).metadata().catch(throwUnreadableImage);
  if (!ACCEPTED_FORMATS.includes(metadata.format)) throwUnreadableImage();
  if (metadata.width * metadata.height > MAX_IMAGE_MEGAPIXELS * 1_000_000) {
    throw new ApiError('invalid_image', `This image is larger than ${MAX_IMAGE_MEGAPIXELS} megapixels`);
  }

  const { data, info } = await sharp(filePath, { autoOrient: true, failOn: 'error' })
    .resize(resizeOptions)
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableImage);
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

/** Returns the uploaded image's pixels, upright and resized. No metadata survives. Throws `invalid_image`. */
export function receiveImage(
  mediaStore: MediaStore,
  writeBody: BodyWriter,
  resizeOptions: ResizeOptions,
): Promise<Sharp> {
  return mediaStore.withTemporaryPath(async (uploadPath) => {
    await writeBody(uploadPath, MAX_IMAGE_MEGABYTES);
    return decodeImage(uploadPath, resizeOptions);
  });
}

export function encodeJpeg(image: Sharp): Promise<Buffer> {
  return image.jpeg({ quality: JPEG_QUALITY }).toBuffer();
}
