import type { SentReply } from '@reach/contracts/replies';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../../../api/connection';
import { Button } from '../../../ui/button';
import { useFontScale } from '../../../ui/font-scale';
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
  const widthScale = Math.min(useFontScale(), 1.45);
  // Fixed widths keep the row still while a label changes.
  const buttons = [
    { action: 'download', label: isSaved ? 'Saved' : 'Download', icon: isSaved ? Check : Download, width: 110 },
    { action: 'share', label: 'Share', icon: Share, width: 82 },
  ] as const;

  return (
    <Row isWrapping>
      {buttons.map(({ action, label, icon, width }) => {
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
            style={[styles.button, { flexBasis: width * widthScale }]}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, gap: 6, paddingHorizontal: 6 },
});
