import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { QueryFallback } from './query-boundary';
import { StackScreen } from './stack-screen';

interface RecordLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/**
 * Loads the record that a screen edits. `children` keeps receiving the first result, so that a
 * later refetch, failed or not, cannot unmount a form with unsaved input.
 */
export function RecordLoader<Data>({ title, query, children }: RecordLoaderProps<Data>): ReactNode {
  const [firstResult, setFirstResult] = useState(query.data);
  if (firstResult !== undefined) return children(firstResult);
  if (query.data !== undefined) setFirstResult(query.data);
  return (
    <StackScreen title={title}>
      <QueryFallback query={query} />
    </StackScreen>
  );
}
