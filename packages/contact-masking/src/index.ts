export const MASK_TEXT = '[hidden]';

/** A contact detail. `start` (inclusive) and `end` (exclusive) are UTF-16 offsets. */
export type ContactDetail = { category: 'phone' | 'email' | 'address'; start: number; end: number };

const CONTACT_DETAIL =
  /([\w.+-]{1,64}@[\w-]{1,63}(?:\.[a-z]{2,20}){1,3})|([+(]?\d(?:[ ()-]{0,2}\d){9,12})|\b\d{1,5} (?:[a-z]{2,20} ){1,2}(?:street|st|road|rd|avenue|ave)\b/gi;

function getCategory(match: RegExpExecArray): ContactDetail['category'] {
  if (match[1]) return 'email';
  return match[2] ? 'phone' : 'address';
}

/** Returns the contact details in `text`, sorted by `start` and non-overlapping. */
export function findContactDetails(text: string): ContactDetail[] {
  return [...text.matchAll(CONTACT_DETAIL)].map((match) => ({
    category: getCategory(match),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Returns `text` with each contact detail replaced by `MASK_TEXT`. */
export function maskContactDetails(text: string): string {
  return text.replace(CONTACT_DETAIL, MASK_TEXT);
}
