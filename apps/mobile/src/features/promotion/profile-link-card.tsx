import type { Promotion } from '@reach/contracts/promotion';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { useIsLargeText, useIsNarrowScreen } from '../../ui/screen-size';
import { Stack } from '../../ui/stack';
import { ProfileLinkRow } from './profile-link-row';
import { PromotionImage } from './promotion-image';
import { useImageButtons } from './use-image-buttons';

const QR_CODE_SIZE = 152;

export function ProfileLinkCard({ promotion: { handle, profileUrl, qrCodeUrl } }: { promotion: Promotion }): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const isButtonRow = isNarrowScreen && !isLargeText;
  const buttons = useImageButtons({ url: qrCodeUrl, fileName: `${handle}-qr-code.png`, label: 'QR code' });
  return (
    <Card>
      <Row gap={12} justify="center" isWrapping={isNarrowScreen}>
        <View style={styles.qrCode}>
          <PromotionImage url={qrCodeUrl} label="QR code of your profile link" />
        </View>
        <Stack
          gap={isButtonRow ? 8 : 10}
          style={[styles.buttons, isNarrowScreen && styles.fullWidth, isButtonRow && styles.buttonRow]}
        >
          {[buttons.share, buttons.save, buttons.copy].map(({ label, icon, ...buttonProps }) => (
            <Button
              key={label}
              {...buttonProps}
              label={isButtonRow ? label : `${label} QR`}
              icon={isButtonRow ? undefined : icon}
              variant="secondary"
              isCompact
              flex={isButtonRow ? 1 : undefined}
              style={styles.button}
            />
          ))}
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
  buttonRow: { flexDirection: 'row' },
  button: { paddingHorizontal: 12 },
});
