import type { ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { Button } from '../../ui/button';
import { SubmitError } from '../../ui/submit-error';

interface SubmitFooterProps {
  label: string;
  errorMessage: string | undefined;
  isDirty: boolean;
  isSubmitting: boolean;
  onSubmit: () => Promise<unknown>;
}

export function SubmitFooter({ label, errorMessage, isDirty, isSubmitting, onSubmit }: SubmitFooterProps): ReactNode {
  const isOffline = useIsOffline();
  return (
    <>
      <SubmitError message={errorMessage} />
      <Button
        label={label}
        isDisabled={!isDirty || isOffline}
        isLoading={isSubmitting}
        onPress={() => void onSubmit()}
      />
    </>
  );
}
