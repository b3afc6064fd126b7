import { APP_NAME } from '@reach/contracts/brand';
import type { CreatorSummary } from '@reach/contracts/creators';
import { formatPrice } from '@reach/contracts/money';
import { BANNER_FORMATS } from '@reach/contracts/promotion';
import type { VNode } from 'preact';
import { getImageUrl, toImageContent } from '../images/image-content';
import { listOpenOffers, OFFER_LABELS } from '../offers';

export function formatProfileTitle({ displayName, handle }: CreatorSummary): string {
  return `${displayName} (@${handle}) on ${APP_NAME}`;
}

function formatDescription(creator: CreatorSummary): string {
  const offerSentences = listOpenOffers(creator).map(
    ({ type, fee }) => `${OFFER_LABELS[type].title}: ${formatPrice(fee)} ${creator.currency}.`,
  );
  return [...offerSentences, creator.bio || `Hear from ${creator.displayName} directly.`].join(' ');
}

/** The tags that search engines and link previews read. */
export function ProfileMetadata({ creator, baseUrl }: { creator: CreatorSummary; baseUrl: string }): VNode {
  const title = formatProfileTitle(creator);
  const description = formatDescription(creator);
  const imageUrl = getImageUrl(baseUrl, toImageContent(creator), 'link-card');
  const { width, height } = BANNER_FORMATS['link-card'];
  return (
    <>
      <link rel="canonical" href={creator.profileUrl} />
      <meta name="description" content={description} />
      <meta property="og:type" content="profile" />
      <meta property="og:site_name" content={APP_NAME} />
      <meta property="og:url" content={creator.profileUrl} />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={description} />
      <meta property="og:image" content={imageUrl} />
      <meta property="og:image:type" content="image/png" />
      <meta property="og:image:width" content={String(width)} />
      <meta property="og:image:height" content={String(height)} />
      <meta property="og:image:alt" content={title} />
      <meta property="profile:username" content={creator.handle} />
      <meta name="twitter:card" content="summary_large_image" />
      <meta name="twitter:title" content={title} />
      <meta name="twitter:description" content={description} />
      <meta name="twitter:image" content={imageUrl} />
    </>
  );
}
