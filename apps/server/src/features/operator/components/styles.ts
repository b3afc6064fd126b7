export const CONSOLE_STYLES = `
body > header { border-bottom: 1px solid var(--border); background: var(--surface); }
body > header > * { max-width: 1080px; margin: 0 auto; padding: 0 20px; }
main { max-width: 1080px; padding: 28px 20px 64px; }
.masthead { display: flex; align-items: center; gap: 10px; padding-top: 14px; }
.masthead .caption { flex: 1; overflow: hidden; text-align: right; text-overflow: ellipsis; white-space: nowrap; }
.sections { display: flex; flex-wrap: wrap; gap: 0 28px; }
.sections a { display: flex; align-items: center; gap: 6px; min-height: 48px; border-bottom: 2px solid transparent; color: var(--textSecondary); font-size: 14px; font-weight: 700; text-decoration: none; }
.sections a:hover, .sections a[aria-current] { color: var(--text); }
.sections a[aria-current] { border-color: var(--accent); }
.count { min-width: 20px; padding: 0 6px; border-radius: 10px; background: var(--accent); color: #FFF; font-size: 12px; line-height: 20px; text-align: center; }
.accent { background: var(--accentTint); color: var(--accentText); }
.badge, button, .button, time { white-space: nowrap; }
button:hover, .button:hover { filter: brightness(1.08); }
.spread { justify-content: space-between; gap: 12px; }
.page-heading p { max-width: 680px; margin-top: 6px; }
.filters a[aria-current] { background: var(--text); color: var(--background); }
.user-text { white-space: pre-wrap; overflow-wrap: anywhere; }
.amount { font-variant-numeric: tabular-nums; }

.user { display: flex; align-items: center; gap: 12px; overflow-wrap: anywhere; }
.avatar { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 50%; color: #17131F; font: 700 18px/1 Heading, system-ui, sans-serif; }
.empty { justify-items: center; gap: 6px; padding: 64px 20px; text-align: center; }
.empty .icon { width: 72px; height: 72px; margin-bottom: 10px; padding: 20px; border-radius: 50%; background: var(--accentTint); color: var(--accentText); }

.table-card { padding: 4px 20px; }
td { padding: 14px 16px 14px 0; max-width: 340px; }
td a { overflow-wrap: anywhere; }
td a:has(strong) { text-decoration: none; }
th:last-child, td:last-child { padding-right: 0; text-align: right; }
td:last-child > .row { justify-content: flex-end; }

.columns { display: grid; grid-template-columns: minmax(0, 1fr) 320px; gap: 16px; align-items: start; }
.columns > .stack { gap: 16px; }
.columns .card { padding: 20px; }
.field-list { display: flex; flex-wrap: wrap; gap: 12px 36px; }
.field-list dd { font-weight: 700; }
.field-list dd::first-letter, .badge::first-letter { text-transform: uppercase; }
blockquote { padding: 14px 16px; border-radius: 16px; background: var(--surfaceRaised); font-size: 16px; line-height: 24px; }
video { width: 100%; height: 420px; border-radius: 16px; background: #000; }
.portrait { width: 100%; max-width: 280px; border-radius: 16px; }

dialog { width: min(440px, 100vw - 32px); margin: auto; padding: 24px; border: 1px solid var(--border); border-radius: 24px; background: var(--background); color: inherit; text-align: left; pointer-events: auto; }
body:has(:popover-open) { pointer-events: none; }
dialog::backdrop { background: #0D0B12B3; }

@media (max-width: 760px) {
  .sections { gap: 0 18px; }
  .sections a { min-height: 44px; }
  .columns { grid-template-columns: minmax(0, 1fr); }
  .table-card { padding: 0 16px; }
  .table-card thead { display: none; }
  .table-card time { white-space: normal; }
  .table-card tr { display: grid; grid-template-columns: minmax(0, 1fr); gap: 10px; padding: 16px 0; }
  .table-card tr + tr { border-top: 1px solid var(--border); }
  .table-card td { max-width: none; padding: 0; border: 0; text-align: left; }
  .table-card td[data-label] { display: grid; grid-template-columns: 68px minmax(0, 1fr); gap: 8px; align-items: center; }
  .table-card td[data-label]::before { content: attr(data-label); color: var(--textSecondary); font-size: 13px; }
  .table-card td[data-label]:has(> :empty) { display: none; }
  .table-card td > .row > :not(dialog) { flex: 1; }
}
@media (max-width: 480px) {
  .masthead { justify-content: space-between; }
  .masthead > span { display: none; }
  .filters a { flex: auto; padding: 0 10px; }
  .table-card td[data-label] { grid-template-columns: minmax(0, 1fr); gap: 2px; }
}
`;
