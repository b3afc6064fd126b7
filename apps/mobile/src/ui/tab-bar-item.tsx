import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createThemedStyles, useTheme } from './theme';
import { RADII } from './tokens';
import { Touchable } from './touchable';

interface TabBarItemProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ options, isSelected, onPress }: TabBarItemProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { title, tabBarIcon, tabBarBadge, tabBarAccessibilityLabel } = options;
  const color = isSelected ? 'accentText' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={tabBarAccessibilityLabel ?? (tabBarBadge ? `${title}, ${tabBarBadge}` : title)}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.item}
    >
      <View aria-hidden>
        {tabBarIcon?.({ focused: isSelected, color: colors[color], size: 24 })}
        {tabBarBadge ? (
          <View style={styles.badgeAnchor}>
            <View style={styles.badge}>
              <Text variant="tab" color="onAccent" allowFontScaling={false}>
                {tabBarBadge}
              </Text>
            </View>
          </View>
        ) : null}
      </View>
      <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 10 },
  badgeAnchor: { position: 'absolute', top: -9, left: 18, width: 44, alignItems: 'flex-start' },
  badge: {
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 2,
    borderRadius: RADII.full,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
