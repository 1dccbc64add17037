import type { TFunction } from 'i18next';

import { EXERCISES } from '@/content/exercises';
import type { Exercise, ExerciseId, GoalId } from '@/content/types';

export type SearchIndex = readonly { exercise: Exercise; searchText: string }[];

/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = { ø: 'o', æ: 'ae', ß: 'ss' };

/** Removes case and accents, and turns punctuation into spaces. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u00ad]/g, '')
    .replace(/[øæß]/g, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/[-–'’.,]/g, ' ');
}

export function buildSearchIndex(t: TFunction): SearchIndex {
  return EXERCISES.map((exercise) => {
    const goalNames = exercise.goals.map((goal) => t(`goals.${goal}`));
    const texts = [t(exercise.titleKey), t(exercise.purposeKey), ...goalNames];
    return { exercise, searchText: normalizeText(texts.join(' ')) };
  });
}

/** Finds the exercises that serve `goal` and whose texts contain every word of `query`. */
export function searchExercises(
  index: SearchIndex,
  query: string,
  goal: GoalId | null,
): Set<ExerciseId> {
  const words = normalizeText(query).split(/\s+/);
  const matches = index
    .filter(({ exercise }) => goal === null || exercise.goals.includes(goal))
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)));
  return new Set(matches.map(({ exercise }) => exercise.id));
}
