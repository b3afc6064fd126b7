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

/** The largest scale at which both buttons fit one line of a card. */
const MAX_WIDTH_SCALE = 1.45;

export function ExportButtons({
  reply: { requestId, seekerName },
  transfer,
  savedRequestIds,
  exportReply,
  cancelExport,
}: ReplyExport & { reply: Pick<SentReply, 'requestId' | 'seekerName'> }): ReactNode {
  const isOffline = useIsOffline();
  const isSaved = savedRequestIds.includes(requestId);
  const widthScale = Math.min(useFontScale(), MAX_WIDTH_SCALE);
  // Fixed widths keep the row still while a label changes.
  const buttons = [
    { action: 'download', label: isSaved ? 'Saved' : 'Download', icon: isSaved ? Check : Download, width: 110 },
    { action: 'share', label: 'Share', icon: Share, width: 82 },
  ] as const;

  return (
    <Row isWrapping>
      {buttons.map(({ action, label, icon, width }) => {
        const isActive = transfer?.requestId === requestId && transfer.action === action;
        const style = [styles.button, { flexBasis: width * widthScale }];
        if (transfer?.requestId === requestId && !isActive) {
          return (
            <Button
              key={action}
              label="Stop"
              aria-label="Stop downloading"
              variant="secondary"
              isCompact
              isDisabled={transfer.percentage === 100}
              onPress={cancelExport}
              style={style}
            />
          );
        }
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
            style={style}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, gap: 6, paddingHorizontal: 6 },
});
