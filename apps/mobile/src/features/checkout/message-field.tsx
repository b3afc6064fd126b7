import { findContactDetails, MASK_TEXT, type ContactDetail } from '@reach/contact-masking';
import { MAX_MESSAGE_LENGTH } from '@reach/contracts/limits';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useDeferredValue, useMemo, type ReactNode } from 'react';

import { Notice } from '../../ui/notice';
import { TextField, type TextFieldProps } from '../../ui/text-field';
import type { Checkout } from './use-checkout';

const CATEGORY_DESCRIPTIONS: Record<ContactDetail['category'], string> = {
  phone: 'this phone number',
  email: 'this email address',
  address: 'this address',
};

interface MessageFieldProps extends Pick<TextFieldProps, 'label' | 'placeholder' | 'minLineCount' | 'error'> {
  checkout: Checkout;
  recipientName: string;
}

function describeContactDetails([firstDetail, ...otherDetails]: ContactDetail[]): string | undefined {
  if (!firstDetail) return undefined;
  return otherDetails.length > 0 ? 'the highlighted contact details' : CATEGORY_DESCRIPTIONS[firstDetail.category];
}

/** The draft's text, with a highlight on each contact detail that the server will mask. */
export function MessageField({ checkout, recipientName, ...fieldProps }: MessageFieldProps): ReactNode {
  const { body } = checkout.draft;
  const deferredBody = useDeferredValue(body);
  const contactDetails = useMemo(() => findContactDetails(deferredBody), [deferredBody]);
  const description = describeContactDetails(contactDetails);
  return (
    <>
      <TextField
        {...fieldProps}
        value={body}
        onChangeText={(text) => checkout.editDraft({ body: text })}
        readOnly={checkout.isPaying}
        isLabelHidden
        multiline
        characterLimit={MAX_MESSAGE_LENGTH}
        highlightRanges={contactDetails}
      />
      {description !== undefined && (
        <Notice
          icon={EyeOff}
          message={`To keep you both safe, ${recipientName} will see “${MASK_TEXT}” instead of ${description}.`}
        />
      )}
    </>
  );
}
