import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { ErrorBoundary } from '@/components/ui/error-boundary';
import { FeedbackHost } from '@/components/ui/feedback-host';
import { useBackgroundSync } from '@/hooks/use-background-sync';
import { AccessContext, OwnershipContext } from '@/hooks/use-ownership';
import { RuntimeContext, useRuntime } from '@/hooks/use-runtime';
import { readOwnership, type Ownership } from '@/lib/access/access-queries';
import type { Runtime } from '@/lib/runtime';

import { RootNavigator } from './navigation/root-navigator';

/** A context rather than a query per screen, so the navigator and its screens change together. */
function OwnershipProvider({
  initialOwnership,
  children,
}: {
  initialOwnership: Ownership;
  children: ReactNode;
}): ReactElement {
  const { database } = useRuntime();
  const { data: ownership } = useQuery({
    queryKey: ['database', 'ownership'],
    queryFn: () => readOwnership(database),
    initialData: initialOwnership,
  });
  useBackgroundSync();
  const { fullUnlocked, freeHorseId } = ownership;
  const access = useMemo(() => ({ fullUnlocked, freeHorseId }), [fullUnlocked, freeHorseId]);
  return (
    <OwnershipContext value={ownership}>
      <AccessContext value={access}>{children}</AccessContext>
    </OwnershipContext>
  );
}

/** The app after a successful start. */
export function AppShell({
  runtime,
  ownership,
}: {
  runtime: Runtime;
  ownership: Ownership;
}): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <OwnershipProvider initialOwnership={ownership}>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
          <FeedbackHost />
        </OwnershipProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
