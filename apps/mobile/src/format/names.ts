const MAX_SHORT_NAME_LENGTH = 20;

/** Returns `displayName` for use in a title: cut after the last word that ends within 20 characters, if any. */
export function shortenName(displayName: string): string {
  const wordEndIndex = displayName.lastIndexOf(' ', MAX_SHORT_NAME_LENGTH);
  if (displayName.length <= MAX_SHORT_NAME_LENGTH || wordEndIndex === -1) return displayName;
  return `${displayName.slice(0, wordEndIndex)}…`;
}
