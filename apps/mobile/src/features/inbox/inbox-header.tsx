import type { PropsWithChildren, ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';
import { ProgressBar } from '../../ui/progress-bar';
import { useIsLargeText } from '../../ui/screen-size';
import { Text } from '../../ui/text';
import { useInboxCapacity } from './use-inbox-capacity';

export function InboxHeader({ children }: PropsWithChildren): ReactNode {
  const capacity = useInboxCapacity();
  const isLargeText = useIsLargeText();
  return (
    <LargeHeader
      title="Inbox"
      trailing={
        capacity && (
          <Text variant="caption" color="textSecondary" align="right">
            <Text variant="captionStrong" color={capacity.isFull ? 'warning' : 'text'}>
              {capacity.dmCount}
            </Text>{' '}
            of {capacity.dmLimit} {isLargeText ? 'DMs' : 'active DMs'}
          </Text>
        )
      }
    >
      <ProgressBar
        label="Active DMs"
        progress={capacity ? capacity.dmCount / capacity.dmLimit : 0}
        color={capacity?.isFull ? 'warning' : 'accent'}
      />
      {children}
    </LargeHeader>
  );
}
