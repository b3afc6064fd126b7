import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { IconButton } from './icon-button';
import { Row } from './row';
import { useIsLargeText } from './screen-size';
import { Spinner } from './spinner';
import { TextField } from './text-field';

interface SearchFieldProps {
  /** The accessible name. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  isSearching?: boolean;
  maxLength?: number;
}

export function SearchField({ placeholder, isSearching, ...fieldProps }: SearchFieldProps): ReactNode {
  const isLargeText = useIsLargeText();
  const trailing = fieldProps.value !== '' && (
    <Row gap={0}>
      {isSearching && <Spinner label="Searching" />}
      <IconButton icon={CircleX} label="Clear search" variant="plain" onPress={() => fieldProps.onChangeText('')} />
    </Row>
  );
  return (
    <TextField
      {...fieldProps}
      role="searchbox"
      placeholder={isLargeText ? 'Search' : placeholder}
      icon={Search}
      trailing={trailing}
      isLabelHidden
      isCompact
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
    />
  );
}
