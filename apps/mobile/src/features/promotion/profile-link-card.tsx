import { formatDisplayUrl, type Promotion } from '@reach/contracts/promotion';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatWrappingUrl } from '../../format/urls';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { copyText } from '../../ui/copy-text';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { useIsLargeText } from '../../ui/screen-size';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { PromotionImage } from './promotion-image';
import { useImageButtons } from './use-image-buttons';

const QR_CODE_SIZE = 160;

export function ProfileLinkCard({ promotion: { handle, profileUrl, qrCodeUrl } }: { promotion: Promotion }): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const buttons = useImageButtons({ url: qrCodeUrl, fileName: `${handle}-qr-code.png`, label: 'QR code' });
  const displayUrl = formatDisplayUrl(profileUrl);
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
      <Touchable
        aria-label={`Copy link, ${displayUrl}`}
        onPress={() => void copyText(profileUrl, 'Link copied')}
        style={styles.link}
      >
        <Stack flex={1}>
          <Text variant={isLargeText ? 'captionStrong' : 'bodyStrong'}>{formatWrappingUrl(profileUrl)}</Text>
        </Stack>
        <Icon icon={Copy} size={20} color="accentText" />
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  qrCode: { width: QR_CODE_SIZE, flexShrink: 1, aspectRatio: 1 },
  buttons: { flexGrow: 1, flexShrink: 0 },
  fullWidth: { width: '100%' },
  button: { paddingHorizontal: 12 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 13,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceRaised,
  },
}));
