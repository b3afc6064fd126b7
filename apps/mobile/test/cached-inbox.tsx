import { getOwnCreatorProfileEndpoint } from '@reach/contracts/creators';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@reach/contracts/durations';
import { getRequestSummaryEndpoint, listRequestsEndpoint } from '@reach/contracts/requests';
import { NavigationContainer } from '@react-navigation/native';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { getQueryKey } from '../src/api/hooks';
import { storeRequest } from '../src/api/request-cache';
import { SessionContext } from '../src/api/session';
import { createSessionManager } from '../src/api/session-manager';
import { DeviceServicesProvider } from '../src/device/device-services';
import { InboxScreen } from '../src/features/inbox/inbox-screen';
import { ReplyUploadsProvider } from '../src/features/replies/reply-uploads-provider';
import { UiProvider } from '../src/ui/ui-provider';
import { buildRequest } from './build-request';
import { createFakeDeviceServices } from './fake-device-services';

const DM_COUNT = 500;
const CREATOR = { id: 'creator', role: 'creator', displayName: 'Mia Runs', email: 'creator@example.com' };

export function advanceTime(durationMs: number) {
  return act(async () => jest.advanceTimersByTime(durationMs));
}

/** Builds an Inbox of 500 cached DMs that fetches nothing. The first expires in 3 hours. Requires fake timers. */
export function createCachedInbox() {
  const dms = Array.from({ length: DM_COUNT }, (_, index) => {
    const expiresAtMs = Date.now() + 3 * HOUR_MS + index * 10 * MINUTE_MS;
    return buildRequest({
      id: `dm-${index}`,
      seeker: { displayName: `Seeker ${index}` },
      createdAt: new Date(expiresAtMs - 7 * DAY_MS).toISOString(),
      expiresAt: new Date(expiresAtMs).toISOString(),
    });
  });
  const deviceServices = createFakeDeviceServices();
  const sessionManager = createSessionManager('http://127.0.0.1', deviceServices);
  const { queryClient, store } = sessionManager;

  onlineManager.setOnline(false);
  store.setState({ session: { token: 'token', user: CREATOR, hasCreatorProfile: true } });
  queryClient.setQueryData(getQueryKey(getOwnCreatorProfileEndpoint), { dmEnabled: true, dmActiveLimit: DM_COUNT });
  queryClient.setQueryData(getQueryKey(getRequestSummaryEndpoint), {
    pendingDmCount: DM_COUNT,
    nextDmExpiresAt: dms[0].expiresAt,
  });
  queryClient.setQueryData([...getQueryKey(listRequestsEndpoint, { query: { status: 'pending' } }), 'pages'], {
    pages: [{ items: dms, nextCursor: null }],
    pageParams: [undefined],
  });

  /** Stores a changed DM in the way that the handler of a socket event does. */
  function updateDm(index: number, changes: object) {
    storeRequest(queryClient, { ...dms[index], ...changes });
    return advanceTime(0);
  }

  const element = (
    <DeviceServicesProvider deviceServices={deviceServices}>
      <SessionContext value={sessionManager}>
        <QueryClientProvider client={queryClient}>
          <UiProvider>
            <NavigationContainer>
              <ReplyUploadsProvider>
                <InboxScreen />
              </ReplyUploadsProvider>
            </NavigationContainer>
          </UiProvider>
        </QueryClientProvider>
      </SessionContext>
    </DeviceServicesProvider>
  );
  return { element, updateDm };
}
