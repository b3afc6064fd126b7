import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InlineIcon } from './icon';

export function VerifiedBadge({ size = 16 }: { size?: number }): ReactNode {
  return (
    <View accessible role="img" aria-label="Verified">
      <InlineIcon icon={BadgeCheck} size={size} color="accentText" />
    </View>
  );
}
