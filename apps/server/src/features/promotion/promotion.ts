import { BANNER_FORMATS, bannerFormatSchema, type Promotion } from '@reach/contracts/promotion';
import type { ServerContext } from '../../context';
import { getOwnCreatorProfile } from '../creators/creator-profiles';
import { getImageUrl, toImageContent } from './images/image-content';
import { generatePosts } from './posts';

export async function getPromotion(context: ServerContext, creatorId: string, baseUrl: string): Promise<Promotion> {
  const creator = await getOwnCreatorProfile(context, creatorId, baseUrl);
  const content = toImageContent(creator);
  return {
    handle: creator.handle,
    profileUrl: creator.profileUrl,
    hasOpenMode: content.offers.length > 0,
    qrCodeUrl: getImageUrl(baseUrl, content, 'qr-code'),
    banners: bannerFormatSchema.options.map((format) => {
      const { width, height } = BANNER_FORMATS[format];
      return { format, width, height, url: getImageUrl(baseUrl, content, format) };
    }),
    posts: generatePosts(creator, creator.profileUrl),
  };
}
