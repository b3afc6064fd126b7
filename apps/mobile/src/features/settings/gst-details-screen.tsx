import { updateCreatorProfileEndpoint, type OwnCreatorProfile } from '@reach/contracts/creators';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';

import { setFormErrors } from '../../api/form-errors';
import { useApiClient } from '../../api/hooks';
import { CompactHeader } from '../../ui/compact-header';
import { InfoLine } from '../../ui/info-line';
import { Screen } from '../../ui/screen';
import { GstFields } from '../onboarding/gst-fields';
import { useGstForm } from '../onboarding/gst-form';
import { OwnProfileLoader } from './own-profile-loader';
import { SubmitFooter } from './submit-footer';
import { useFinishEditing } from './use-finish-editing';

const HEADER = <CompactHeader title="GST details" />;

export function GstDetailsScreen(): ReactNode {
  return <OwnProfileLoader header={HEADER}>{(profile) => <GstDetailsForm profile={profile} />}</OwnProfileLoader>;
}

function GstDetailsForm({ profile }: { profile: OwnCreatorProfile }): ReactNode {
  const apiClient = useApiClient();
  const form = useGstForm(profile);
  const finishEditing = useFinishEditing(form.formState.isDirty);

  const saveDetails = form.handleSubmit(async (body) => {
    try {
      finishEditing(await apiClient.callEndpoint(updateCreatorProfileEndpoint, { body }), 'GST details saved');
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  return (
    <Screen header={HEADER} footer={<SubmitFooter label="Save" formState={form.formState} onSubmit={saveDetails} />}>
      <GstFields form={form} />
      <InfoLine icon={ReceiptText}>
        A change applies to new requests. The requests and invoices you already have stay as they are.
      </InfoLine>
    </Screen>
  );
}
