import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useIsOffline } from '../../api/connection';
import { Button } from '../../ui/button';
import { createFormResolver } from '../../ui/form-resolver';
import { FormTextField } from '../../ui/form-text-field';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import type { TextFieldProps } from '../../ui/text-field';
import { useUpdateProfileMutation } from './use-update-profile';

interface NumberSettingRowProps extends Pick<TextFieldProps, 'label' | 'prefix' | 'hint'> {
  field: 'dmFee' | 'callFee' | 'dmActiveLimit';
  rowTitle: string;
  rowValue: string;
  sheetTitle: string;
  initialText: string;
  /** Converts the typed text to the value of `field`. */
  textSchema: z.ZodType<number, string>;
}

/** A row that opens a sheet to edit one number of the Creator's profile. */
export function NumberSettingRow({
  field,
  rowTitle,
  rowValue,
  sheetTitle,
  initialText,
  textSchema,
  ...fieldProps
}: NumberSettingRowProps): ReactNode {
  const isOffline = useIsOffline();
  const mutation = useUpdateProfileMutation();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ resolver: createFormResolver(z.object({ value: textSchema })) });

  function openSheet(): void {
    form.reset({ value: initialText });
    setIsOpen(true);
  }

  function closeSheet(): void {
    setIsOpen(false);
  }

  const saveValue = form.handleSubmit(({ value }) => mutation.mutate({ [field]: value }, { onSuccess: closeSheet }));

  return (
    <>
      <ListRow title={rowTitle} value={rowValue} aria-label={`${sheetTitle}, ${rowValue}`} onPress={openSheet} />
      <Sheet
        isOpen={isOpen}
        title={sheetTitle}
        onClose={closeSheet}
        footer={
          <Button label="Save" isDisabled={isOffline} isLoading={mutation.isPending} onPress={() => void saveValue()} />
        }
      >
        <FormTextField
          {...fieldProps}
          control={form.control}
          name="value"
          inputMode="numeric"
          autoFocus
          selectTextOnFocus
          enterKeyHint="done"
          onSubmitEditing={isOffline ? undefined : () => void saveValue()}
        />
      </Sheet>
    </>
  );
}
