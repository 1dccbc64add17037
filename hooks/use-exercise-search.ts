import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExerciseId, GoalId } from '@/content/types';
import { buildSearchIndex, searchExercises } from '@/lib/library/exercise-search';

export interface ExerciseSearch {
  query: string;
  setQuery: (query: string) => void;
  goal: GoalId | null;
  setGoal: (goal: GoalId | null) => void;
  matchingIds: ReadonlySet<ExerciseId>;
}

export function useExerciseSearch(): ExerciseSearch {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [goal, setGoal] = useState<GoalId | null>(null);
  const index = useMemo(() => buildSearchIndex(t), [t]);
  return { query, setQuery, goal, setGoal, matchingIds: searchExercises(index, query, goal) };
}
