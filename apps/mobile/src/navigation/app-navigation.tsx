import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useNavigationTheme } from '../ui/use-navigation-theme';
import { RootStack } from './root-stack';
import type { RootStackParamList } from './routes';
import { useLinking } from './use-linking';

export function AppNavigation(): ReactNode {
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const { linking, openDeferredLink } = useLinking(navigationRef);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onStateChange={openDeferredLink}
    >
      <RootStack />
    </NavigationContainer>
  );
}
