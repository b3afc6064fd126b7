import type { LucideIcon } from 'lucide-react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { PropsWithChildren, ReactNode } from 'react';
import { CaptionIcon } from './icon';
import { Row } from './row';
import { Text } from './text';
import type { ColorName } from './tokens';

/** One sentence about money or privacy, after an icon. */
export function InfoLine({
  icon = ShieldCheck,
  iconColor = 'success',
  children,
}: PropsWithChildren<{ icon?: LucideIcon; iconColor?: ColorName }>): ReactNode {
  return (
    <Row gap={10} align="flex-start">
      <CaptionIcon icon={icon} color={iconColor} />
      <Text variant="caption" color="textSecondary">
        {children}
      </Text>
    </Row>
  );
}
