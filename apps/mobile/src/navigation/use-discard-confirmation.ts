import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirmation } from '../ui/use-confirmation';

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: "What you've changed hasn't been saved.",
  confirmLabel: 'Discard',
};

/** Asks before Back or a swipe closes the screen. Returns a function to call after a save, to skip the question. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await requestConfirmation(DISCARD_CONFIRMATION)))
      navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);
}
