import { createHash } from 'node:crypto';
import type { CreatorSummary } from '@reach/contracts/creators';
import { bannerFormatSchema } from '@reach/contracts/promotion';
import { z } from 'zod';
import { listOpenOffers, type Offer } from '../offers';

/** Increment this when the artwork changes, so that every image gets a new URL. */
const ARTWORK_VERSION = 1;

export const imageNameSchema = z.enum(['qr-code', ...bannerFormatSchema.options]);
export type ImageName = z.output<typeof imageNameSchema>;

/** Every profile value that appears in an image. */
export interface ImageContent extends Pick<
  CreatorSummary,
  'handle' | 'displayName' | 'category' | 'avatarUrl' | 'profileUrl'
> {
  offers: Offer[];
}

export function toImageContent(creator: CreatorSummary): ImageContent {
  const { handle, displayName, category, avatarUrl, profileUrl } = creator;
  return { handle, displayName, category, avatarUrl, profileUrl, offers: listOpenOffers(creator) };
}

export function calculateImageVersion(content: ImageContent): string {
  return createHash('sha256')
    .update(JSON.stringify([ARTWORK_VERSION, content]))
    .digest('hex')
    .slice(0, 16);
}

export function getImageUrl(baseUrl: string, content: ImageContent, name: ImageName): string {
  return `${baseUrl}/media/promotion/${content.handle}/${calculateImageVersion(content)}/${name}.png`;
}
