import { sendSignInCodeEndpoint } from '@reach/contracts/auth';
import { SECOND_MS } from '@reach/contracts/durations';
import { useState, type ReactNode } from 'react';

import { showErrorToast } from '../../api/error-toast';
import { useApiMutation } from '../../api/hooks';
import { getServerTime, useServerTime } from '../../api/server-time';
import { formatTimer } from '../../format/durations';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';

const RESEND_DELAY_SEC = 30;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

/** Counts down from its mount, which follows the first code, and again after each new code. */
export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactNode {
  const now = useServerTime(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const elapsedSec = Math.max(0, Math.round((now.getTime() - sentAt.getTime()) / SECOND_MS));
  const mutation = useApiMutation(sendSignInCodeEndpoint, {
    onSuccess: () => {
      setSentAt(getServerTime());
      showToast('We sent you a new code');
      onSent();
    },
    onError: showErrorToast,
  });

  if (elapsedSec < RESEND_DELAY_SEC) {
    return (
      <Text color="textSecondary" align="center" isTabular style={{ paddingVertical: 11 }}>
        {`Send a new code in ${formatTimer(RESEND_DELAY_SEC - elapsedSec)}`}
      </Text>
    );
  }
  return (
    <Button
      label="Send a new code"
      variant="text"
      isCompact
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate({ body: { email } })}
    />
  );
}
