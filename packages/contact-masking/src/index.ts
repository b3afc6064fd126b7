import { findAddresses } from './address/find-addresses';
import { findEmailAddresses } from './email/find-email-addresses';
import { findPhoneNumbers } from './phone/find-phone-numbers';
import { MASK_TEXT } from './text/context';
import { getOriginalSpan, normalizeText } from './text/normalize-text';
import { mergeOverlappingSpans } from './text/span';

export { MASK_TEXT };

/** A contact detail. `start` (inclusive) and `end` (exclusive) are UTF-16 offsets. */
export type ContactDetail = { category: 'phone' | 'email' | 'address'; start: number; end: number };

const DETECTORS = [
  { category: 'email', findSpans: findEmailAddresses },
  { category: 'phone', findSpans: findPhoneNumbers },
  { category: 'address', findSpans: findAddresses },
] as const;

/**
 * Masking one detail can expose an adjacent one, such as a second number after the first. Repeating the search on
 * the masked text makes masking idempotent, and the limit keeps it linear.
 */
const MAX_PASS_COUNT = 4;

function findUnmaskedDetails(text: string, maskedDetails: ContactDetail[]): ContactDetail[] {
  const normalizedText = normalizeText(text, maskedDetails);
  return DETECTORS.flatMap(({ category, findSpans }) =>
    findSpans(normalizedText).map((span) => ({ category, ...getOriginalSpan(normalizedText, span) })),
  );
}

/** Returns the contact details in `text`, sorted by `start` and non-overlapping. */
export function findContactDetails(text: string): ContactDetail[] {
  let details: ContactDetail[] = [];
  for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount++) {
    const newDetails = findUnmaskedDetails(text, details);
    if (newDetails.length === 0) break;
    details = mergeOverlappingSpans([...details, ...newDetails]);
  }
  return details;
}

/** Returns `text` with each contact detail replaced by `MASK_TEXT`. */
export function maskContactDetails(text: string): string {
  let maskedText = '';
  let offset = 0;
  for (const { start, end } of findContactDetails(text)) {
    maskedText += text.slice(offset, start) + MASK_TEXT;
    offset = end;
  }
  return maskedText + text.slice(offset);
}
