import { type ReactNode, useRef } from 'react';
import { type TextInputInstance } from 'react-native';

import { HeaderRow, IconButton, TextField } from '@/components/ui';
import { MAX_SEARCH_QUERY_LENGTH } from '@/domain/search';
import { createStyleHook } from '@/theme';

interface SearchHeaderProps {
  query: string;
  onChangeQuery: (query: string) => void;
  onBack: () => void;
}

export function SearchHeader({ query, onChangeQuery, onBack }: SearchHeaderProps): ReactNode {
  const styles = useStyles();
  const inputRef = useRef<TextInputInstance>(null);

  function clearQuery(): void {
    onChangeQuery('');
    inputRef.current?.focus();
  }

  return (
    <HeaderRow>
      <IconButton icon="chevron-back" label="Back" onPress={() => onBack()} />
      <TextField
        ref={inputRef}
        label="Search tasks"
        isLabelHidden
        role="searchbox"
        icon="search"
        placeholder="Search tasks"
        value={query}
        onChangeText={onChangeQuery}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        containerStyle={styles.field}
        trailing={
          query !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear search"
              variant="plain"
              color="textSecondary"
              onPress={clearQuery}
            />
          )
        }
      />
    </HeaderRow>
  );
}

const useStyles = createStyleHook(() => ({
  field: { flex: 1 },
}));
