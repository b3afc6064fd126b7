import type { ComponentProps, ReactNode } from 'react';

import { CompactHeader } from '../../../ui/compact-header';
import { Screen } from '../../../ui/screen';

export const RECORDER_TITLE = 'Record reply';

/** The frame of the steps that show neither the camera nor the recording. */
export function RecorderFrame(
  props: Pick<ComponentProps<typeof Screen>, 'footer' | 'isFooterAlwaysPinned' | 'children'>,
): ReactNode {
  return <Screen {...props} isDataAgeHidden header={<CompactHeader title={RECORDER_TITLE} leading="close" />} />;
}
