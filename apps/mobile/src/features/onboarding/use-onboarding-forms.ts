import { checkHandleEndpoint, createCreatorProfileEndpoint } from '@reach/contracts/creators';
import type { PayoutDetails } from '@reach/contracts/seller-details';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { hasErrorCode } from '../../api/errors';
import { setFormErrors } from '../../api/form-errors';
import { useApiClient } from '../../api/hooks';
import { storeOwnProfile } from '../../api/own-profile-query';
import { getDeviceTimeZone } from '../../format/time-zones';
import { gstFormSchema, useGstForm } from './gst-form';
import { saveOnboardingDraft, type OnboardingDraft, type StepName } from './onboarding-draft';
import { usePayoutForm } from './payout-form';
import { HANDLE_TAKEN_MESSAGE, useProfileForm } from './profile-form';

interface OnboardingForms {
  stepName: StepName;
  setStepName: (stepName: StepName) => void;
  profileForm: ReturnType<typeof useProfileForm>;
  gstForm: ReturnType<typeof useGstForm>;
  payoutForm: ReturnType<typeof usePayoutForm>;
  /** Validates the current step and advances. The last step creates the profile. */
  submitStep: () => Promise<void>;
}

export function useOnboardingForms(draft: OnboardingDraft, onProfileCreated: () => void): OnboardingForms {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const [stepName, setStepName] = useState(draft.stepName);
  const profileForm = useProfileForm(draft.profile);
  const gstForm = useGstForm(draft.gst);
  const payoutForm = usePayoutForm();
  const profile = useWatch({ control: profileForm.control });
  const gst = useWatch({ control: gstForm.control });

  useEffect(() => void saveOnboardingDraft({ stepName, profile, gst }), [stepName, profile, gst]);

  function showHandleTaken(): void {
    profileForm.setError('handle', { message: HANDLE_TAKEN_MESSAGE }, { shouldFocus: true });
    setStepName('profile');
  }

  async function submitProfile({ handle }: { handle: string }): Promise<void> {
    // A failed check does not block the step, because creating the profile checks the handle again.
    const result = await apiClient.callEndpoint(checkHandleEndpoint, { params: { handle } }).catch(() => null);
    if (result?.isAvailable === false) showHandleTaken();
    else setStepName('gst');
  }

  async function createProfile({ payout }: { payout: PayoutDetails }): Promise<void> {
    const timeZone = getDeviceTimeZone();
    const body = { ...profileForm.getValues(), ...gstFormSchema.parse(gstForm.getValues()), payout, timeZone };
    try {
      storeOwnProfile(queryClient, await apiClient.callEndpoint(createCreatorProfileEndpoint, { body }));
      onProfileCreated();
    } catch (error) {
      // `conflict` means that the profile exists, because the response to an earlier attempt was lost.
      if (hasErrorCode(error, 'conflict')) onProfileCreated();
      else if (hasErrorCode(error, 'handle_taken')) showHandleTaken();
      else setFormErrors(payoutForm, error);
    }
  }

  const submitHandlers = {
    profile: profileForm.handleSubmit(submitProfile),
    gst: gstForm.handleSubmit(() => setStepName('payout')),
    payout: payoutForm.handleSubmit(createProfile),
  };
  return { stepName, setStepName, profileForm, gstForm, payoutForm, submitStep: submitHandlers[stepName] };
}
