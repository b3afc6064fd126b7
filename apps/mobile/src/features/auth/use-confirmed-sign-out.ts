import { useSession } from '../../api/session';
import { useConfirmation } from '../../ui/use-confirmation';

/** Returns a function that asks for confirmation, with `message` as the consequence, and then signs out. */
export function useConfirmedSignOut(): (message: string) => Promise<void> {
  const { signOut } = useSession();
  const requestConfirmation = useConfirmation();
  return async (message) => {
    if (await requestConfirmation({ title: 'Sign out?', message, confirmLabel: 'Sign out' })) await signOut();
  };
}
