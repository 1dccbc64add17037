import { findExercise } from '@/content/exercises';
import { findProgramSession } from '@/content/winter-program';

export type FullVersionFeature = 'plan' | 'reminders' | 'progress' | 'moreHorses';

export interface AccessState {
  fullUnlocked: boolean;
  /** The oldest horse: the only one that can be edited and trained without the purchase. */
  freeHorseId: string | null;
}

/** Everything that an action involves. Each given property must be allowed. */
export interface AccessRequest {
  feature?: FullVersionFeature;
  /** The horse that the action trains, or whose data it changes. */
  horseId?: string;
  exerciseIds?: readonly string[];
  programSessionId?: string | null;
}

/** The single rule for free and paid use. Both screens and writes call it. */
export function isAllowed(access: AccessState, request: AccessRequest): boolean {
  if (access.fullUnlocked) return true;
  const { feature, horseId, exerciseIds = [], programSessionId } = request;
  if (feature) return false;
  if (horseId && horseId !== access.freeHorseId) return false;
  if (programSessionId && !findProgramSession(programSessionId)?.freeWeek) return false;
  return exerciseIds.every((id) => findExercise(id)?.free);
}
