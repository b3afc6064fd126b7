import type { Promotion } from '@reach/contracts/promotion';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { useIsLargeText } from '../../ui/screen-size';
import { Stack } from '../../ui/stack';
import { ProfileLinkRow } from './profile-link-row';
import { PromotionImage } from './promotion-image';
import { useImageButtons } from './use-image-buttons';

const QR_CODE_SIZE = 160;

export function ProfileLinkCard({ promotion: { handle, profileUrl, qrCodeUrl } }: { promotion: Promotion }): ReactNode {
  const isLargeText = useIsLargeText();
  const buttons = useImageButtons({ url: qrCodeUrl, fileName: `${handle}-qr-code.png`, label: 'QR code' });
  return (
    <Card>
      <Row gap={12} justify="center" isWrapping={isLargeText}>
        <View style={styles.qrCode}>
          <PromotionImage url={qrCodeUrl} label="QR code of your profile link" />
        </View>
        <Stack gap={10} style={[styles.buttons, isLargeText && styles.fullWidth]}>
          <Button {...buttons.share} label="Share QR" variant="secondary" isCompact style={styles.button} />
          <Button {...buttons.save} label="Save QR" variant="secondary" isCompact style={styles.button} />
          <Button {...buttons.copy} label="Copy QR" variant="secondary" isCompact style={styles.button} />
        </Stack>
      </Row>
      <ProfileLinkRow profileUrl={profileUrl} />
    </Card>
  );
}

const styles = StyleSheet.create({
  qrCode: { width: QR_CODE_SIZE, flexShrink: 1, aspectRatio: 1 },
  buttons: { flexGrow: 1, flexShrink: 0 },
  fullWidth: { width: '100%' },
  button: { paddingHorizontal: 12 },
});
