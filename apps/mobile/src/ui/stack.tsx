import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

export interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Stack({ gap = 0, align, justify, flex, style, ...viewProps }: StackProps): ReactNode {
  return (
    <View
      style={[{ rowGap: gap, columnGap: gap, alignItems: align, justifyContent: justify, flex }, style]}
      {...viewProps}
    />
  );
}
