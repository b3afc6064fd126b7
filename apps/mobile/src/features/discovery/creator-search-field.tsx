import { normalizeHandle } from '@reach/contracts/creators';
import { searchCreatorsEndpoint } from '@reach/contracts/discovery';
import { MAX_DISPLAY_NAME_LENGTH } from '@reach/contracts/limits';
import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { getQueryKey } from '../../api/hooks';
import { useDebouncedValue } from '../../api/use-debounced-value';
import { SearchField } from '../../ui/search-field';

/** Owns the typed text, so that a keystroke re-renders only this field. Calls `onSearch` when typing pauses. */
export function CreatorSearchField({ onSearch }: { onSearch: (searchText: string) => void }): ReactNode {
  const [text, setText] = useState('');
  const normalizedText = normalizeHandle(text);
  const searchText = useDebouncedValue(normalizedText);
  const isFetching = useIsFetching({ queryKey: getQueryKey(searchCreatorsEndpoint) }) > 0;

  useEffect(() => onSearch(searchText), [onSearch, searchText]);

  return (
    <SearchField
      label="Search creators"
      placeholder="Search by name or @handle"
      value={text}
      onChangeText={setText}
      isSearching={isFetching || normalizedText !== searchText}
      maxLength={MAX_DISPLAY_NAME_LENGTH}
    />
  );
}
