import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { FormHeading } from '../../ui/form-heading';
import { Screen } from '../../ui/screen';
import { SubmitError } from '../../ui/submit-error';
import { useAndroidBack } from '../../ui/use-android-back';
import { useAnnouncement } from '../../ui/use-announcement';
import { useConfirmedSignOut } from '../auth/use-confirmed-sign-out';
import { GstFields } from './gst-fields';
import type { OnboardingDraft, StepName } from './onboarding-draft';
import { OnboardingHeader } from './onboarding-header';
import { PayoutFields } from './payout-fields';
import { ProfileFields } from './profile-fields';
import { useOnboardingForms } from './use-onboarding-forms';

interface Step {
  stepNumber: number;
  title: string;
  description: string;
  previousStepName?: StepName;
}

const STEPS: Record<StepName, Step> = {
  profile: {
    stepNumber: 1,
    title: 'Set up your profile',
    description: 'You can change all of this later.',
  },
  gst: {
    stepNumber: 2,
    title: 'Do you charge GST?',
    description: 'We write an invoice for every reply and call.',
    previousStepName: 'profile',
  },
  payout: {
    stepNumber: 3,
    title: 'Get paid',
    description: 'Add an Australian bank account.',
    previousStepName: 'gst',
  },
};

interface FormStepsProps {
  draft: OnboardingDraft;
  onProfileCreated: () => void;
}

export function FormSteps({ draft, onProfileCreated }: FormStepsProps): ReactNode {
  const { stepName, setStepName, profileForm, gstForm, payoutForm, submitStep } = useOnboardingForms(
    draft,
    onProfileCreated,
  );
  const confirmSignOut = useConfirmedSignOut();
  const { stepNumber, title, description, previousStepName } = STEPS[stepName];

  function leaveStep(): void {
    if (previousStepName) setStepName(previousStepName);
    else void confirmSignOut("Your profile isn't finished, and what you've entered won't be kept.");
  }

  useAnnouncement(title);
  useAndroidBack(previousStepName !== undefined, leaveStep);

  return (
    <Screen
      key={stepName}
      header={
        <OnboardingHeader
          stepNumber={stepNumber}
          leading={previousStepName ? 'back' : 'close'}
          onLeadingPress={leaveStep}
        />
      }
      footer={
        <>
          {stepName === 'payout' && <SubmitError message={payoutForm.formState.errors.root?.message} />}
          <Button
            label={stepName === 'payout' ? 'Create profile' : 'Continue'}
            isLoading={profileForm.formState.isSubmitting || payoutForm.formState.isSubmitting}
            onPress={() => void submitStep()}
          />
        </>
      }
    >
      <FormHeading title={title}>{description}</FormHeading>
      {stepName === 'profile' && <ProfileFields form={profileForm} />}
      {stepName === 'gst' && <GstFields form={gstForm} />}
      {stepName === 'payout' && <PayoutFields form={payoutForm} />}
    </Screen>
  );
}
