import type { OwnCreatorProfile } from '@reach/contracts/creators';
import { abnSchema, formatAbn, sellerLegalNameSchema } from '@reach/contracts/seller-details';
import type { ReactNode } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createFormResolver } from '../../ui/form-resolver';
import { FormTextField } from '../../ui/form-text-field';
import { InfoLine } from '../../ui/info-line';
import { OptionCard } from '../../ui/option-card';
import { Stack } from '../../ui/stack';

export const gstFormSchema = z
  .object({ gstRegistered: z.boolean(), gstNumber: z.string(), sellerLegalName: z.string() })
  .pipe(
    z.discriminatedUnion('gstRegistered', [
      z.object({
        gstRegistered: z.literal(true),
        gstNumber: abnSchema,
        sellerLegalName: sellerLegalNameSchema.min(1, 'Enter the name that your ABN is registered to'),
      }),
      z.object({
        gstRegistered: z.literal(false),
        gstNumber: z.string().transform(() => null),
        sellerLegalName: z.string().transform(() => null),
      }),
    ]),
  );

type GstDetails = Pick<OwnCreatorProfile, 'gstRegistered' | 'gstNumber' | 'sellerLegalName'>;
type GstForm = UseFormReturn<z.input<typeof gstFormSchema>, unknown, z.output<typeof gstFormSchema>>;

export function useGstForm({ gstRegistered = false, gstNumber, sellerLegalName }: Partial<GstDetails>): GstForm {
  return useForm({
    resolver: createFormResolver(gstFormSchema),
    defaultValues: { gstRegistered, gstNumber: formatAbn(gstNumber ?? ''), sellerLegalName: sellerLegalName ?? '' },
  });
}

export function GstFields({ form }: { form: GstForm }): ReactNode {
  const { field } = useController({ control: form.control, name: 'gstRegistered' });
  return (
    <Stack gap={18}>
      <Stack role="radiogroup" aria-label="GST registration" gap={10}>
        <OptionCard
          title="Not registered"
          subtitle='Invoices say "No GST charged"'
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
