import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** The part of a React Query result that QueryBoundary needs. */
export interface QueryResult<Data> {
  /** undefined until loaded; null when the record does not exist. */
  data: Data | undefined;
  error: unknown;
  /** True for a server query that has no stored result and no network. */
  isWaitingForNetwork?: boolean;
  refetch(): unknown;
}

interface QueryBoundaryProps<Data> {
  query: QueryResult<Data | null>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's loading, offline, error and missing-record states, or else its data. */
export function QueryBoundary<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: QueryBoundaryProps<Data>) {
  const { t } = useTranslation();

  if (query.data === null) {
    return (
      <EmptyState
        icon="file-tray-outline"
        tone="neutral"
        title={t('common.unavailableTitle')}
        message={t('common.unavailableMessage')}
      />
    );
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isWaitingForNetwork) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.needsNetworkTitle')}
        message={t('common.needsNetworkMessage')}
      />
    );
  }
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
