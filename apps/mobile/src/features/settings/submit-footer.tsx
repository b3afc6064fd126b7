import type { ReactNode } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';

import { useIsOffline } from '../../api/connection';
import { Button } from '../../ui/button';
import { SubmitError } from '../../ui/submit-error';

interface SubmitFooterProps {
  label: string;
  formState: Pick<FormState<FieldValues>, 'errors' | 'isDirty' | 'isSubmitting'>;
  onSubmit: () => Promise<unknown>;
}

export function SubmitFooter({ label, formState, onSubmit }: SubmitFooterProps): ReactNode {
  const { errors, isDirty, isSubmitting } = formState;
  const isOffline = useIsOffline();
  return (
    <>
      <SubmitError message={errors.root?.message} />
      <Button
        label={label}
        isDisabled={!isDirty || isOffline}
        isLoading={isSubmitting}
        onPress={() => void onSubmit()}
      />
    </>
  );
}
