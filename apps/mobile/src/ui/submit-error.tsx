import { UNREACHABLE_MESSAGE } from '@reach/contracts/errors';
import type { ReactNode } from 'react';
import { Notice } from './notice';

/** The error of a form submission that belongs to no field. */
export function SubmitError({ message }: { message: string | undefined }): ReactNode {
  const title = message === UNREACHABLE_MESSAGE ? "We couldn't connect" : undefined;
  return message ? <Notice tone="danger" title={title} message={message} /> : null;
}
