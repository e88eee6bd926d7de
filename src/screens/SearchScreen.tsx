import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SearchHeader } from '@/components/Search/SearchHeader';
import { SearchResults } from '@/components/Search/SearchResults';
import { Chip, ChipRow, EmptyState, Screen, Section } from '@/components/ui';
import { useSearch } from '@/hooks/useSearch';
import type { RootScreenProps } from '@/navigation/routes';
import { createStyleHook } from '@/theme';

export function SearchScreen({ navigation }: RootScreenProps<'Search'>): ReactNode {
  const styles = useStyles();
  const { query, result, tags, changeQuery, loadNextPage, openResult } = useSearch();
  const data = result.status === 'ready' ? result.data : null;

  function renderMessage(): ReactNode {
    if (result.status === 'failed') {
      return (
        <EmptyState
          illustration="error"
          title="Search didn’t work"
          message="Your tasks are safe."
          action={{ label: 'Try again', onPress: result.retry }}
        />
      );
    }
    if (data?.query) {
      return (
        <EmptyState
          illustration="search"
          title={`No tasks match “${data.query}”`}
          message="Check the spelling, or try fewer words."
        />
      );
    }
    return (
      <>
        {tags.length > 0 && (
          <Section title="Tags" variant="label">
            <ChipRow>
              {tags.map(({ id, name, color }) => (
                <Chip
                  key={id}
                  label={name}
                  dotColor={color}
                  onPress={() => changeQuery(`#${name}`)}
                />
              ))}
            </ChipRow>
          </Section>
        )}
        <EmptyState
          illustration="search"
          title="Find any task"
          message="Search titles, descriptions, notes, subtasks and tags. Finished tasks are included."
        />
      </>
    );
  }

  return (
    <Screen
      header={<SearchHeader query={query} onChangeQuery={changeQuery} onBack={navigation.goBack} />}
    >
      {data && data.tasks.length > 0 ? (
        <SearchResults {...data} tags={tags} onOpenTask={openResult} onEndReached={loadNextPage} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.message}>
          {renderMessage()}
        </ScrollView>
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  message: { flexGrow: 1, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
}));
