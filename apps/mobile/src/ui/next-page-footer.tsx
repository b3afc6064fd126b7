import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from './button';
import { Stack } from './stack';
import { Text } from './text';
import { useTheme } from './theme';
import type { NextPageState } from './use-next-page';

export function NextPageFooter({ query }: { query: NextPageState }): ReactNode {
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label="Loading more" color={colors.textSecondary} style={{ padding: 16 }} />;
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Stack gap={8} align="center" style={{ padding: 12 }}>
      <Text variant="caption" color="textSecondary">
        {"We couldn't load more."}
      </Text>
      <Button label="Retry" variant="secondary" isCompact onPress={() => void query.fetchNextPage()} />
    </Stack>
  );
}
