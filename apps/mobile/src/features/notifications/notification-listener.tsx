import { DAY_MS } from '@reach/contracts/durations';
import { notificationTargetSchema, registerPushTokenEndpoint } from '@reach/contracts/notifications';
import { NavigationContainerRefContext, useLinkTo } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { use, useEffect, useState } from 'react';

import { useApiClient } from '../../api/hooks';
import { useRequestSummaryQuery } from '../../api/request-queries';
import { useCurrentUser } from '../../api/session';
import { useDeviceServices } from '../../device/device-services';
import { usePushPermission } from './use-push-permission';

/** As a query, a failed registration is repeated on reconnection and on return to the foreground. */
function usePushTokenRegistration(): void {
  const { notifications } = useDeviceServices();
  const apiClient = useApiClient();
  useQuery({
    queryKey: ['push-token-registration', useCurrentUser().id],
    queryFn: async () => {
      const pushToken = await notifications.getPushToken();
      if (pushToken) await apiClient.callEndpoint(registerPushTokenEndpoint, { body: { pushToken } });
      return pushToken;
    },
    enabled: usePushPermission().status === 'granted',
    staleTime: DAY_MS,
    gcTime: Infinity,
  });
}

function useNotificationTaps(): void {
  const { notifications } = useDeviceServices();
  const openLink = useLinkTo();
  const navigationContainer = use(NavigationContainerRefContext);
  // At a cold start this mounts before the navigator can handle the tap that launched the app.
  const [isNavigationReady, setIsNavigationReady] = useState(() => navigationContainer?.isReady());

  useEffect(() => navigationContainer?.addListener('ready', () => setIsNavigationReady(true)), [navigationContainer]);

  useEffect(() => {
    if (!isNavigationReady) return undefined;
    return notifications.addTapListener((data) => {
      const target = notificationTargetSchema.safeParse(data);
      if (target.success) openLink(`/${target.data.path}`);
    });
  }, [isNavigationReady, notifications, openLink]);
}

function useAppBadge(): void {
  const { notifications } = useDeviceServices();
  const { data: summary } = useRequestSummaryQuery();
  const { role } = useCurrentUser();

  useEffect(() => {
    if (!summary) return;
    void notifications.setBadgeCount(role === 'creator' ? summary.pendingDmCount : summary.actionableRequestCount);
  }, [notifications, role, summary]);
}

/** Mounted while a user is signed in. */
export function NotificationListener(): null {
  usePushTokenRegistration();
  useNotificationTaps();
  useAppBadge();
  return null;
}
