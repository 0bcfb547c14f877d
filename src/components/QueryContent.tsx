import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { LoadFailure } from './LoadFailure';
import { LoadingState } from './LoadingState';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a part of a screen from `query`, or its loading or failure state. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  if (query.isPending) return <LoadingState />;
  if (query.isError) return <LoadFailure onRetry={query.refetch} />;
  return children(query.data);
}
