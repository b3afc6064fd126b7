import type { Role } from '@reach/contracts/users';
import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';

import { FormTextField } from '../../ui/form-text-field';
import type { TextFieldProps } from '../../ui/text-field';

const DISPLAY_NAME_HINTS: Record<Role, string> = {
  seeker: "Creators see this name. To stay private, don't use your real name.",
  creator: 'The name your audience knows you by. It appears on your public profile.',
};

interface DisplayNameFieldProps<Values extends { displayName: string }, Output> extends Pick<
  TextFieldProps,
  'autoFocus' | 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'
> {
  control: Control<Values, unknown, Output>;
  /** Undefined until a role is chosen. */
  userRole: Role | undefined;
}

export function DisplayNameField<Values extends { displayName: string }, Output>({
  userRole,
  ...fieldProps
}: DisplayNameFieldProps<Values, Output>): ReactNode {
  return (
    <FormTextField
      name={'displayName' as FieldPath<Values>}
      label="Display name"
      hint={userRole && DISPLAY_NAME_HINTS[userRole]}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
