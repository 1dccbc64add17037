import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { LoadingState } from './loading-state';

type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch: () => unknown };

/** The loading or error state of a query that has no data to show. */
export function QueryFallback({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('errors.loadTitle')}
      message={t('errors.loadMessage')}
    >
      <Button label={t('common.retry')} variant="secondary" onPress={query.refetch} />
    </EmptyState>
  );
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  if (query.isError || query.data === undefined) return <QueryFallback query={query} />;
  return children(query.data);
}
