import { BANNER_FORMATS, bannerFormatSchema, type Banner, type BannerFormat } from '@reach/contracts/promotion';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStackNavigation } from '../../navigation/routes';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { Row } from '../../ui/row';
import { Skeleton } from '../../ui/skeleton';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { REDUCED_MAX_FONT_SCALE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { PromotionImage } from './promotion-image';
import { useImageFailure } from './use-image-failure';

const RELATIVE_WIDTHS: Record<BannerFormat, number> = { story: 7, post: 10, 'link-card': 15 };

export function BannerThumbnails({ banners }: { banners: Banner[] }): ReactNode {
  const navigation = useStackNavigation();
  const failure = useImageFailure();
  if (failure.hasFailed) {
    return (
      <ListCard>
        <ListRow
          title="Your banners didn't load"
          icon={ImageOff}
          iconTone="neutral"
          value="Retry"
          valueColor="accentText"
          hasChevron={false}
          onPress={failure.retryLoading}
        />
      </ListCard>
    );
  }
  return (
    <Row gap={10} align="flex-end">
      {banners.map(({ format, width, height, url }) => (
        <Touchable
          key={format}
          aria-label={`Open ${BANNER_FORMATS[format].label} banner`}
          onPress={() => navigation.navigate('Banner', { format })}
          style={{ flex: RELATIVE_WIDTHS[format], gap: 4 }}
        >
          <View style={{ aspectRatio: width / height }}>
            <PromotionImage url={url} label="" isThumbnail failure={failure} />
          </View>
          <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
            {BANNER_FORMATS[format].label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

export function BannerThumbnailsSkeleton(): ReactNode {
  return (
    <Row gap={10} align="flex-end">
      {bannerFormatSchema.options.map((format) => (
        <Stack key={format} flex={RELATIVE_WIDTHS[format]} gap={8} align="center">
          <Skeleton aspectRatio={BANNER_FORMATS[format].width / BANNER_FORMATS[format].height} radius={10} />
          <Skeleton width={40} />
        </Stack>
      ))}
    </Row>
  );
}
