import {
  BANNER_FORMATS,
  bannerFormatSchema,
  getPromotionEndpoint,
  type Banner,
  type BannerFormat,
} from '@reach/contracts/promotion';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApiQuery } from '../../api/hooks';
import { useScreenParams } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { CompactHeader } from '../../ui/compact-header';
import { QueryFallback } from '../../ui/query-fallback';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useIsLargeText, useSeparator } from '../../ui/screen-size';
import { SegmentedControl } from '../../ui/segmented-control';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/tokens';
import { PromotionImage } from './promotion-image';
import { useImageButtons } from './use-image-buttons';

const FORMAT_OPTIONS = bannerFormatSchema.options.map((value) => ({ value, label: BANNER_FORMATS[value].label }));

const USAGE_HINTS: Record<BannerFormat, string> = {
  story: 'For stories and reels',
  post: 'For your feed',
  'link-card': 'Also appears when you share your link',
};

export function BannerScreen(): ReactNode {
  const params = useScreenParams<'Banner'>();
  // A link can supply any text as the format.
  const [format, setFormat] = useState(() => bannerFormatSchema.catch('story').parse(params.format));
  const promotionQuery = useApiQuery(getPromotionEndpoint, {});
  const promotion = promotionQuery.data;
  const banner = promotion?.banners.find((candidate) => candidate.format === format);

  return (
    <Screen
      layout="fixed"
      header={
        <CompactHeader title="Banners">
          <SegmentedControl label="Banner size" options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
        </CompactHeader>
      }
      footer={promotion && banner && <BannerButtons url={banner.url} fileName={`${promotion.handle}-${format}.png`} />}
    >
      <View style={styles.content}>
        {banner ? (
          <BannerPreview banner={banner} />
        ) : (
          <QueryFallback query={promotionQuery} skeleton={<Skeleton aspectRatio={1} />} />
        )}
      </View>
    </Screen>
  );
}

function BannerPreview({ banner: { format, width, height, url } }: { banner: Banner }): ReactNode {
  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const separator = useSeparator();
  const scale = Math.min(bounds.width / width, bounds.height / height);
  return (
    <>
      <View onLayout={(event) => setBounds(event.nativeEvent.layout)} style={styles.previewArea}>
        <View style={{ width: width * scale, height: height * scale }}>
          {scale > 0 && <PromotionImage key={url} url={url} label={`${BANNER_FORMATS[format].label} banner`} />}
        </View>
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {`${width} × ${height}${separator}${USAGE_HINTS[format]}`}
      </Text>
    </>
  );
}

function BannerButtons({ url, fileName }: { url: string; fileName: string }): ReactNode {
  const buttons = useImageButtons({ url, fileName, label: 'banner' });
  const isLargeText = useIsLargeText();
  return (
    <Row isWrapping>
      <Button {...buttons.copy} variant="secondary" style={styles.button} />
      <Button {...buttons.save} variant="secondary" style={styles.button} />
      <Button {...buttons.share} style={[styles.button, isLargeText && styles.fullWidth]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12 },
  button: { flexGrow: 1, paddingHorizontal: 8 },
  fullWidth: { width: '100%' },
  previewArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
