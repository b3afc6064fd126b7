import type { LucideIcon } from 'lucide-react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { PropsWithChildren, ReactNode } from 'react';
import { CaptionIcon } from './icon';
import { Row } from './row';
import { Text } from './text';

/** One sentence about money or privacy, after a green icon. */
export function InfoLine({ icon = ShieldCheck, children }: PropsWithChildren<{ icon?: LucideIcon }>): ReactNode {
  return (
    <Row gap={10} align="flex-start">
      <CaptionIcon icon={icon} color="success" />
      <Text variant="caption" color="textSecondary">
        {children}
      </Text>
    </Row>
  );
}
