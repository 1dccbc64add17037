import { LIMITS } from '@/constants/limits';
import type { SessionStep } from '@/db/column-types';
import type { PlanItem, UnfinishedSession } from '@/db/records';
import { toLogTimestamp, type InitialLog } from '@/lib/logs/log-form';

const MAX_COUNTED_ABSENCE_MS = 15 * 60_000;

export function createSteps(items: readonly PlanItem[]): SessionStep[] {
  return items.map((item) => ({ ...item, repsDone: 0, skipped: true, excluded: false }));
}

/** Applied each time the runner opens, since the marks can change while a session is kept. */
export function markExcludedSteps(
  session: UnfinishedSession,
  excludedExerciseIds: readonly string[],
): UnfinishedSession {
  const steps = session.steps.map((step) => ({
    ...step,
    excluded: excludedExerciseIds.includes(step.exerciseId),
  }));
  return { ...session, steps };
}

/** The session's duration on returning to it. An absence of over 15 minutes is not counted. */
export function getElapsedMsAfterAbsence(
  session: Pick<UnfinishedSession, 'elapsedMs' | 'lastActiveAt'>,
  now: number,
): number {
  const absenceMs = now - session.lastActiveAt;
  const isCounted = absenceMs > 0 && absenceMs <= MAX_COUNTED_ABSENCE_MS;
  return session.elapsedMs + (isCounted ? absenceMs : 0);
}

export function toInitialLog(session: UnfinishedSession): InitialLog {
  return {
    id: session.id,
    horseId: session.horseId,
    ...toLogTimestamp(session.startedAt),
    durationSec: Math.min(Math.round(session.elapsedMs / 1000), LIMITS.maxDurationMinutes * 60),
    source: session.source,
    programSessionId: session.programSessionId,
    mood: null,
    notes: null,
    items: session.steps.map(({ exerciseId, repsDone, skipped }) => ({
      exerciseId,
      repsDone,
      skipped,
    })),
  };
}
