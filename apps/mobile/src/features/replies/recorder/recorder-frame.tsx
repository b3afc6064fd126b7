import type { PropsWithChildren, ReactNode } from 'react';

import { CompactHeader } from '../../../ui/compact-header';
import { Screen } from '../../../ui/screen';

export const RECORDER_TITLE = 'Record reply';

/** The frame of the steps that show neither the camera nor the recording. */
export function RecorderFrame({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
  return (
    <Screen isDataAgeHidden header={<CompactHeader title={RECORDER_TITLE} leading="close" />} footer={footer}>
      {children}
    </Screen>
  );
}
