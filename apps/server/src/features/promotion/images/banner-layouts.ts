import { LIGHT_PALETTE, selectPortraitGradient } from '@reach/contracts/palette';
import { BANNER_FORMATS, type BannerFormat } from '@reach/contracts/promotion';
import type { JSXElement } from 'satori/jsx';
import { createColumn, createRow } from './banner-elements';
import {
  createCategory,
  createHeadline,
  createLogo,
  createName,
  createOfferCard,
  createPortrait,
  getBannerMessages,
  type BannerContent,
} from './banner-parts';

/** The top and bottom margins are where story viewers draw their own controls. */
function createStoryLayout(content: BannerContent): JSXElement {
  return createColumn(
    { width: 940, height: 1560, alignItems: 'center', justifyContent: 'space-between' },
    createHeadline([getBannerMessages(content).headlineLines.join(' ')], 100),
    createPortrait(content, 850, 850),
    createColumn(
      { gap: 28 },
      createRow(
        { justifyContent: 'space-between', padding: '0 12px' },
        createName(content, { maxWidth: 690, maxFontSize: 80, lineCount: 2 }),
        createLogo(56),
      ),
      createOfferCard(content, { width: 940, padding: 30, qrCodeSize: 280, fontSize: 33 }),
    ),
  );
}

function createPostLayout(content: BannerContent): JSXElement {
  return createColumn(
    { width: 968, height: 968, justifyContent: 'space-between' },
    createRow(
      { justifyContent: 'space-between', paddingRight: 8 },
      createColumn(
        { width: 440, height: 630, justifyContent: 'space-between' },
        createLogo(56),
        createHeadline(getBannerMessages(content).headlineLines, 84),
        createColumn(
          { gap: 6 },
          createName(content, { maxWidth: 410, maxFontSize: 64, lineCount: 3 }),
          createCategory(content, 28),
        ),
      ),
      createPortrait(content, 496, 606),
    ),
    createOfferCard(content, { width: 968, padding: 28, qrCodeSize: 240, fontSize: 35 }),
  );
}

function createLinkCardLayout(content: BannerContent): JSXElement {
  return createRow(
    { width: 1104, justifyContent: 'space-between' },
    createColumn(
      { width: 610, height: 546, justifyContent: 'space-between' },
      createRow(
        { alignItems: 'flex-start', justifyContent: 'space-between' },
        createHeadline(getBannerMessages(content).headlineLines, 90),
        createLogo(40),
      ),
      createName(content, { maxWidth: 600, maxFontSize: 52, lineCount: 2 }),
      createOfferCard(content, { width: 610, padding: 18, qrCodeSize: 180, fontSize: 22 }),
    ),
    createPortrait(content, 450, 530),
  );
}

const LAYOUTS: Record<BannerFormat, (content: BannerContent) => JSXElement> = {
  story: createStoryLayout,
  post: createPostLayout,
  'link-card': createLinkCardLayout,
};

/** Returns the element tree that satori lays out. All lengths are in pixels. */
export function createBanner(format: BannerFormat, content: BannerContent): JSXElement {
  const { width, height } = BANNER_FORMATS[format];
  return createRow(
    {
      width,
      height,
      justifyContent: 'center',
      backgroundImage: `linear-gradient(160deg, ${selectPortraitGradient(content.displayName).join(', ')})`,
      color: LIGHT_PALETTE.text,
      fontFamily: 'bodyBold',
    },
    LAYOUTS[format](content),
  );
}
