import type { OwnCreatorProfile } from '@reach/contracts/creators';
import { abnSchema, formatAbn, sellerLegalNameSchema } from '@reach/contracts/seller-details';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createFormResolver } from '../../ui/form-resolver';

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
export type GstForm = UseFormReturn<z.input<typeof gstFormSchema>, unknown, z.output<typeof gstFormSchema>>;

export function useGstForm({ gstRegistered = false, gstNumber, sellerLegalName }: Partial<GstDetails>): GstForm {
  return useForm({
    resolver: createFormResolver(gstFormSchema),
    defaultValues: { gstRegistered, gstNumber: formatAbn(gstNumber ?? ''), sellerLegalName: sellerLegalName ?? '' },
  });
}
