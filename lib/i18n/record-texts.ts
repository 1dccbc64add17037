import type { TFunction } from 'i18next';

import { findExercise } from '@/content/exercises';
import type { EquipmentId } from '@/content/types';
import { findProgramSession } from '@/content/winter-program';
import type { Mood } from '@/db/column-types';
import type { LogItem, PlanItem } from '@/db/records';
import type { SessionOutline } from '@/lib/session/session-outline';

/** Also names an exercise that a stored record refers to but this release lacks. */
export function getExerciseTitle(exerciseId: string, t: TFunction): string {
  const exercise = findExercise(exerciseId);
  return exercise ? t(exercise.titleKey) : t('exercise.removed', { id: exerciseId });
}

export function formatDose({ reps, holdSeconds }: PlanItem, t: TFunction): string {
  return holdSeconds > 0
    ? t('units.repsWithHold', { reps, seconds: holdSeconds })
    : t('units.reps', { count: reps });
}

export function formatLogItems(items: readonly LogItem[], t: TFunction): string {
  return items
    .map(({ exerciseId, repsDone, skipped }) => {
      const title = getExerciseTitle(exerciseId, t);
      return skipped ? t('log.skippedItem', { title }) : `${title} ×${repsDone}`;
    })
    .join(', ');
}

export function formatEquipment(equipment: readonly EquipmentId[], t: TFunction): string {
  return equipment.map((id) => t(`equipment.${id}`)).join(' · ');
}

/** The program session's title, or else the name of the session's source. */
export function getSessionTitle(
  session: Pick<SessionOutline, 'source' | 'programSessionId'>,
  t: TFunction,
): string {
  const programSession = findProgramSession(session.programSessionId);
  return programSession ? t(programSession.titleKey) : t(`sources.${session.source}`);
}

export function formatMood(mood: Mood, t: TFunction): string {
  return t('log.moodValue', { mood, word: t(`moods.${mood}`) });
}
