import { AVATAR_SIZES, getInitial, getSizedAvatarUrl } from '@reach/contracts/avatars';
import { CATEGORY_LABELS, type CreatorSummary } from '@reach/contracts/creators';
import { formatReplyTime } from '@reach/contracts/discovery';
import { formatPrice } from '@reach/contracts/money';
import { selectPortraitGradient } from '@reach/contracts/palette';
import { countCodePoints } from '@reach/contracts/text';
import type { VNode } from 'preact';
import { Icon } from '../../../infrastructure/web/icon';
import { LegalLinks } from '../../../infrastructure/web/legal-links';
import type { Settings } from '../../../settings';
import { getImageUrl, toImageContent } from '../images/image-content';
import { OFFER_LABELS, type Offer } from '../offers';
import { Logo, OpenAppButton, StoreLinks } from './page-parts';

function Portrait({ creator: { avatarUrl, displayName } }: { creator: CreatorSummary }): VNode {
  const background = `linear-gradient(160deg, ${selectPortraitGradient(displayName).join(', ')})`;
  return (
    <div class="portrait" style={{ background }}>
      {avatarUrl ? (
        <img
          src={avatarUrl}
          srcset={AVATAR_SIZES.map((size) => `${getSizedAvatarUrl(avatarUrl, size)} ${size}w`).join(', ')}
          sizes="(min-width: 720px) 540px, 100vw"
          alt={displayName}
        />
      ) : (
        <span aria-hidden="true">{getInitial(displayName)}</span>
      )}
    </div>
  );
}

/** A line can break at a space and after a hyphen. */
function getLongestWordLength(text: string): number {
  return Math.max(...text.split(/ |(?<=-)/).map(countCodePoints));
}

function Introduction({ creator }: { creator: CreatorSummary }): VNode {
  const { typicalReplyMinutes, responseRatePercent } = creator;
  return (
    <>
      <div class="identity">
        <h1 style={{ '--longest-word-length': getLongestWordLength(creator.displayName) }}>
          <bdi>{creator.displayName}</bdi>
          {creator.isVerified && (
            <span class="verified" role="img" aria-label="Verified">
              <Icon name="verified" />
            </span>
          )}
        </h1>
        <p class="muted">{`@${creator.handle} · ${CATEGORY_LABELS[creator.category].singular}`}</p>
      </div>
      {creator.bio && (
        <p class="bio" dir="auto">
          {creator.bio}
        </p>
      )}
      {responseRatePercent !== null && (
        <p class="row">
          {typicalReplyMinutes !== null && (
            <span class="badge success">
              <Icon name="zap" />
              Usually replies in {formatReplyTime(typicalReplyMinutes)}
            </span>
          )}
          <span class="badge">
            <Icon name="check" />
            {responseRatePercent}% response
          </span>
        </p>
      )}
    </>
  );
}

function OfferRow({ type, fee, isEnabled, caption }: Offer & { isEnabled: boolean; caption: string }): VNode {
  const { title, iconName } = OFFER_LABELS[type];
  return (
    <div class={isEnabled ? 'offer' : 'offer disabled'}>
      <div class="icon-circle">
        <Icon name={iconName} />
      </div>
      <div>
        <h2>{title}</h2>
        <p class="caption">{isEnabled ? caption : 'Switched off for now'}</p>
      </div>
      {isEnabled && <p class="price">{formatPrice(fee)}</p>}
    </div>
  );
}

/** Shown on wide screens, because a computer cannot open the app. The lazy image is not fetched while it is hidden. */
function ScanPrompt({ qrCodeUrl }: { qrCodeUrl: string }): VNode {
  return (
    <aside class="scan-prompt">
      <img src={qrCodeUrl} alt="QR code of this page" width={104} height={104} loading="lazy" />
      <p>Scan to open on your phone</p>
    </aside>
  );
}

interface ProfilePageProps {
  creator: CreatorSummary;
  isInboxFull: boolean;
  baseUrl: string;
  settings: Settings;
}

export function ProfilePage({ creator, isInboxFull, baseUrl, settings }: ProfilePageProps): VNode {
  const dmCaption = isInboxFull ? 'Inbox full. Check back soon' : 'Within 7 days, or no charge';
  return (
    <div class="page profile">
      <Logo />
      <main>
        <div class="hero">
          <Portrait creator={creator} />
          <ScanPrompt qrCodeUrl={getImageUrl(baseUrl, toImageContent(creator), 'qr-code')} />
        </div>
        <div class="details">
          <Introduction creator={creator} />
          <section class="card" aria-label="Prices">
            <OfferRow type="dm" fee={creator.dmFee} isEnabled={creator.dmEnabled} caption={dmCaption} />
            <OfferRow
              type="call"
              fee={creator.callFee}
              isEnabled={creator.callEnabled}
              caption="One to one, on video"
            />
          </section>
          <p class="info-line caption">
            <Icon name="shield" />
            Prices are in {creator.currency}. Your contact details are never shared.
          </p>
          <div class="primary-action">
            <OpenAppButton path={`creators/${creator.handle}`} label="Open in the app" />
          </div>
          <StoreLinks settings={settings} />
        </div>
      </main>
      <LegalLinks />
    </div>
  );
}
