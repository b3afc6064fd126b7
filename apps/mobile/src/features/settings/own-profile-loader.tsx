import type { OwnCreatorProfile } from '@reach/contracts/creators';
import type { ReactNode } from 'react';

import { useOwnProfileQuery } from '../../api/own-profile-query';
import { QueryFallback } from '../../ui/query-fallback';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';

interface OwnProfileLoaderProps {
  header: ReactNode;
  children: (profile: OwnCreatorProfile) => ReactNode;
}

/** Renders `children` once the Creator's own profile is loaded, and a fallback screen until then. */
export function OwnProfileLoader({ header, children }: OwnProfileLoaderProps): ReactNode {
  const query = useOwnProfileQuery();
  if (query.data) return children(query.data);
  return (
    <Screen header={header}>
      <QueryFallback query={query} skeleton={<SettingsFormSkeleton />} />
    </Screen>
  );
}

function SettingsFormSkeleton(): ReactNode {
  return (
    <>
      <Skeleton width="35%" />
      <Skeleton height={54} />
      <Skeleton width="25%" />
      <Skeleton height={54} />
    </>
  );
}
