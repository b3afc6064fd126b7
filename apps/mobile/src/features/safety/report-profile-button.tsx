import { reportProfileEndpoint } from '@reach/contracts/moderation';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';

import { useApiClient } from '../../api/hooks';
import { IconButton } from '../../ui/icon-button';
import { PROFILE_REPORT_REASONS } from './report-reasons';
import { ReportSheet } from './report-sheet';

interface ReportProfileButtonProps {
  handle: string;
  displayName: string;
  variant: 'media' | 'surface';
}

/** The flag button in the header of a Creator's profile. */
export function ReportProfileButton({ handle, displayName, variant }: ReportProfileButtonProps): ReactNode {
  const apiClient = useApiClient();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton icon={Flag} label="Report profile" variant={variant} onPress={() => setIsSheetOpen(true)} />
      <ReportSheet
        isOpen={isSheetOpen}
        title="Report this profile"
        description={`${displayName} won't see your report.`}
        presetReasons={PROFILE_REPORT_REASONS}
        sendReport={(reason) => apiClient.callEndpoint(reportProfileEndpoint, { params: { handle }, body: { reason } })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
