import { z } from 'zod';
import { defineEndpoint } from './endpoint';

export const bannerFormatSchema = z.enum(['story', 'post', 'link-card']);
export type BannerFormat = z.output<typeof bannerFormatSchema>;

export const BANNER_FORMATS: Record<BannerFormat, { label: string; width: number; height: number }> = {
  story: { label: 'Story', width: 1080, height: 1920 },
  post: { label: 'Post', width: 1080, height: 1080 },
  'link-card': { label: 'Link card', width: 1200, height: 630 },
};

const bannerSchema = z.object({ format: bannerFormatSchema, width: z.int(), height: z.int(), url: z.string() });
export type Banner = z.output<typeof bannerSchema>;

const promotionSchema = z.object({
  handle: z.string(),
  profileUrl: z.string(),
  /** False when both DMs and calls are switched off. */
  hasOpenMode: z.boolean(),
  qrCodeUrl: z.string(),
  banners: z.array(bannerSchema),
  posts: z.array(z.object({ text: z.string() })),
});
export type Promotion = z.output<typeof promotionSchema>;

/** Returns `url` without its scheme, for display. */
export function formatDisplayUrl(url: string): string {
  return url.replace(/^https?:\/\//, '');
}

export const getPromotionEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/me/promotion',
  summary: "Get the caller's profile link, QR code, banners and generated posts",
  access: 'creator',
  response: promotionSchema,
});
