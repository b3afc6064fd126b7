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

/** Returns the contact details in `text`, sorted by `start` and non-overlapping. */
export function findContactDetails(text: string): ContactDetail[] {
  const normalizedText = normalizeText(text);
  const details = DETECTORS.flatMap(({ category, findSpans }) =>
    findSpans(normalizedText).map((span) => ({ category, ...getOriginalSpan(normalizedText, span) })),
  );
  return mergeOverlappingSpans(details);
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
