import { readFileSync } from 'node:fs';
import { findContactDetails, maskContactDetails } from '../src/index';

/** One line of a JSON Lines data set. `sensitive` and `preserved` are substrings of `text`. */
export type LabelledCase = { category: string; text: string; sensitive: string[]; preserved: string[] };

export function readCases(path: string | URL): LabelledCase[] {
  return readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

/** Returns the `sensitive` substrings that masking does not cover completely, ignoring spaces and punctuation. */
export function findLeakedDetails({ text, sensitive }: LabelledCase): string[] {
  let visibleText = text;
  for (const { start, end } of findContactDetails(text)) {
    visibleText = visibleText.slice(0, start) + ' '.repeat(end - start) + visibleText.slice(end);
  }
  return sensitive.filter((detail) => {
    const start = text.indexOf(detail);
    return /[\p{L}\p{N}]/u.test(visibleText.slice(start, start + detail.length));
  });
}

/** Returns the `preserved` substrings that masking changes. */
export function findChangedPhrases({ text, preserved }: LabelledCase): string[] {
  const maskedText = maskContactDetails(text);
  return preserved.filter((phrase) => !maskedText.includes(phrase));
}
