import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FormTextField } from '../../ui/form-text-field';
import { InfoLine } from '../../ui/info-line';
import { OptionCard } from '../../ui/option-card';
import { Stack } from '../../ui/stack';
import type { GstForm } from './gst-form';

export function GstFields({ form }: { form: GstForm }): ReactNode {
  const { field } = useController({ control: form.control, name: 'gstRegistered' });
  return (
    <Stack gap={18}>
      <Stack role="radiogroup" aria-label="GST registration" gap={10}>
        <OptionCard
          title="Not registered"
          subtitle="Invoices say “No GST charged”"
          isSelected={!field.value}
          onPress={() => field.onChange(false)}
        />
        <OptionCard
          title="Registered for GST"
          subtitle="Your fees include 10% GST"
          isSelected={field.value}
          onPress={() => field.onChange(true)}
        />
      </Stack>
      {field.value && (
        <>
          <FormTextField
            control={form.control}
            name="gstNumber"
            label="ABN"
            placeholder="11 digits"
            inputMode="numeric"
            autoComplete="off"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('sellerLegalName')}
          />
          <FormTextField
            control={form.control}
            name="sellerLegalName"
            label="Legal or business name"
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <InfoLine>Your ABN and legal name appear only on your tax invoices. Seekers never see them.</InfoLine>
        </>
      )}
    </Stack>
  );
}
