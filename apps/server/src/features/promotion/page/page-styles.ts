import { DARK_PALETTE, LIGHT_PALETTE } from '@reach/contracts/palette';

export const PAGE_STYLES = `
.page { position: relative; display: grid; grid-template: auto 1fr auto / minmax(0, 1fr); max-width: 1080px; min-height: 100svh; margin: 0 auto; }
.page main { grid-row: 2; width: 100%; }
.page footer { grid-row: 3; justify-content: center; padding-bottom: 12px; }
.logo { display: flex; align-items: center; gap: 8px; padding: 20px; font: 700 22px/26px Heading, system-ui, sans-serif; }
.icon-circle { display: grid; place-items: center; width: 44px; height: 44px; border-radius: 50%; background: var(--accentTint); color: var(--accentText); font-size: 20px; }
.stores { display: flex; flex-wrap: wrap; gap: 8px; text-align: center; }
.stores p { width: 100%; }
.stores a { flex: 1; }

.not-found { align-content: center; max-width: 420px; text-align: center; text-wrap: balance; }
.not-found .icon-circle { justify-self: center; width: 88px; height: 88px; font: 700 40px/1 Heading, system-ui, sans-serif; }

.profile main { max-width: none; }
.portrait { position: relative; display: grid; place-items: center; overflow: hidden; color: ${LIGHT_PALETTE.text}; font: 700 140px/1 Heading, system-ui, sans-serif; }
.portrait img { position: absolute; width: 100%; height: 100%; object-fit: cover; object-position: 50% 25%; font-size: 15px; }
.details { position: relative; display: flex; flex-direction: column; gap: 14px; }
.identity { --max-name-size: 32px; container-type: inline-size; }
/* The size shrinks until the longest word fits on a line. An average letter is under 0.56em wide. */
.identity h1 { font-size: clamp(18px, 100cqi / (var(--longest-word-length) * 0.56), var(--max-name-size)); line-height: 1.1; }
.verified { margin-left: 8px; color: var(--accentText); font-size: min(24px, 0.8em); }
.bio { white-space: pre-line; }
.badge { display: inline-flex; align-items: center; gap: 5px; }
.offer { display: grid; grid-template-columns: auto 1fr auto; align-items: center; gap: 12px; }
.offer + .offer { padding-top: 12px; border-top: 1px solid var(--border); }
.offer h2 { font: 700 16px/22px Body, system-ui, sans-serif; }
.disabled .icon-circle { background: var(--surfaceRaised); color: var(--textSecondary); }
.price { font: 700 20px/26px Heading, system-ui, sans-serif; }
.info-line { display: flex; gap: 10px; }
.info-line .icon { color: var(--success); font-size: 18px; }
.primary-action { display: grid; }
.hero { position: relative; }
.scan-prompt { display: none; position: absolute; right: -12px; bottom: -20px; width: 122px; padding: 8px 8px 12px; border: 1px solid ${LIGHT_PALETTE.border}; border-radius: 20px; background: ${LIGHT_PALETTE.surface}; color: ${LIGHT_PALETTE.text}; font-size: 12px; font-weight: 700; line-height: 15px; text-align: center; }

@media (max-width: 719.98px) {
  .profile .logo { position: absolute; top: 12px; left: 12px; z-index: 1; gap: 6px; padding: 4px 10px 4px 5px; border-radius: 11px; background: ${DARK_PALETTE.background}CC; color: #FFF; font-size: 15px; }
  .profile .logo img { width: 24px; height: 24px; }
  .profile main { align-content: start; gap: 0; padding: 0; }
  .portrait { height: min(92vw, 460px); }
  .details { margin-top: -28px; padding: 22px 20px 8px; border-radius: 28px 28px 0 0; background: var(--background); }
  .primary-action { position: sticky; bottom: 0; margin: -8px -20px; padding: 12px 20px; background: linear-gradient(transparent, var(--background) 12px); }
}

@media (min-width: 720px) {
  .logo { padding: 28px 40px; }
  .profile main { grid-template-columns: repeat(2, minmax(0, 1fr)); align-content: center; align-items: center; gap: 5%; padding: 0 40px 32px; }
  .portrait { aspect-ratio: 0.88; border-radius: 32px; font-size: 200px; }
  .details { gap: 16px; }
  .identity { --max-name-size: 44px; }
  .identity h1 { margin-bottom: 6px; letter-spacing: -0.02em; }
  .bio { font-size: 17px; line-height: 26px; }
  .scan-prompt { display: grid; }
}
`;
