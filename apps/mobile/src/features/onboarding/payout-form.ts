import { payoutDetailsSchema } from '@reach/contracts/seller-details';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createFormResolver } from '../../ui/form-resolver';

/** The field paths equal those in the server's errors, such as `payout.bsb`. */
const payoutFormSchema = z.object({ payout: payoutDetailsSchema });
export type PayoutForm = UseFormReturn<z.output<typeof payoutFormSchema>>;

export function usePayoutForm(): PayoutForm {
  return useForm({
    resolver: createFormResolver(payoutFormSchema),
    defaultValues: { payout: { accountName: '', bsb: '', accountNumber: '' } },
  });
}
