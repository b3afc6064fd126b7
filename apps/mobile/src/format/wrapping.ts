import { formatDisplayUrl } from '@reach/contracts/promotion';

const NON_BREAKING_SPACE = '\u00a0';
const ZERO_WIDTH_SPACE = '\u200B';
const WORD_JOINER = '\u2060';

/** Returns `text` in a form that does not wrap at a space or a hyphen. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', NON_BREAKING_SPACE).replaceAll('-', `-${WORD_JOINER}`);
}

/** Returns `address` in a form that wraps before its `@` instead of inside a word. */
export function formatWrappingAddress(address: string): string {
  return address.replace('@', `${ZERO_WIDTH_SPACE}@`);
}

/** Returns the display form of `profileUrl`, which wraps before the handle instead of inside it. */
export function formatWrappingUrl(profileUrl: string): string {
  return formatWrappingAddress(formatDisplayUrl(profileUrl));
}
