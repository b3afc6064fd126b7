import type { ReactNode } from 'react';
import { Button } from './button';
import { Spinner } from './spinner';
import { Stack } from './stack';
import { Text } from './text';
import type { NextPageState } from './use-next-page';

export function NextPageFooter({ query }: { query: NextPageState }): ReactNode {
  if (query.isFetchingNextPage) {
    return (
      <Stack style={{ padding: 16 }}>
        <Spinner label="Loading more" />
      </Stack>
    );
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
