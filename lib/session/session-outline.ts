import type { ParseKeys } from 'i18next';

import { findExercise } from '@/content/exercises';
import type { EquipmentId, Exercise, TrainingSetting } from '@/content/types';
import type { LogSource } from '@/db/column-types';
import type { PlanItem } from '@/db/records';

/** A session that can be started: the default one, a planned one or one from the program. */
export interface SessionOutline {
  source: LogSource;
  programSessionId: string | null;
  setting: TrainingSetting | null;
  items: PlanItem[];
}

export function toDefaultItem(exercise: Exercise): PlanItem {
  return { exerciseId: exercise.id, reps: exercise.defaultReps, holdSeconds: exercise.holdSeconds };
}

/** Pairs each item with its exercise, and omits items whose exercise is not in this release. */
export function resolveItems(items: readonly PlanItem[]): { item: PlanItem; exercise: Exercise }[] {
  return items.flatMap((item) => {
    const exercise = findExercise(item.exerciseId);
    return exercise ? [{ item, exercise }] : [];
  });
}

/** Scales each exercise's estimate to the item's reps and hold. */
export function estimateMinutes(items: readonly PlanItem[]): number {
  let totalSeconds = 0;
  for (const { item, exercise } of resolveItems(items)) {
    const overheadSeconds = (exercise.minutes * 60) / exercise.defaultReps - exercise.holdSeconds;
    totalSeconds += item.reps * (overheadSeconds + (item.holdSeconds || exercise.holdSeconds));
  }
  return Math.max(1, Math.round(totalSeconds / 60));
}

export function listEquipment({ items, setting }: SessionOutline): EquipmentId[] {
  const equipment = new Set(resolveItems(items).flatMap(({ exercise }) => exercise.equipment));
  if (setting === 'road') equipment.add('reflective-gear');
  return [...equipment];
}

/** Keys of the texts that describe the poles and cones to lay out. */
export function listLayoutKeys({ items }: SessionOutline): ParseKeys[] {
  return [...new Set(resolveItems(items).flatMap(({ exercise }) => exercise.layoutKey ?? []))];
}

export function omitExercises(
  outline: SessionOutline,
  exerciseIds: readonly string[],
): SessionOutline {
  return {
    ...outline,
    items: outline.items.filter((item) => !exerciseIds.includes(item.exerciseId)),
  };
}
