import type { RequestType } from '@reach/contracts/requests';
import { useEffect, useState, type ReactNode } from 'react';

import { hasErrorCode } from '../../api/errors';
import { useCurrentUser } from '../../api/session';
import { ListCardSkeleton } from '../../ui/list-card-skeleton';
import { QueryFallback } from '../../ui/query-fallback';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { Stack } from '../../ui/stack';
import { TextCardSkeleton } from '../../ui/text-card-skeleton';
import { RADII } from '../../ui/tokens';
import { CreatorNotFound } from '../discovery/creator-not-found';
import { useCreatorProfileQuery } from '../discovery/creator-queries';
import { getDraftStorageKey, loadDraft } from './checkout-draft';
import { createDraftStore, type DraftStore } from './draft-store';
import type { CheckoutInput } from './use-checkout';

interface DraftOptions {
  type: RequestType;
  handle: string;
  /** Used only when the stored draft has no text. */
  initialBody?: string;
  /** Replaces the stored draft's slot. */
  callStart?: string;
}

interface CheckoutLoaderProps extends DraftOptions {
  header: ReactNode;
  children: (input: CheckoutInput) => ReactNode;
}

function useDraftStore({ type, handle, initialBody = '', callStart }: DraftOptions): DraftStore | undefined {
  const storageKey = getDraftStorageKey(useCurrentUser().id, type, handle);
  const [draftStore, setDraftStore] = useState<DraftStore>();

  useEffect(() => {
    void loadDraft(storageKey).then((draft) => {
      const initialDraft = { ...draft, body: draft.body || initialBody, callStart: callStart ?? draft.callStart };
      setDraftStore(createDraftStore(storageKey, initialDraft));
    });
  }, [storageKey, initialBody, callStart]);

  return draftStore;
}

/** Renders `children` once the Creator's profile and the stored draft are loaded, and a fallback screen until then. */
export function CheckoutLoader({ header, children, ...draftOptions }: CheckoutLoaderProps): ReactNode {
  const query = useCreatorProfileQuery(draftOptions.handle);
  const draftStore = useDraftStore(draftOptions);
  const isNotFound = hasErrorCode(query.error, 'not_found');

  if (query.data && draftStore && !isNotFound) return children({ creator: query.data, draftStore });
  return (
    <Screen header={header}>
      {isNotFound && <CreatorNotFound />}
      {!isNotFound && !query.data && <QueryFallback query={query} skeleton={<CheckoutSkeleton />} />}
    </Screen>
  );
}

function CheckoutSkeleton(): ReactNode {
  return (
    <>
      <Row gap={12}>
        <Skeleton width={44} height={44} radius={RADII.full} />
        <Stack flex={1} gap={8}>
          <Skeleton width="40%" />
          <Skeleton width="60%" />
        </Stack>
      </Row>
      <TextCardSkeleton minHeight={194} />
      <ListCardSkeleton rowCount={0} plainRowCount={2} />
    </>
  );
}
