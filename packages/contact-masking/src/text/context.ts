export const MASK_TEXT = '[hidden]';

/** Rules read a fixed number of characters around a candidate, which keeps the total time linear. */
const CONTEXT_LENGTH = 60;

/**
 * Returns the text before `offset`. It stops at `MASK_TEXT`: a mask is shorter than most details, so it would
 * otherwise bring a distant cue into range when masked text is masked again.
 */
export function getTextBefore(text: string, offset: number): string {
  const context = text.slice(Math.max(0, offset - CONTEXT_LENGTH), offset);
  return context.slice(Math.max(0, context.lastIndexOf(MASK_TEXT)));
}

export function getTextAfter(text: string, offset: number): string {
  return text.slice(offset, offset + CONTEXT_LENGTH);
}
