import type { SentReply } from '@reach/contracts/replies';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../../../api/connection';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/row';
import type { ReplyExport } from './use-reply-export';

export function ExportButtons({
  reply: { requestId, seekerName },
  transfer,
  savedRequestIds,
  exportReply,
}: ReplyExport & { reply: Pick<SentReply, 'requestId' | 'seekerName'> }): ReactNode {
  const isOffline = useIsOffline();
  const isSaved = savedRequestIds.includes(requestId);
  const buttons = [
    { action: 'download', label: isSaved ? 'Saved' : 'Download', icon: isSaved ? Check : Download },
    { action: 'share', label: 'Share', icon: Share },
  ] as const;

  return (
    <Row isWrapping>
      {buttons.map(({ action, label, icon }) => {
        const isActive = transfer?.requestId === requestId && transfer.action === action;
        return (
          <Button
            key={action}
            label={isActive ? `${transfer.percentage}%` : label}
            aria-label={isActive ? `Downloading, ${transfer.percentage}%` : `${label}, reply to ${seekerName}`}
            icon={icon}
            variant="secondary"
            isCompact
            isLoading={isActive}
            isDisabled={isOffline || transfer !== undefined}
            onPress={() => void exportReply(requestId, action)}
            style={[styles.button, styles[action]]}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The minimum widths keep the row still while a label shows the percentage.
  button: { flexGrow: 1, gap: 6, paddingHorizontal: 6 },
  download: { minWidth: 108 },
  share: { minWidth: 80 },
});
