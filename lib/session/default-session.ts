import { millisecondsInDay } from 'date-fns/constants';

import { EXERCISES, getExercise } from '@/content/exercises';
import {
  EXERCISE_PHASES,
  GOAL_IDS,
  type Exercise,
  type GoalId,
  type TrainingSetting,
} from '@/content/types';
import type { Horse } from '@/db/records';
import type { LocalDate } from '@/lib/dates/local-date';

import { toDefaultItem, type SessionOutline } from './session-outline';

const EXERCISE_COUNT = 5;
const WARM_UP = getExercise('walk-warm-up');

/** A prime above any combination count, so consecutive days select different combinations. */
const DAILY_STRIDE = 7919;

export interface DefaultSession extends SessionOutline {
  /** The warm-up is not among the five exercises, and `warmUpFirst` decides if it precedes them. */
  isWarmUpOptional: boolean;
}

function listCombinations(exercises: readonly Exercise[], size: number): Exercise[][] {
  if (size === 0) return [[]];
  return exercises.flatMap((first, index) =>
    listCombinations(exercises.slice(index + 1), size - 1).map((rest) => [first, ...rest]),
  );
}

function coversGoal(exercises: readonly Exercise[], goal: GoalId): boolean {
  return exercises.some((exercise) => exercise.goals.includes(goal));
}

/** Lists every valid selection of five from more than five `candidates`. */
function listSelections(candidates: readonly Exercise[], goals: readonly GoalId[]): Exercise[][] {
  const matches = candidates.filter((exercise) =>
    goals.some((goal) => exercise.goals.includes(goal)),
  );
  const hasEnoughMatches = matches.length >= EXERCISE_COUNT;
  const required = hasEnoughMatches ? matches.filter((exercise) => exercise === WARM_UP) : matches;
  const optional = (hasEnoughMatches ? matches : candidates).filter(
    (exercise) => exercise !== WARM_UP && !required.includes(exercise),
  );
  const coverableGoals = goals.filter((goal) => coversGoal(matches, goal));

  return listCombinations(optional, EXERCISE_COUNT - required.length)
    .map((combination) => [...required, ...combination])
    .filter((selection) => coverableGoals.every((goal) => coversGoal(selection, goal)));
}

function selectExercises(
  candidates: Exercise[],
  goals: readonly GoalId[],
  date: LocalDate,
): Exercise[] {
  if (candidates.length <= EXERCISE_COUNT) return candidates;
  const selections = listSelections(candidates, goals);
  // Date.parse reads a date-only string as midnight UTC, so the quotient is an integer.
  const dayNumber = Date.parse(date) / millisecondsInDay;
  return selections[(dayNumber * DAILY_STRIDE) % selections.length];
}

/** Builds the session for a day without a plan. A `setting` of `null` means anywhere. */
export function buildDefaultSession(
  horse: Pick<Horse, 'goals' | 'excludedExerciseIds' | 'warmUpFirst'>,
  date: LocalDate,
  setting: TrainingSetting | null,
): DefaultSession {
  const candidates = EXERCISES.filter(
    (exercise) =>
      exercise.free &&
      // Passive stretches must not be done daily.
      exercise.phase !== 'passive-stretch' &&
      !horse.excludedExerciseIds.includes(exercise.id) &&
      (setting === null || exercise.setting.includes(setting)),
  );
  const selection = selectExercises(
    candidates,
    horse.goals.length > 0 ? horse.goals : GOAL_IDS,
    date,
  );
  const exercises = EXERCISE_PHASES.flatMap((phase) =>
    candidates.filter((exercise) => exercise.phase === phase && selection.includes(exercise)),
  );

  const isWarmUpOptional = candidates.includes(WARM_UP) && !exercises.includes(WARM_UP);
  if (isWarmUpOptional && horse.warmUpFirst) exercises.unshift(WARM_UP);

  return {
    source: 'today',
    programSessionId: null,
    setting,
    items: exercises.map(toDefaultItem),
    isWarmUpOptional,
  };
}
