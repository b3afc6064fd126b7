import { bioSchema, categorySchema, handleSchema } from '@reach/contracts/creators';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createFormResolver } from '../../ui/form-resolver';

export const HANDLE_TAKEN_MESSAGE = 'That handle is taken';

const profileFormSchema = z.object({ handle: handleSchema, category: categorySchema, bio: bioSchema });

export type ProfileValues = z.output<typeof profileFormSchema>;

export function useProfileForm({
  handle = '',
  category,
  bio = '',
}: Partial<ProfileValues>): UseFormReturn<ProfileValues> {
  return useForm<ProfileValues>({
    resolver: createFormResolver(profileFormSchema),
    defaultValues: { handle, category, bio },
  });
}
