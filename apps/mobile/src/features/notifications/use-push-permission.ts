import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDeviceServices } from '../../device/device-services';
import type { PermissionStatus } from '../../device/permissions';

const PERMISSION_QUERY_KEY = ['push-permission'];

interface PushPermission {
  /** Undefined until it has been read. It is read again whenever the app returns to the foreground. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, or the system settings when the prompt can no longer be shown. */
  requestPermission: () => Promise<void>;
}

export function usePushPermission(): PushPermission {
  const { notifications, permissions } = useDeviceServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermissionStatus(),
    networkMode: 'always',
    gcTime: Infinity,
  });

  async function requestPermission(): Promise<void> {
    if (status === 'denied') await permissions.openSettings();
    else queryClient.setQueryData(PERMISSION_QUERY_KEY, await notifications.requestPermission());
  }

  return { status, requestPermission };
}
