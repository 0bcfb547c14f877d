import {
  keepPreviousData,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId } from 'react';

import { HOUR_MS } from '@/lib/calendar-date';
import { FIRST_PAGE, type Page } from '@/lib/page';
import type { ServiceContext } from '@/services/context';

import { useServiceContext } from './service-context';

/** Queries read SQLite, so they need no network and stay fresh until a commit invalidates them. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: HOUR_MS, retry: false },
    },
  });
}

interface QueryOptions {
  /** Displays the previous key's data until the new key's data has loaded. */
  keepsPreviousData?: boolean;
  /** For data that depends on the time of day. */
  refetchIntervalMs?: number;
}

/**
 * Reads through a service. `queryKey` holds a name and every argument of `loadData`. Only the focused
 * screen is subscribed, so a write reloads it alone; the others reload when they regain focus.
 */
export function useServiceQuery<Data>(
  queryKey: unknown[],
  loadData: (context: ServiceContext) => Promise<Data>,
  options: QueryOptions = {},
) {
  const context = useServiceContext();
  return useQuery({
    queryKey,
    queryFn: () => loadData(context),
    subscribed: useIsFocused(),
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    refetchInterval: options.refetchIntervalMs,
  });
}

/** Loads a form's initial values once per mount: never from a cache, and never again while the user types. */
export function useInitialValuesQuery<Data>(loadData: (context: ServiceContext) => Promise<Data>) {
  const context = useServiceContext();
  return useQuery({
    queryKey: ['initialValues', useId()],
    queryFn: () => loadData(context),
    staleTime: 'static',
    gcTime: 0,
  });
}

export interface PagedQuery<Item> {
  items: Item[];
  status: 'pending' | 'error' | 'success';
  loadNextPage: () => void;
  refetch: () => unknown;
}

/** Like `useServiceQuery`, for a list that loads page by page. */
export function usePagedQuery<Item>(
  queryKey: unknown[],
  loadPage: (context: ServiceContext, page: Page) => Promise<Item[]>,
  options: Pick<QueryOptions, 'refetchIntervalMs'> = {},
): PagedQuery<Item> {
  const context = useServiceContext();
  const { data, status, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(context, pageParam),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (lastItems, _, page) =>
      lastItems.length < page.limit ? null : { ...page, offset: page.offset + page.limit },
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
    refetchInterval: options.refetchIntervalMs,
  });

  function loadNextPage() {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }
  return { items: data?.pages.flat() ?? [], status, loadNextPage, refetch };
}

/** Adapts a query that loads a whole list to `PagedList`. */
export function toListQuery<Item>({ data, status, refetch }: UseQueryResult<Item[]>) {
  return { items: data ?? [], status, refetch };
}
