import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi } from './client';
import { cursorPaging, fetchAllPages, flattenPages } from './paging';
import type { Schema } from './types';

const searchOptions = {
  ...cursorPaging,
  placeholderData: keepPreviousData,
  meta: { isTransient: true },
};

export function useUniversitySearch(
  query: string,
  cityId?: string,
): UseInfiniteQueryResult<Schema<'University'>[]> {
  return useInfiniteQuery({
    ...searchOptions,
    queryKey: ['universities', query, cityId],
    queryFn: ({ pageParam: cursor }) =>
      callApi((client) =>
        client.GET('/universities', { params: { query: { query, cityId, cursor } } }),
      ),
    select: flattenPages,
  });
}

export function useCityUniversities(
  cityId: string | undefined,
): UseQueryResult<Schema<'University'>[]> {
  return useQuery({
    queryKey: ['cityUniversities', cityId],
    queryFn: () =>
      fetchAllPages((page) =>
        callApi((client) =>
          client.GET('/universities', { params: { query: { ...page, cityId } } }),
        ),
      ),
    enabled: cityId !== undefined,
  });
}

export function useCitySearch(query: string): UseInfiniteQueryResult<Schema<'City'>[]> {
  return useInfiniteQuery({
    ...searchOptions,
    queryKey: ['cities', query],
    queryFn: ({ pageParam: cursor }) =>
      callApi((client) => client.GET('/cities', { params: { query: { query, cursor } } })),
    select: flattenPages,
  });
}
