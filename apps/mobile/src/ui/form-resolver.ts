import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';

/**
 * Returns a resolver that validates a form with `schema`, and reports each field's first issue. It replaces
 * `@hookform/resolvers/zod`, which Metro loads as CommonJS and which then bundles react-hook-form twice (130 KB).
 */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errorsByPath: Record<string, FieldError> = {};
    for (const { path, code, message } of result.error.issues) errorsByPath[path.join('.')] ??= { type: code, message };
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
