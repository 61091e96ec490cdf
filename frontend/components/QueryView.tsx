import type {ReactNode} from 'react';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

/** The part of a query's result that the kit reads. */
export interface QueryStatus<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryStatus<Data>;
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, even if its last refetch failed, or else its loading or error state. */
export default function QueryView<Data>({
  query,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}
