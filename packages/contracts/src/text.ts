import { z } from 'zod';

// NUL and unpaired surrogates, which PostgreSQL cannot store. With the `u` flag a surrogate pair does not match.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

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
