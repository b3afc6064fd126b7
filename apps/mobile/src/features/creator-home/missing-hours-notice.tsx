import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import { useOpenTab } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useHasNoHours } from '../settings/availability-queries';

/** Renders only while the Creator has no weekly hours. */
export function MissingHoursNotice(): ReactNode {
  const openTab = useOpenTab();
  if (!useHasNoHours()) return null;
  return (
    <Notice icon={CalendarClock} message="Nobody can book a call until you say when you're free.">
      <Button label="Set my hours" variant="inverse" isCompact onPress={() => openTab('Settings')} />
    </Notice>
  );
}
