import { reportRequestEndpoint } from '@reach/contracts/moderation';
import type { PaidRequest } from '@reach/contracts/requests';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';

import { useIsOffline } from '../../api/connection';
import { useApiClient } from '../../api/hooks';
import { useCurrentUser } from '../../api/session';
import { ActionSheet, type SheetAction } from '../../ui/action-sheet';
import { IconButton } from '../../ui/icon-button';
import { getOtherParty } from '../requests/request-party';
import { listReportReasons } from './report-reasons';
import { ReportSheet } from './report-sheet';
import { useBlockUser } from './use-block-user';

const REVIEWED_CONTENT = { dm: 'this message and any reply', call: 'the note and when each of you joined' };

interface RequestSafetyButtonProps {
  request: PaidRequest;
  isOverMedia?: boolean;
}

/** The flag button that reports or blocks the other party of `request`. */
export function RequestSafetyButton({ request, isOverMedia }: RequestSafetyButtonProps): ReactNode {
  const { role } = useCurrentUser();
  const { displayName } = getOtherParty(request, role);
  const apiClient = useApiClient();
  const isOffline = useIsOffline();
  const { confirmBlock, isBlocking } = useBlockUser(request, displayName);
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const actions: SheetAction[] = [
    { label: 'Report', subtitle: 'Tell us what went wrong', icon: Flag, onPress: () => setOpenSheet('report') },
    {
      label: `Block ${displayName}`,
      subtitle: isOffline ? 'Reconnect to block' : "We won't notify them",
      icon: Ban,
      isDestructive: true,
      isDisabled: isOffline,
      onPress: () => void confirmBlock(),
    },
  ];

  return (
    <>
      <IconButton
        icon={Flag}
        label="Report or block"
        variant={isOverMedia ? 'media' : 'surface'}
        isLoading={isBlocking}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet isOpen={openSheet === 'menu'} title="Report or block" actions={actions} onClose={closeSheet} />
      <ReportSheet
        isOpen={openSheet === 'report'}
        title="What went wrong?"
        description={`We'll see ${REVIEWED_CONTENT[request.type]}. ${displayName} won't see your report.`}
        presetReasons={listReportReasons(request, role)}
        sendReport={(reason) =>
          apiClient.callEndpoint(reportRequestEndpoint, { params: { id: request.id }, body: { reason } })
        }
        onClose={closeSheet}
      />
    </>
  );
}
