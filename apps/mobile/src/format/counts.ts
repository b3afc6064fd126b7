/** "1 DM", "8 DMs" or "1,200 replies". Hermes has no `Intl.PluralRules`. */
export function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string {
  return `${count.toLocaleString('en-AU')} ${count === 1 ? singularNoun : pluralNoun}`;
}
