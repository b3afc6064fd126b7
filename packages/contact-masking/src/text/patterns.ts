/** Splits a whitespace-separated word list. */
export function splitWords(wordList: string): string[] {
  return wordList.trim().split(/\s+/);
}

export function createWordSet(wordList: string): ReadonlySet<string> {
  return new Set(splitWords(wordList));
}

/** Returns a non-capturing group that matches any of the whitespace-separated patterns in `patternList`. */
export function createAlternation(patternList: string): string {
  return `(?:${splitWords(patternList).join('|')})`;
}

/** Returns the match of `stickyPattern` that starts at `offset`. */
export function matchAtOffset(stickyPattern: RegExp, text: string, offset: number): RegExpExecArray | null {
  stickyPattern.lastIndex = offset;
  return stickyPattern.exec(text);
}

/**
 * Returns every match of `globalPattern`, which must not match the empty string.
 * Unlike `String.prototype.matchAll`, it does not construct a copy of the pattern on each call.
 */
export function findMatches(globalPattern: RegExp, text: string): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = globalPattern.exec(text); match; match = globalPattern.exec(text)) matches.push(match);
  return matches;
}
