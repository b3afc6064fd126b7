import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconButton } from './icon-button';
import { Row } from './row';
import { TextField } from './text-field';
import { useTheme } from './theme';

interface SearchFieldProps {
  /** The accessible name. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  isSearching?: boolean;
  maxLength?: number;
}

export function SearchField({ isSearching, ...fieldProps }: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  const trailing = fieldProps.value !== '' && (
    <Row gap={0}>
      {isSearching && <ActivityIndicator aria-label="Searching" color={colors.textSecondary} />}
      <IconButton icon={CircleX} label="Clear search" variant="plain" onPress={() => fieldProps.onChangeText('')} />
    </Row>
  );
  return (
    <TextField
      {...fieldProps}
      role="searchbox"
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
