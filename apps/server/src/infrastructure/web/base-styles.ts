import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@reach/contracts/palette';

function formatCustomProperties(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

/** The app's visual style for server-rendered pages. Each palette color is a custom property, such as `--surface`. */
export const BASE_STYLES = `
@font-face { font-family: Heading; font-weight: 700; font-display: swap; src: url(/fonts/heading.ttf); }
@font-face { font-family: Body; font-weight: 500; font-display: swap; src: url(/fonts/body.ttf); }
@font-face { font-family: Body; font-weight: 700; font-display: swap; src: url(/fonts/bodyBold.ttf); }
:root { color-scheme: light dark; ${formatCustomProperties(LIGHT_PALETTE)} }
@media (prefers-color-scheme: dark) { :root { ${formatCustomProperties(DARK_PALETTE)} } }
* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 500 15px/22px Body, system-ui, sans-serif; }
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; max-width: 560px; margin: 0 auto; padding: 40px 20px; overflow-wrap: break-word; }
h1 { font: 700 32px/36px Heading, system-ui, sans-serif; letter-spacing: -0.5px; }
h2 { font: 700 20px/26px Heading, system-ui, sans-serif; }
a { color: var(--accentText); }
:focus-visible { outline: 2px solid var(--accentText); outline-offset: 2px; }
label { display: grid; gap: 6px; font-weight: 700; }
input, select, textarea { min-height: 52px; min-width: 0; padding: 12px 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); color: inherit; font: 500 16px/22px Body, system-ui, sans-serif; }
button, .button { display: inline-flex; align-items: center; justify-content: center; gap: 8px; min-height: 54px; padding: 0 24px; border: 0; border-radius: 27px; background: var(--accent); color: #FFF; font: 700 16px/20px Body, system-ui, sans-serif; text-decoration: none; cursor: pointer; }
button:active, .button:active { opacity: 0.8; }
.secondary { background: var(--surfaceRaised); color: var(--text); }
.compact { min-height: 44px; padding: 0 16px; font-size: 14px; }
.card { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; padding: 16px; border: 1px solid var(--border); border-radius: 20px; background: var(--surface); }
.stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.muted { color: var(--textSecondary); }
.caption { color: var(--textSecondary); font-size: 13px; line-height: 18px; }
.badge { display: inline-block; padding: 2px 10px; border-radius: 12px; background: var(--surfaceRaised); color: var(--textSecondary); font-size: 12px; font-weight: 700; }
.notice { padding: 12px 16px; border-radius: 16px; background: var(--accentTint); color: var(--accentText); }
.success { background: var(--successTint); color: var(--success); }
.warning { background: var(--warningTint); color: var(--warning); }
.danger { background: var(--dangerTint); color: var(--danger); }
.icon { display: inline-flex; flex: none; width: 1em; height: 1em; }
.icon svg { width: 100%; }
.legal-links { display: flex; flex-wrap: wrap; gap: 0 20px; }
.legal-links a { padding: 13px 0; color: inherit; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 10px 12px 10px 0; text-align: left; }
th { color: var(--textSecondary); font-size: 13px; }
td { border-top: 1px solid var(--border); }
`;
