import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Video from 'lucide-react-native/icons/video';
import Wallet from 'lucide-react-native/icons/wallet';
import { useEffect, type ReactNode } from 'react';

import { useRequestSummaryQuery } from '../api/request-queries';
import { AccountScreen } from '../features/account/account-screen';
import { CallsScreen } from '../features/calls/calls-screen';
import { deleteExpiredDrafts } from '../features/checkout/checkout-draft';
import { CreatorHomeScreen } from '../features/creator-home/creator-home-screen';
import { DiscoverScreen } from '../features/discovery/discover-screen';
import { EarningsScreen } from '../features/earnings/earnings-screen';
import { InboxScreen } from '../features/inbox/inbox-screen';
import { MyRequestsScreen } from '../features/requests/my-requests-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { TabBar } from '../ui/tab-bar';
import type { TabParamList } from './routes';

const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

function createTabOptions(title: string, TabIcon: LucideIcon, badgeCount = 0): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} />,
    tabBarBadge: badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount || undefined,
  };
}

export function SeekerTabs(): ReactNode {
  const { data: summary } = useRequestSummaryQuery();
  useEffect(() => void deleteExpiredDrafts(), []);
  return (
    <Tab.Navigator tabBar={renderTabBar}>
      <Tab.Screen name="Discover" component={DiscoverScreen} options={createTabOptions('Discover', Compass)} />
      <Tab.Screen
        name="MyRequests"
        component={MyRequestsScreen}
        options={createTabOptions('Requests', MessageCircle, summary?.actionableRequestCount)}
      />
      <Tab.Screen
        name="Calls"
        component={CallsScreen}
        options={createTabOptions('Calls', Video, summary?.scheduledCallCount)}
      />
      <Tab.Screen name="SeekerAccount" component={AccountScreen} options={createTabOptions('Account', CircleUser)} />
    </Tab.Navigator>
  );
}

export function CreatorTabs(): ReactNode {
  const { data: summary } = useRequestSummaryQuery();
  return (
    <Tab.Navigator tabBar={renderTabBar}>
      <Tab.Screen name="CreatorHome" component={CreatorHomeScreen} options={createTabOptions('Home', House)} />
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={createTabOptions('Inbox', Inbox, summary?.pendingDmCount)}
      />
      <Tab.Screen
        name="Calls"
        component={CallsScreen}
        options={createTabOptions('Calls', Video, summary?.scheduledCallCount)}
      />
      <Tab.Screen name="Earnings" component={EarningsScreen} options={createTabOptions('Earnings', Wallet)} />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', SlidersHorizontal)}
      />
    </Tab.Navigator>
  );
}
