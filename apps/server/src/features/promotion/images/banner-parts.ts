import { getInitial } from '@reach/contracts/avatars';
import { APP_NAME } from '@reach/contracts/brand';
import { CATEGORY_LABELS } from '@reach/contracts/creators';
import { CURRENCY, formatPrice } from '@reach/contracts/money';
import { DARK_PALETTE, selectPortraitGradient } from '@reach/contracts/palette';
import { formatDisplayUrl } from '@reach/contracts/promotion';
import type { JSXElement } from 'satori/jsx';
import { toPrintableName } from '../../../infrastructure/pdf/pdf-fonts';
import { APP_ICON_URL, createIconSvg, toSvgDataUrl } from '../../../infrastructure/web/icons';
import { OFFER_LABELS, type Offer } from '../offers';
import { createColumn, createImage, createRow } from './banner-elements';
import { createFittedText, type TextBounds } from './banner-text';
import type { ImageContent } from './image-content';

export interface BannerContent extends ImageContent {
  qrCodeDataUrl: string;
  photoDataUrl: string | null;
}

/** Keyed by the type of the first offer. */
const BANNER_MESSAGES = {
  dm: { headlineLines: ['Ask me', 'anything.'], caption: 'No answer, no charge.' },
  call: { headlineLines: ['Let’s talk,', 'one to one.'], caption: 'Scan to pick your time.' },
  none: { headlineLines: ['Find me', `on ${APP_NAME}.`], caption: 'Scan to see my profile.' },
};

export function getBannerMessages({ offers }: BannerContent): { headlineLines: string[]; caption: string } {
  return BANNER_MESSAGES[offers[0]?.type ?? 'none'];
}

/** Returns the display name without the characters that the fonts lack, or null if no letter or digit remains. */
function getPrintableName({ displayName }: BannerContent): string | null {
  return toPrintableName(displayName)?.replace(/ ?…/g, '').trim() ?? null;
}

export function createLogo(size: number): JSXElement {
  return createRow(
    { gap: size * 0.26, fontFamily: 'heading', fontSize: size * 0.72 },
    createImage(APP_ICON_URL, { width: size, height: size }),
    createRow({}, APP_NAME),
  );
}

export function createHeadline(lines: string[], fontSize: number): JSXElement {
  return createColumn(
    { fontFamily: 'heading', fontSize, lineHeight: 0.98, letterSpacing: fontSize * -0.035, whiteSpace: 'nowrap' },
    ...lines.map((line) => createRow({}, line)),
  );
}

export function createName(content: BannerContent, bounds: TextBounds): JSXElement {
  const name = getPrintableName(content) ?? `@${content.handle}`;
  return createFittedText(name, { fontName: 'heading', ...bounds });
}

export function createCategory({ category }: BannerContent, fontSize: number): JSXElement {
  return createRow({ fontSize, opacity: 0.75 }, CATEGORY_LABELS[category].singular);
}

export function createPortrait(content: BannerContent, width: number, height: number): JSXElement {
  const borderWidth = Math.round(width * 0.02);
  const borderRadius = Math.round(width * 0.08);
  const size = { width: width - 2 * borderWidth, height: height - 2 * borderWidth };
  const [startColor, endColor] = selectPortraitGradient(content.displayName);
  const picture = content.photoDataUrl
    ? createImage(content.photoDataUrl, { ...size, borderRadius, objectFit: 'cover' })
    : createRow(
        {
          ...size,
          borderRadius,
          justifyContent: 'center',
          backgroundImage: `linear-gradient(160deg, ${endColor}, ${startColor})`,
          fontFamily: 'heading',
          fontSize: width * 0.56,
        },
        getInitial(getPrintableName(content) ?? content.handle),
      );
  return createRow(
    {
      flexShrink: 0,
      padding: borderWidth,
      borderRadius: borderRadius + borderWidth,
      backgroundColor: 'white',
      transform: 'rotate(2.5deg)',
    },
    picture,
  );
}

function createOfferRow({ type, fee }: Offer, fontSize: number, iconColor: string): JSXElement {
  const { title, iconName } = OFFER_LABELS[type];
  const iconSize = Math.round(fontSize * 1.15);
  return createRow(
    { gap: fontSize * 0.42, fontSize, whiteSpace: 'nowrap' },
    createImage(toSvgDataUrl(createIconSvg(iconName, iconColor)), { width: iconSize, height: iconSize }),
    createRow({ flexGrow: 1 }, title),
    createRow(
      { alignItems: 'baseline', gap: fontSize * 0.2 },
      createRow({ fontFamily: 'heading', fontSize: fontSize * 1.25 }, formatPrice(fee)),
      createRow({ fontSize: fontSize * 0.8 }, CURRENCY),
    ),
  );
}

interface OfferCardOptions {
  width: number;
  padding: number;
  qrCodeSize: number;
  fontSize: number;
}

/** Returns the dark card with the open offers, the profile link and the QR code. */
export function createOfferCard(content: BannerContent, options: OfferCardOptions): JSXElement {
  const { width, padding, qrCodeSize, fontSize } = options;
  const { offers, displayName, profileUrl, qrCodeDataUrl } = content;
  const [accentColor] = selectPortraitGradient(displayName);
  const textInset = Math.round(padding * 1.4);
  const textWidth = width - qrCodeSize - padding - 2 * textInset;
  const captionStyle =
    offers.length === 0
      ? { fontFamily: 'heading', fontSize: fontSize * 1.35 }
      : { fontSize: fontSize * 0.85, color: DARK_PALETTE.textSecondary };

  return createRow(
    {
      boxSizing: 'border-box',
      width,
      padding,
      paddingLeft: textInset,
      gap: textInset,
      borderRadius: padding * 1.7,
      backgroundColor: DARK_PALETTE.background,
      color: DARK_PALETTE.text,
    },
    createColumn(
      { width: textWidth, gap: fontSize * 0.62 },
      ...offers.map((offer) => createOfferRow(offer, fontSize, accentColor)),
      offers.length < 2 && createRow(captionStyle, getBannerMessages(content).caption),
      createRow({ height: 2, backgroundColor: DARK_PALETTE.border }),
      createFittedText(formatDisplayUrl(profileUrl), {
        fontName: 'bodyBold',
        maxWidth: textWidth,
        maxFontSize: fontSize,
        lineCount: 2,
        style: { color: accentColor },
      }),
    ),
    createImage(qrCodeDataUrl, { width: qrCodeSize, height: qrCodeSize, borderRadius: padding * 0.8 }),
  );
}
