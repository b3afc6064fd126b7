import { CATEGORY_LABELS, categorySchema, type Category } from '@reach/contracts/creators';
import { useState, type ReactNode } from 'react';

import { ChipRow } from '../../ui/chip-row';
import { LargeHeader } from '../../ui/large-header';
import type { Option } from '../../ui/option';
import { Screen } from '../../ui/screen';
import { CreatorResults } from './creator-results';
import { CreatorSearchField } from './creator-search-field';

const CATEGORY_OPTIONS: Option<Category | undefined>[] = [
  { value: undefined, label: 'All' },
  ...categorySchema.options.map((value) => ({ value, label: CATEGORY_LABELS[value].plural })),
];

export function DiscoverScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<Category>();
  return (
    <Screen
      layout="fixed"
      header={
        <LargeHeader title="Discover">
          <CreatorSearchField onSearch={setSearchText} />
          <ChipRow label="Category" options={CATEGORY_OPTIONS} value={category} onChange={setCategory} />
        </LargeHeader>
      }
    >
      <CreatorResults searchText={searchText} category={category} onClearCategory={() => setCategory(undefined)} />
    </Screen>
  );
}
