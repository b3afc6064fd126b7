import { CATEGORY_LABELS } from '@reach/contracts/creators';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Row } from '../../ui/row';
import { useIsLargeText } from '../../ui/screen-size';
import { useAnnouncement } from '../../ui/use-announcement';
import { useCreatorSearchQuery, type CreatorFilter } from './creator-queries';
import { CreatorTile, CreatorTileSkeleton } from './creator-tile';

const SKELETON_ROW_COUNT = 3;
const NO_RESULTS_TITLE = 'No creators found';

interface CreatorResultsProps extends CreatorFilter {
  onClearCategory: () => void;
}

export function CreatorResults(props: CreatorResultsProps): ReactNode {
  const query = useCreatorSearchQuery(props);
  const columnCount = useIsLargeText() ? 1 : 2;

  // The key resets the scroll position. It changes when the new filter's results arrive, not while they load.
  const filterKey = `${props.category}:${props.searchText}`;
  const [listKey, setListKey] = useState(filterKey);
  if (listKey !== filterKey && !query.isPlaceholderData) setListKey(filterKey);

  return (
    <PagedList
      key={listKey}
      query={query}
      numColumns={columnCount}
      rowGap={18}
      getKey={(creator) => creator.handle}
      renderItem={(creator) => <CreatorTile creator={creator} isSearchResult={Boolean(props.searchText)} />}
      skeleton={<ResultsSkeleton columnCount={columnCount} />}
      empty={<NoResults {...props} />}
    />
  );
}

function ResultsSkeleton({ columnCount }: { columnCount: number }): ReactNode {
  return Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
    <Row key={index} gap={12}>
      <CreatorTileSkeleton />
      {columnCount > 1 && <CreatorTileSkeleton />}
    </Row>
  ));
}

function getNoResultsMessage({ searchText, category }: CreatorFilter): string {
  if (category) return `There's no match in ${CATEGORY_LABELS[category].plural}. They may be in another category.`;
  if (searchText) return 'Check the spelling, or try their @handle.';
  return 'Creators appear here as soon as they join. Pull down to check again.';
}

function NoResults({ onClearCategory, ...filter }: CreatorResultsProps): ReactNode {
  useAnnouncement(NO_RESULTS_TITLE);
  return (
    <EmptyState
      icon={SearchX}
      title={NO_RESULTS_TITLE}
      message={getNoResultsMessage(filter)}
      action={filter.category && { label: 'Search all categories', onPress: onClearCategory }}
    />
  );
}
