import type { PaidRequest } from '@reach/contracts/requests';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../api/session';
import { useStackNavigation } from '../../navigation/routes';
import { PersonRow } from '../../ui/person-row';
import { getOtherParty } from '../requests/request-party';
import { JoinButton } from './join-button';

interface CallSummaryProps {
  request: PaidRequest;
  titlePrefix?: string;
  subtitle: string;
}

/** The other party, which opens Request Detail, beside Join. */
export function CallSummary({ request, titlePrefix, subtitle }: CallSummaryProps): ReactNode {
  const navigation = useStackNavigation();
  const person = getOtherParty(request, useCurrentUser().role);
  return (
    <PersonRow
      person={person}
      title={titlePrefix && titlePrefix + person.displayName}
      subtitle={subtitle}
      trailing={<JoinButton request={request} isCompact />}
      onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
    />
  );
}
