import { ApiError } from '@reach/contracts/errors';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getErrorMessage } from './errors';

/** Puts each of the error's `fields` on the form field with that path. Any other error goes to `errors.root`. */
export function setFormErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const messagesByPath = error instanceof ApiError ? error.details.fields : undefined;
  const fieldErrors = Object.entries(messagesByPath ?? {})
    .map(([path, message]) => ({ path: path as Path<Values>, message }))
    .filter(({ path }) => form.getValues(path) !== undefined);

  for (const { path, message } of fieldErrors) form.setError(path, { message });
  if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
}
