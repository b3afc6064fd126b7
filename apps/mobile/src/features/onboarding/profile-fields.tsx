import { findContactDetails, MASK_TEXT } from '@reach/contact-masking';
import {
  CATEGORY_LABELS,
  categorySchema,
  checkHandleEndpoint,
  handleSchema,
  normalizeHandle,
} from '@reach/contracts/creators';
import { MAX_BIO_LENGTH } from '@reach/contracts/limits';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { useApiQuery } from '../../api/hooks';
import { useDebouncedValue } from '../../api/use-debounced-value';
import { Badge } from '../../ui/badge';
import { ChipRow } from '../../ui/chip-row';
import { FieldError } from '../../ui/field-error';
import { FormTextField } from '../../ui/form-text-field';
import { InlineIcon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { useIsLargeText } from '../../ui/screen-size';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { HANDLE_TAKEN_MESSAGE, type ProfileValues } from './profile-form';

const CATEGORY_OPTIONS = categorySchema.options.map((value) => ({ value, label: CATEGORY_LABELS[value].singular }));

interface ProfileFieldsProps {
  form: UseFormReturn<ProfileValues>;
  /** The Creator's current handle, which is not marked as available. */
  savedHandle?: string;
}

export function ProfileFields({ form, savedHandle }: ProfileFieldsProps): ReactNode {
  return (
    <Stack gap={18}>
      <HandleField form={form} savedHandle={savedHandle} />
      <CategoryField form={form} />
      <BioField form={form} />
    </Stack>
  );
}

/** Returns undefined while `text` is not a valid handle or has not been checked. */
function useIsHandleAvailable(text: string): boolean | undefined {
  const handle = handleSchema.safeParse(text).data ?? '';
  const debouncedHandle = useDebouncedValue(handle);
  const query = useApiQuery(
    checkHandleEndpoint,
    { params: { handle } },
    { enabled: handle !== '' && handle === debouncedHandle, isPersisted: false },
  );
  return query.data?.isAvailable;
}

function HandleField({ form: { control }, savedHandle }: ProfileFieldsProps): ReactNode {
  const text = useWatch({ control, name: 'handle' });
  const isAvailable = useIsHandleAvailable(text);
  const isLargeText = useIsLargeText();
  return (
    <FormTextField
      control={control}
      name="handle"
      label="Handle"
      prefix="@"
      hint="3 to 30 letters, digits or underscores"
      error={isAvailable === false ? HANDLE_TAKEN_MESSAGE : undefined}
      trailing={
        isAvailable &&
        normalizeHandle(text) !== savedHandle && (
          <View style={{ paddingHorizontal: 8 }}>
            {isLargeText ? (
              <View accessible role="img" aria-label="Available">
                <InlineIcon icon={Check} color="success" />
              </View>
            ) : (
              <Badge label="Available" tone="success" icon={Check} />
            )}
          </View>
        )
      }
      keyboardType="ascii-capable"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}

function CategoryField({ form: { control } }: ProfileFieldsProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'category' });
  return (
    <Stack gap={8}>
      <Text aria-hidden variant="control">
        Category
      </Text>
      <ChipRow label="Category" options={CATEGORY_OPTIONS} value={field.value} onChange={field.onChange} isWrapping />
      <FieldError message={fieldState.error?.message} />
    </Stack>
  );
}

function BioField({ form: { control } }: ProfileFieldsProps): ReactNode {
  const contactDetails = findContactDetails(useWatch({ control, name: 'bio' }));
  return (
    <Stack gap={10}>
      <FormTextField
        control={control}
        name="bio"
        label="Bio (optional)"
        placeholder="What should people ask you about?"
        multiline
        characterLimit={MAX_BIO_LENGTH}
        highlightRanges={contactDetails}
      />
      {contactDetails.length > 0 && (
        <Notice
          icon={EyeOff}
          message={`To keep you safe, people will see “${MASK_TEXT}” instead of contact details.`}
        />
      )}
    </Stack>
  );
}
