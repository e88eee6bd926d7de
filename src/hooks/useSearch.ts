import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Session } from '@/db/database';
import { type SearchResult, searchTasks } from '@/db/repositories/search';
import { parseSearchTerms, SEARCH_PAGE_SIZE } from '@/domain/search';
import type { Tag } from '@/domain/tag';
import { selectTags } from '@/store/selectors';

import { type QueryState, useDatabaseQuery } from './useDatabaseQuery';
import { useOpenTask } from './useOpenTask';
import { useAppSelector } from './useStore';

interface SearchModel {
  query: string;
  result: QueryState<SearchResult & { query: string }>;
  tags: Tag[];
  changeQuery: (query: string) => void;
  loadNextPage: () => void;
  openResult: (taskId: string) => void;
}

export function useSearch(): SearchModel {
  const tags = useAppSelector(selectTags);
  const openTask = useOpenTask();
  const [{ query, limit }, setSearch] = useState({ query: '', limit: SEARCH_PAGE_SIZE });

  const result = useDatabaseQuery(
    useCallback(
      async (session: Session) => ({
        ...(await searchTasks(session, parseSearchTerms(query), tags, limit)),
        query: query.trim(),
      }),
      [query, tags, limit],
    ),
    useIsFocused(),
  );

  return {
    query,
    result,
    tags,
    changeQuery: (nextQuery) => setSearch({ query: nextQuery, limit: SEARCH_PAGE_SIZE }),
    loadNextPage: () => {
      if (result.status !== 'ready' || result.data.matchCount <= limit) return;
      setSearch((current) => ({ ...current, limit: limit + SEARCH_PAGE_SIZE }));
    },
    openResult: (taskId) => {
      Keyboard.dismiss();
      openTask(taskId);
    },
  };
}
