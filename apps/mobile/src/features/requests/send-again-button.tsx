import type { PaidRequest } from '@reach/contracts/requests';
import type { ReactNode } from 'react';

import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';

/** Starts a new request of the same type to the same Creator. */
export function SendAgainButton({ request }: { request: PaidRequest }): ReactNode {
  const navigation = useStackNavigation();
  const { handle } = request.creator;
  if (request.type === 'call') {
    return (
      <Button label="Book again" variant="secondary" onPress={() => navigation.navigate('BookCall', { handle })} />
    );
  }
  if (request.reply) {
    return (
      <Button
        label="Send another DM"
        variant="secondary"
        onPress={() => navigation.navigate('ComposeDm', { handle })}
      />
    );
  }
  const initialBody = request.body ?? undefined;
  return (
    <Button
      label="Send again"
      variant="secondary"
      onPress={() => navigation.navigate('ComposeDm', { handle, initialBody })}
    />
  );
}
