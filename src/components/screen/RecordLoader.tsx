import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryContent } from '../QueryContent';
import { MissingRecord } from './MissingRecord';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';

interface RecordLoaderProps<Data> {
  /** Its data is null when the record no longer exists. */
  query: UseQueryResult<Data | null>;
  /** The user's word for the record. */
  recordLabel: string;
  children: (data: Data) => ReactNode;
}

/** Renders the screen of one record, or a whole screen for its loading, failure or missing state. */
export function RecordLoader<Data>({ query, recordLabel, children }: RecordLoaderProps<Data>) {
  if (query.isSuccess && query.data !== null) return children(query.data);
  return (
    <Screen header={<ScreenHeader />}>
      <ScrollBody>
        <QueryContent query={query}>{() => <MissingRecord recordLabel={recordLabel} />}</QueryContent>
      </ScrollBody>
    </Screen>
  );
}
