import { signInCodeSchema } from '@reach/contracts/auth';
import { useState } from 'react';

import { getErrorMessage, hasErrorCode } from '../../api/errors';
import { playHaptic } from '../../ui/haptics';

interface CodeMutation {
  error: Error | null;
  isPending: boolean;
  mutate: (code: string, options: { onError: () => void }) => void;
  reset: () => void;
}

interface CodeEntry {
  inputProps: {
    value: string;
    onChangeText: (code: string) => void;
    onComplete: (code: string) => void;
    error?: string;
  };
  buttonProps: { isDisabled: boolean; isLoading: boolean; onPress: () => void };
  /** An error that the same code can recover from, such as a lost connection. */
  submitError?: string;
  clearCode: () => void;
}

/** Holds an emailed code and submits it with `mutation`. A refused code cannot be submitted again. */
export function useCodeEntry(mutation: CodeMutation): CodeEntry {
  const [code, setCode] = useState('');
  const errorMessage = mutation.error ? getErrorMessage(mutation.error) : undefined;
  const isRefused = hasErrorCode(mutation.error, 'invalid_code', 'rate_limited');

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    if (mutation.error) mutation.reset();
  }

  function submitCode(completeCode: string): void {
    if (!mutation.isPending) mutation.mutate(completeCode, { onError: () => playHaptic('error') });
  }

  return {
    inputProps: {
      value: code,
      onChangeText: changeCode,
      onComplete: submitCode,
      error: isRefused ? errorMessage : undefined,
    },
    buttonProps: {
      isDisabled: isRefused || !signInCodeSchema.safeParse(code).success,
      isLoading: mutation.isPending,
      onPress: () => submitCode(code),
    },
    submitError: isRefused ? undefined : errorMessage,
    clearCode: () => changeCode(''),
  };
}
