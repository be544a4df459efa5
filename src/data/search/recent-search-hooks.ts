import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { createRecordsKey, useRecordsMutation, useRecordsQuery } from '@/data/query/record-hooks';

import { addRecentSearch, getRecentSearches, saveRecentSearches } from './recent-search-queries';

export function useRecentSearches(): UseQueryResult<string[]> {
  return useRecordsQuery(createRecordsKey(['settings'], 'recentSearches'), getRecentSearches);
}

export function useAddRecentSearch(): UseMutationResult<void, Error, string> {
  return useRecordsMutation(['settings'], addRecentSearch);
}

export function useSaveRecentSearches(): UseMutationResult<void, Error, string[]> {
  return useRecordsMutation(['settings'], saveRecentSearches);
}
