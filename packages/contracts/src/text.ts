import { z } from 'zod';

// NUL and unpaired surrogates, which PostgreSQL cannot store. With the `u` flag a surrogate pair does not match.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

// Whitespace, and the zero-width, directional and filler characters that `trim` keeps.
const BLANK_TEXT = /^[\s\u00ad\u115f\u1160\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164\uffa0]*$/;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the schema of trimmed free text with at most `maxLength` code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), {
      error: "This contains a character that we can't save",
      abort: true,
    })
    .refine((text) => countCodePoints(text) <= maxLength, {
      error: `Use ${maxLength.toLocaleString('en-AU')} characters or fewer`,
      abort: true,
    });
}

/** Like `createTextSchema`, and refuses text without a visible character with `blankMessage`. */
export function createRequiredTextSchema(maxLength: number, blankMessage: string): z.ZodString {
  return createTextSchema(maxLength).refine((text) => !BLANK_TEXT.test(text), blankMessage);
}
