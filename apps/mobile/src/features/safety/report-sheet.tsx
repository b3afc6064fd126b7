import { createTextSchema } from '@reach/contracts/text';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useIsOffline } from '../../api/connection';
import { setFormErrors } from '../../api/form-errors';
import { Button } from '../../ui/button';
import { createFormResolver } from '../../ui/form-resolver';
import { FormTextField } from '../../ui/form-text-field';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { SubmitError } from '../../ui/submit-error';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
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
  const form = useForm({
    resolver: createFormResolver(reportFormSchema),
    defaultValues: { presetReason: '', details: '' },
  });
  const { field: reasonField } = useController({ control: form.control, name: 'presetReason' });
  const { errors, isSubmitting } = form.formState;

  function clearReason(): void {
    reasonField.onChange('');
    form.clearErrors();
  }

  const submitReport = form.handleSubmit(async ({ presetReason, details }) => {
    try {
      await sendReport(`${presetReason}\n${details}`.trim());
      sheetProps.onClose();
      form.reset();
      showToast("Report sent. We'll look into it.");
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  const footer = (
    <>
      {isOffline ? (
        <Notice icon={WifiOff} message="You're offline. Reconnect to send your report." />
      ) : (
        <SubmitError message={errors.root?.message} />
      )}
      <Button label="Send report" isDisabled={isOffline} isLoading={isSubmitting} onPress={() => void submitReport()} />
    </>
  );

  // Two steps, so that the details field stays above the keyboard on a small phone.
  if (reasonField.value === '') {
    return (
      <Sheet {...sheetProps}>
        <Text color="textSecondary">{description}</Text>
        <ListCard>
          {[...presetReasons, OTHER_REASON].map((reason) => (
            <ListRow key={reason} title={reason} onPress={() => reasonField.onChange(reason)} />
          ))}
        </ListCard>
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} footer={footer}>
      <ListCard>
        <ListRow
          title={reasonField.value}
          value="Change"
          valueColor="accentText"
          hasChevron={false}
          onPress={clearReason}
        />
      </ListCard>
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
