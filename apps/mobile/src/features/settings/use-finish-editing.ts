import type { OwnCreatorProfile } from '@reach/contracts/creators';
import { useQueryClient } from '@tanstack/react-query';

import { storeOwnProfile } from '../../api/own-profile-query';
import { useStackNavigation } from '../../navigation/routes';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { showToast } from '../../ui/toast';

/** Asks before unsaved changes are lost. Returns a function that caches the saved profile and closes the screen. */
export function useFinishEditing(hasUnsavedChanges: boolean): (profile: OwnCreatorProfile, message: string) => void {
  const queryClient = useQueryClient();
  const navigation = useStackNavigation();
  const allowLeaving = useDiscardConfirmation(hasUnsavedChanges);

  return (profile, message) => {
    storeOwnProfile(queryClient, profile);
    showToast(message);
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  };
}
