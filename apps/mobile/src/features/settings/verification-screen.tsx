import { requestVerificationEndpoint, type OwnCreatorProfile } from '@reach/contracts/creators';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { setFormErrors } from '../../api/form-errors';
import { useApiClient } from '../../api/hooks';
import { formatWrappingUrl } from '../../format/wrapping';
import { Button } from '../../ui/button';
import { CompactHeader } from '../../ui/compact-header';
import { EmptyState } from '../../ui/empty-state';
import { FormHeading } from '../../ui/form-heading';
import { createFormResolver } from '../../ui/form-resolver';
import { FormTextField } from '../../ui/form-text-field';
import { Screen } from '../../ui/screen';
import { useIsLargeText } from '../../ui/screen-size';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { ProfileLinkRow } from '../promotion/profile-link-row';
import { OwnProfileLoader } from './own-profile-loader';
import { SubmitFooter } from './submit-footer';
import { useFinishEditing } from './use-finish-editing';

const HEADER = <CompactHeader title="Verification" />;

export function VerificationScreen(): ReactNode {
  const [isReplacingLink, setIsReplacingLink] = useState(false);

  function renderState(profile: OwnCreatorProfile): ReactNode {
    if (profile.isVerified) return <VerifiedState />;
    if (profile.isVerificationPending && !isReplacingLink) {
      return <PendingState profile={profile} onReplaceLink={() => setIsReplacingLink(true)} />;
    }
    return <VerificationForm profile={profile} />;
  }

  return <OwnProfileLoader header={HEADER}>{renderState}</OwnProfileLoader>;
}

function PendingState({
  profile,
  onReplaceLink,
}: {
  profile: OwnCreatorProfile;
  onReplaceLink: () => void;
}): ReactNode {
  return (
    <Screen
      header={HEADER}
      footer={<Button label="Use a different page" variant="secondary" onPress={onReplaceLink} />}
    >
      <EmptyState
        icon={Clock}
        title="Your request is in review"
        message={`We'll show the result here. Until then, keep your profile link on ${formatWrappingUrl(profile.verificationUrl ?? '')}`}
      />
    </Screen>
  );
}

function VerifiedState(): ReactNode {
  return (
    <Screen header={HEADER}>
      <EmptyState
        icon={BadgeCheck}
        title="You're verified"
        message="Your badge shows in Discover and on your profile. Changing your name or handle removes it."
      />
    </Screen>
  );
}

function VerificationForm({ profile }: { profile: OwnCreatorProfile }): ReactNode {
  const apiClient = useApiClient();
  const isLargeText = useIsLargeText();
  const form = useForm({ resolver: createFormResolver(requestVerificationEndpoint.body), defaultValues: { url: '' } });
  const finishEditing = useFinishEditing(form.formState.isDirty);

  const requestVerification = form.handleSubmit(async (body) => {
    try {
      finishEditing(await apiClient.callEndpoint(requestVerificationEndpoint, { body }), 'Sent for review');
    } catch (error) {
      setFormErrors(form, error);
    }
  });

  return (
    <Screen
      header={HEADER}
      footer={<SubmitFooter label="Ask for verification" formState={form.formState} onSubmit={requestVerification} />}
    >
      <FormHeading title="Show it's really you">
        The verified badge appears beside your name in Discover and on your profile.
      </FormHeading>
      <Stack gap={8}>
        <Text variant="control">1. Add this link to your social media bio or website</Text>
        <ProfileLinkRow profileUrl={profile.profileUrl} />
      </Stack>
      <FormTextField
        control={form.control}
        name="url"
        label="2. Enter the address of that page"
        icon={Link}
        placeholder={isLargeText ? 'Web address' : 'instagram.com/yourname'}
        hint="Use an account or website that people already know is yours."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void requestVerification()}
      />
    </Screen>
  );
}
