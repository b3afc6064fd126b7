import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** The parent of controls with the `tab` role. VoiceOver identifies a tab only by its parent's `tabbar` trait. */
export function TabList(viewProps: ViewProps): ReactNode {
  return <View accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'} collapsable={false} {...viewProps} />;
}
