import { deleteAccountEndpoint, type Role } from '@reach/contracts/users';
import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { getErrorMessage } from '../../api/errors';
import { useApiMutation } from '../../api/hooks';
import { useCurrentUser, useSession } from '../../api/session';
import { Button } from '../../ui/button';
import { CompactHeader } from '../../ui/compact-header';
import { FormHeading } from '../../ui/form-heading';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SubmitError } from '../../ui/submit-error';
import { showToast } from '../../ui/toast';
import { useConfirmation } from '../../ui/use-confirmation';

const CONSEQUENCES: Record<Role, { icon: LucideIcon; title: string; subtitle: string }[]> = {
  seeker: [
    {
      icon: Trash,
      title: 'Your data is erased',
      subtitle: 'You lose your messages, your cards and the replies you received.',
    },
    {
      icon: Undo2,
      title: 'Open requests are refunded',
      subtitle: "A call that starts in under 24 hours isn't cancelled, and you still pay for it.",
    },
    { icon: FileText, title: 'Payment records are kept', subtitle: 'They contain none of your messages.' },
  ],
  creator: [
    {
      icon: Trash,
      title: 'Your data is erased',
      subtitle: "You lose your profile and video replies. Your handle can't be used again.",
    },
    { icon: Undo2, title: 'Open requests and unwatched replies are refunded', subtitle: 'You lose those fees.' },
    {
      icon: Wallet,
      title: 'Other earnings are still paid',
      subtitle: "We keep your bank details until you've received what you're owed.",
    },
    {
      icon: FileText,
      title: 'Download your invoices first',
      subtitle: "They're in Earnings. You won't be able to open them afterwards.",
    },
  ],
};

export function DeleteAccountScreen(): ReactNode {
  const { role } = useCurrentUser();
  const { signOut } = useSession();
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const mutation = useApiMutation(deleteAccountEndpoint, {
    onSuccess: async () => {
      await signOut();
      showToast('Your account has been deleted');
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: "This can't be undone.",
      confirmLabel: 'Delete forever',
    });
    if (isConfirmed) mutation.mutate({});
  }

  return (
    <Screen
      header={<CompactHeader />}
      footer={
        <>
          <SubmitError message={mutation.error ? getErrorMessage(mutation.error) : undefined} />
          <Button
            label="Delete my account"
            variant="danger"
            isDisabled={isOffline}
            isLoading={mutation.isPending}
            onPress={() => void confirmDeletion()}
          />
        </>
      }
    >
      <FormHeading title="Delete account">{"This is permanent. Here's what happens."}</FormHeading>
      <ListCard>
        {CONSEQUENCES[role].map((consequence) => (
          <ListRow key={consequence.title} {...consequence} iconTone="neutral" />
        ))}
      </ListCard>
    </Screen>
  );
}
