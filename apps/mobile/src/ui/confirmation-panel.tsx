import type { ReactNode } from 'react';
import { Button } from './button';
import { SheetPanel } from './sheet-panel';
import { Text } from './text';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Defaults to true. */
  isDestructive?: boolean;
}

interface ConfirmationPanelProps extends ConfirmationOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationPanel({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onAnswer,
}: ConfirmationPanelProps): ReactNode {
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        hasHaptic
        onPress={() => onAnswer(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
    </>
  );
  return (
    <SheetPanel title={title} onClose={() => onAnswer(false)} footer={buttons}>
      <Text color="textSecondary">{message}</Text>
    </SheetPanel>
  );
}
