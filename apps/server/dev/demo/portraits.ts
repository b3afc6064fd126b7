import { createAvatar } from '@dicebear/core';
import * as notionists from '@dicebear/notionists';
import { PORTRAIT_GRADIENTS } from '@reach/contracts/palette';
import sharp from 'sharp';

/** Variant numbers of DiceBear's Notionists style (by Zoish, CC0), and the index of the background gradient. */
export interface PortraitOptions {
  hair: number;
  body: number;
  lips: number;
  beard?: number;
  gradientIndex: 0 | 1 | 2 | 3 | 4 | 5;
}

function selectVariant(variantNumber: number): never[] {
  return [`variant${String(variantNumber).padStart(2, '0')}` as never];
}

/** Returns a square JPEG. */
export async function renderPortrait({ hair, body, lips, beard, gradientIndex }: PortraitOptions): Promise<Buffer> {
  const avatar = createAvatar(notionists, {
    size: 1080,
    scale: 112,
    translateY: -2,
    hair: selectVariant(hair),
    body: selectVariant(body),
    lips: selectVariant(lips),
    eyes: selectVariant(5),
    brows: selectVariant(5),
    nose: selectVariant(3),
    beard: selectVariant(beard ?? 1),
    beardProbability: beard ? 100 : 0,
    glassesProbability: 0,
    gestureProbability: 0,
    bodyIconProbability: 0,
    backgroundType: ['gradientLinear'],
    backgroundColor: PORTRAIT_GRADIENTS[gradientIndex].map((color) => color.slice(1)),
    backgroundRotation: [60, 60],
  });
  return sharp(Buffer.from(avatar.toString())).jpeg({ quality: 92 }).toBuffer();
}
