import type { ReactNode } from 'react';
import { QueryBoundary, type QueryResult } from '../feedback/QueryBoundary';
import { Screen } from './Screen';

interface QueryScreenProps<Data> {
  /** The title while the data is loading, failed or missing. */
  title: string;
  query: QueryResult<Data | null>;
  /** Renders its own Screen. */
  children(data: Data): ReactNode;
}

/** For a screen whose header or footer depends on the data. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>) {
  if (query.data !== undefined && query.data !== null) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryBoundary query={query}>{children}</QueryBoundary>
    </Screen>
  );
}
