import { zodResolver } from '@hookform/resolvers/zod';
import { createTextSchema } from '@reach/contracts/text';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useIsOffline } from '../../api/connection';
import { setFormErrors } from '../../api/form-errors';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-text-field';
import { OptionCard } from '../../ui/option-card';
import { Sheet } from '../../ui/sheet';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { SubmitError } from '../auth/submit-error';
import { OTHER_REASON } from './report-reasons';

const MAX_DETAILS_LENGTH = 900;

const reportFormSchema = z
  .object({ presetReason: z.string(), details: createTextSchema(MAX_DETAILS_LENGTH) })
  .refine(({ presetReason, details }) => presetReason !== OTHER_REASON || details !== '', {
    path: ['details'],
    error: 'Tell us what happened',
  });

interface ReportSheetProps {
  isOpen: boolean;
  title: string;
  /** Says who will see what. */
  description: string;
  presetReasons: readonly string[];
  sendReport: (reason: string) => Promise<void>;
  onClose: () => void;
}

/** The form keeps its values while the sheet is closed, until the report is sent. */
export function ReportSheet({ description, presetReasons, sendReport, ...sheetProps }: ReportSheetProps): ReactNode {
  const isOffline = useIsOffline();
  const form = useForm({ resolver: zodResolver(reportFormSchema), defaultValues: { presetReason: '', details: '' } });
  const { field: reasonField } = useController({ control: form.control, name: 'presetReason' });
  const { errors, isSubmitting } = form.formState;
  const hasReason = reasonField.value !== '';

  const submitReport = form.handleSubmit(async ({ presetReason, details }) => {
    try {
      await sendReport(`${presetReason}\n${details}`);
      sheetProps.onClose();
      form.reset();
      showToast("Report sent. We'll look into it.");
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  const footer = (
    <>
      <SubmitError message={isOffline ? "You're offline. Reconnect to send your report." : errors.root?.message} />
      <Button
        label="Send report"
        isDisabled={!hasReason || isOffline}
        isLoading={isSubmitting}
        onPress={() => void submitReport()}
      />
    </>
  );

  return (
    <Sheet {...sheetProps} footer={footer}>
      <Text color="textSecondary">{description}</Text>
      <Stack role="radiogroup" aria-label="Reason" gap={8}>
        {[...presetReasons, OTHER_REASON].map((reason) => (
          <OptionCard
            key={reason}
            title={reason}
            isSelected={reason === reasonField.value}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
      </Stack>
      <FormTextField
        control={form.control}
        name="details"
        label={reasonField.value === OTHER_REASON ? 'Details' : 'Details (optional)'}
        placeholder="What happened?"
        multiline
        minLineCount={2}
        characterLimit={MAX_DETAILS_LENGTH}
      />
    </Sheet>
  );
}
