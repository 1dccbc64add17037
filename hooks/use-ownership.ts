import { createContext, use } from 'react';

import type { Horse } from '@/db/records';
import type { Ownership } from '@/lib/access/access-queries';
import { isAllowed, type AccessRequest, type AccessState } from '@/lib/access/access-rules';

export const OwnershipContext = createContext<Ownership | null>(null);

/** Separate from OwnershipContext, so that editing or selecting a horse does not change it. */
export const AccessContext = createContext<AccessState>({ fullUnlocked: false, freeHorseId: null });

export function useAccess(): AccessState {
  return use(AccessContext);
}

export function useOwnership(): Ownership {
  const ownership = use(OwnershipContext);
  if (!ownership) throw new Error('useOwnership was called outside OwnershipContext');
  return ownership;
}

/** For screens after onboarding, where at least one horse exists. */
export function useActiveHorse(): Horse {
  const { horses } = useOwnership();
  return horses.find((horse) => horse.isActive) ?? horses[0];
}

export function useHorse(horseId: string): Horse | undefined {
  return useOwnership().horses.find((horse) => horse.id === horseId);
}

export function useIsAllowed(request: AccessRequest): boolean {
  return isAllowed(useAccess(), request);
}
