import { formatDisplayUrl } from '@reach/contracts/promotion';

const ZERO_WIDTH_SPACE = '\u200B';

/** Returns the display form of `profileUrl`, which wraps before the handle instead of inside it. */
export function formatWrappingUrl(profileUrl: string): string {
  return formatDisplayUrl(profileUrl).replace('@', `${ZERO_WIDTH_SPACE}@`);
}
