import { APP_SCHEME } from '@reach/contracts/brand';
import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { getInitialURL } from 'expo-linking';
import { useCallback, useMemo, useRef } from 'react';

import { useApiClient } from '../api/hooks';
import { useIsSignedIn } from '../api/session';
import { LINKING_CONFIG } from './linking-config';
import type { RootStackParamList } from './routes';

type LinkState = ReturnType<typeof getStateFromPath>;

interface Linking {
  linking: LinkingOptions<RootStackParamList>;
  /** Opens the link that arrived before sign-in, once the signed-in screens exist. Call it on every state change. */
  openDeferredLink: () => void;
}

/** Also accepts the public profile path, `/@handle`. */
function parseLinkPath(path: string): LinkState {
  return getStateFromPath(path.replace(/^\/?(@|%40)/, '/creators/'), LINKING_CONFIG);
}

export function useLinking(navigation: NavigationContainerRef<RootStackParamList>): Linking {
  const { apiUrl } = useApiClient();
  const isSignedIn = useIsSignedIn();
  const deferredStateRef = useRef<LinkState>(undefined);

  const linking = useMemo<LinkingOptions<RootStackParamList>>(
    () => ({
      prefixes: [`${APP_SCHEME}://`, apiUrl],
      config: LINKING_CONFIG,
      // The default implementation drops a launch URL that takes more than 150 ms to read.
      getInitialURL,
      getStateFromPath(path: string): LinkState {
        if (isSignedIn) return parseLinkPath(path);
        deferredStateRef.current = parseLinkPath(path) ?? deferredStateRef.current;
        return undefined;
      },
      // Without an action the link resets the stack. The room then asks before it closes, instead of staying
      // connected, with its camera and microphone on, under the linked screen.
      getActionFromState: (state, config) =>
        navigation.getCurrentRoute()?.name === 'CallRoom' ? undefined : getActionFromState(state, config),
    }),
    [apiUrl, isSignedIn, navigation],
  );

  const openDeferredLink = useCallback(() => {
    const deferredState = deferredStateRef.current;
    const routeNames = navigation.getRootState()?.routeNames ?? [];
    if (!deferredState || !routeNames.includes('Tabs')) return;
    deferredStateRef.current = undefined;
    if (deferredState.routes.every((route) => routeNames.includes(route.name))) navigation.resetRoot(deferredState);
  }, [navigation]);

  return { linking, openDeferredLink };
}
