/** Removes case and Latin accents, so that "theo" finds "Théo". Applied to both names and search queries. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
