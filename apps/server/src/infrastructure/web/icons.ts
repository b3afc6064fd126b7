import { DARK_PALETTE } from '@reach/contracts/palette';

/** Shapes from the Lucide icon set (ISC license), which the app also uses. */
const ICON_SHAPES = {
  message:
    '<path d="M2.992 16.342a2 2 0 0 1 .094 1.167l-1.065 3.29a1 1 0 0 0 1.236 1.168l3.413-.998a2 2 0 0 1 1.099.092 10 10 0 1 0-4.777-4.719"/>',
  video:
    '<path d="m16 13 5.223 3.482a.5.5 0 0 0 .777-.416V7.87a.5.5 0 0 0-.752-.432L16 10.5"/><rect x="2" y="6" width="14" height="12" rx="2"/>',
  zap: '<path d="M15.914 4a1.5 1.5 0 0 0-2.474-1.561l-9 9A1.5 1.5 0 0 0 5.5 14h4.002a.5.5 0 0 1 .471.666L8.086 20a1.5 1.5 0 0 0 2.475 1.56l9-9A1.5 1.5 0 0 0 18.5 10h-3.997a.5.5 0 0 1-.472-.667z"/>',
  check: '<path d="M20 6 9 17l-5-5"/>',
  shield:
    '<path d="M20 13c0 5-3.5 7.5-7.66 8.95a1 1 0 0 1-.67-.01C7.5 20.5 4 18 4 13V6a1 1 0 0 1 1-1c2 0 4.5-1.2 6.24-2.72a1.17 1.17 0 0 1 1.52 0C14.51 3.81 17 5 19 5a1 1 0 0 1 1 1z"/><path d="m9 12 2 2 4-4"/>',
  verified:
    '<path d="M3.85 8.62a4 4 0 0 1 4.78-4.77 4 4 0 0 1 6.74 0 4 4 0 0 1 4.78 4.78 4 4 0 0 1 0 6.74 4 4 0 0 1-4.77 4.78 4 4 0 0 1-6.75 0 4 4 0 0 1-4.78-4.77 4 4 0 0 1 0-6.76"/><path d="m16 9-5.5 5.5L8 12"/>',
};
export type IconName = keyof typeof ICON_SHAPES;

export const APP_ICON_URL =
  toSvgDataUrl(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="-180 -180 1000 1000" stroke-linejoin="round">
<rect x="-180" y="-180" width="1000" height="1000" rx="260" fill="${DARK_PALETTE.accent}"/>
<path d="M24 346A272 272 0 1 1 296 618H68A44 44 0 0 1 24 574Z" fill="#FFF"/>
<path d="M244 262 386 346 244 430Z" fill="${DARK_PALETTE.accent}" stroke="${DARK_PALETTE.accent}" stroke-width="52"/>
<path d="M512 4Q528 110 634 126 528 142 512 248 496 142 390 126 496 110 512 4Z" fill="${DARK_PALETTE.warning}" stroke="${DARK_PALETTE.accent}" stroke-width="60" paint-order="stroke"/>
</svg>`);

export function createIconSvg(name: IconName, color = 'currentColor'): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${ICON_SHAPES[name]}</svg>`;
}

export function toSvgDataUrl(svg: string): string {
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}
