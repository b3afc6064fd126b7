import { TabBarLayoutCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { TabBarItem } from './tab-bar-item';
import { TabList } from './tab-list';
import { createThemedStyles } from './theme';

/** Reads each route's `title`, `tabBarIcon` and `tabBarBadge` options. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const reportLayout = useContext(TabBarLayoutCallbackContext);

  function selectRoute(route: (typeof state.routes)[number], isSelected: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <TabList
      onLayout={(event) => reportLayout?.(event.nativeEvent.layout)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}
    >
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          options={{ title: route.name, ...descriptors[route.key]?.options }}
          isSelected={index === state.index}
          onPress={() => selectRoute(route, index === state.index)}
        />
      ))}
    </TabList>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 8,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
