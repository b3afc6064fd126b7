import type { ReactNode } from 'react';

import { LargeHeader } from '../../ui/large-header';

export function NotificationSettingsScreen(): ReactNode {
  return <LargeHeader title="Notification Settings" />;
}
