import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirmation } from '../../ui/use-confirmation';

export const DISCARD_RECORDING_CONFIRMATION = {
  title: 'Discard this recording?',
  message: "It hasn't been sent. The DM stays in your inbox until it expires.",
  confirmLabel: 'Discard recording',
};

/** Asks before Close, Android's back button or the iOS swipe leaves the screen while `hasRecording` is true. */
export function useRecordingGuard(hasRecording: boolean, onDiscard?: () => void): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasRecording, async ({ data }) => {
    if (!(await requestConfirmation(DISCARD_RECORDING_CONFIRMATION))) return;
    navigation.dispatch(data.action);
    onDiscard?.();
  });
}
