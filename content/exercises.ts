import type { ParseKeys } from 'i18next';

import { FREE_EXERCISES } from './free-exercises';
import { FULL_VERSION_EXERCISES } from './full-version-exercises';
import type { EquipmentId, Exercise, ExerciseDefinition, ExerciseId } from './types';

const BASE_EQUIPMENT: readonly EquipmentId[] = ['helmet', 'gloves', 'halter', 'lead-rope'];

function buildExercise(definition: ExerciseDefinition, free: boolean): Exercise {
  const { extraEquipment, stepCount, stopSigns, ...properties } = definition;
  const { id } = definition;
  return {
    ...properties,
    free,
    equipment: [...BASE_EQUIPMENT, ...extraEquipment],
    drawingAsset: id,
    titleKey: `exercises.${id}.title`,
    purposeKey: `exercises.${id}.purpose`,
    repMeaningKey: `exercises.${id}.repMeaning`,
    settingNoteKey: `exercises.${id}.settingNote`,
    stepKeys: Array.from(
      { length: stepCount },
      (_, index) => `exercises.${id}.steps.${index + 1}` as ParseKeys,
    ),
    stopSignKeys: stopSigns.map((stopSign) => `stopSigns.${stopSign}` as const),
  };
}

export const EXERCISES: readonly Exercise[] = [
  ...FREE_EXERCISES.map((definition) => buildExercise(definition, true)),
  ...FULL_VERSION_EXERCISES.map((definition) => buildExercise(definition, false)),
];

const exercisesById = new Map<string, Exercise>(
  EXERCISES.map((exercise) => [exercise.id, exercise]),
);

/** Looks up a stored id, which can name an exercise that this release does not contain. */
export function findExercise(id: string): Exercise | undefined {
  return exercisesById.get(id);
}

export function getExercise(id: ExerciseId): Exercise {
  const exercise = findExercise(id);
  if (!exercise) throw new Error(`Exercise id "${id}" has texts but no definition`);
  return exercise;
}
