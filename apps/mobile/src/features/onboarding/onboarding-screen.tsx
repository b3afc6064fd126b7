import { getOwnCreatorProfileEndpoint } from '@reach/contracts/creators';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import type { ApiClient } from '../../api/api-client';
import { hasErrorCode } from '../../api/errors';
import { useSession } from '../../api/session';
import { CompactHeader } from '../../ui/compact-header';
import { QueryFallback } from '../../ui/query-fallback';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { RADII } from '../../ui/tokens';
import { FormSteps } from './form-steps';
import { deleteOnboardingDraft, readOnboardingDraft, type OnboardingDraft } from './onboarding-draft';
import { PhotoStep } from './photo-step';

/** Returns null when the profile already exists, so that only the photo remains. */
async function loadUnfinishedDraft(apiClient: ApiClient): Promise<OnboardingDraft | null> {
  try {
    await apiClient.callEndpoint(getOwnCreatorProfileEndpoint, {});
    return null;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return readOnboardingDraft();
    throw error;
  }
}

export function OnboardingScreen(): ReactNode {
  const { apiClient, updateSession } = useSession();
  const [isProfileCreated, setIsProfileCreated] = useState(false);
  const draftQuery = useQuery({
    queryKey: ['onboarding-draft'],
    queryFn: () => loadUnfinishedDraft(apiClient),
    staleTime: Infinity,
    gcTime: 0,
  });

  async function finishOnboarding(): Promise<void> {
    await deleteOnboardingDraft();
    await updateSession({ hasCreatorProfile: true });
  }

  if (isProfileCreated || draftQuery.data === null) return <PhotoStep onFinish={() => void finishOnboarding()} />;
  if (draftQuery.data) return <FormSteps draft={draftQuery.data} onProfileCreated={() => setIsProfileCreated(true)} />;
  return (
    <Screen header={<CompactHeader leading="none" />}>
      <QueryFallback query={draftQuery} skeleton={<FormSkeleton />} />
    </Screen>
  );
}

function FormSkeleton(): ReactNode {
  return (
    <>
      <Skeleton width="70%" height={36} />
      <Skeleton width="90%" height={18} />
      <Skeleton height={54} radius={RADII.field} />
      <Skeleton height={96} radius={RADII.field} />
      <Skeleton height={128} radius={RADII.field} />
    </>
  );
}
