import type { Promotion } from '@reach/contracts/promotion';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { useIsLargeText, useIsNarrowScreen } from '../../ui/screen-size';
import { Skeleton } from '../../ui/skeleton';
import { Stack } from '../../ui/stack';
import { createThemedStyles } from '../../ui/theme';
import { RADII } from '../../ui/tokens';
import { ProfileLinkRow } from './profile-link-row';
import { PromotionImage } from './promotion-image';
import { useImageButtons } from './use-image-buttons';
import { useImageFailure } from './use-image-failure';

const QR_CODE_SIZE = 152;

interface CardLayoutProps {
  qrCode: ReactNode;
  /** `isButtonRow` is true when the three buttons share one line below the QR code. */
  renderButtons: (isButtonRow: boolean) => ReactNode;
  link: ReactNode;
}

function CardLayout({ qrCode, renderButtons, link }: CardLayoutProps): ReactNode {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const isButtonRow = !useIsLargeText() && isNarrowScreen;
  return (
    <Card>
      <Row gap={12} justify="center" isWrapping={isNarrowScreen}>
        <View style={styles.qrCode}>{qrCode}</View>
        <Stack
          gap={isButtonRow ? 4 : 10}
          style={[styles.buttons, isNarrowScreen && styles.fullWidth, isButtonRow && styles.buttonRow]}
        >
          {renderButtons(isButtonRow)}
        </Stack>
      </Row>
      {link}
    </Card>
  );
}

export function ProfileLinkCard({ promotion: { handle, profileUrl, qrCodeUrl } }: { promotion: Promotion }): ReactNode {
  const buttons = useImageButtons({ url: qrCodeUrl, fileName: `${handle}-qr-code.png`, label: 'QR code' });
  const failure = useImageFailure();
  return (
    <CardLayout
      qrCode={
        <PromotionImage
          url={qrCodeUrl}
          label="QR code of your profile link"
          failure={failure}
          failureMessage="QR code didn't load"
        />
      }
      renderButtons={(isButtonRow) =>
        [buttons.share, buttons.save, buttons.copy].map(({ label, icon, ...buttonProps }) => (
          <Button
            key={label}
            {...buttonProps}
            label={`${label} QR`}
            icon={isButtonRow ? undefined : icon}
            variant="secondary"
            isDisabled={buttonProps.isDisabled || failure.hasFailed}
            isCompact
            flex={isButtonRow ? 1 : undefined}
            style={{ paddingHorizontal: isButtonRow ? 4 : 12 }}
          />
        ))
      }
      link={<ProfileLinkRow profileUrl={profileUrl} />}
    />
  );
}

export function ProfileLinkCardSkeleton(): ReactNode {
  return (
    <CardLayout
      qrCode={<Skeleton height="100%" radius={RADII.field} />}
      renderButtons={(isButtonRow) =>
        [0, 1, 2].map((index) => (
          <Stack key={index} flex={isButtonRow ? 1 : undefined}>
            <Skeleton height={44} radius={22} />
          </Stack>
        ))
      }
      link={<Skeleton height={48} radius={RADII.field} />}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  qrCode: {
    width: QR_CODE_SIZE,
    flexShrink: 1,
    aspectRatio: 1,
    borderWidth: 1,
    borderRadius: RADII.field + 1,
    borderColor: colors.surfaceBorder,
  },
  buttons: { flexGrow: 1, flexShrink: 0 },
  fullWidth: { width: '100%' },
  buttonRow: { flexDirection: 'row' },
}));
