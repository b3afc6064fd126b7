import type { ReactNode } from 'react';
import { Notice } from './notice';

/** The error of a form submission that belongs to no field. */
export function SubmitError({
  title = "That didn't work",
  message,
}: {
  title?: string;
  message: string | undefined;
}): ReactNode {
  return message ? <Notice tone="danger" title={title} message={message} /> : null;
}
