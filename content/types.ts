import type { ParseKeys } from 'i18next';

import type englishContent from '@/locales/en/content.json';

export const GOAL_IDS = ['topline', 'hindquarters', 'balance', 'suppleness'] as const;
export type GoalId = (typeof GOAL_IDS)[number];

/** Where an exercise can be done. The UI calls this "place". */
export const TRAINING_SETTINGS = ['aisle', 'arena', 'road'] as const;
export type TrainingSetting = (typeof TRAINING_SETTINGS)[number];

/** In the order in which a session runs them. */
export const EXERCISE_PHASES = [
  'warm-up',
  'standing-mobilisation',
  'moving-work',
  'passive-stretch',
] as const;
type ExercisePhase = (typeof EXERCISE_PHASES)[number];

export type EquipmentId =
  | 'helmet'
  | 'gloves'
  | 'halter'
  | 'lead-rope'
  | 'treats'
  | 'schooling-whip'
  | 'poles'
  | 'pole-blocks'
  | 'cones'
  | 'second-person'
  | 'reflective-gear';

export type ExerciseId = keyof typeof englishContent.exercises;
type StopSignId = keyof typeof englishContent.stopSigns;

interface ExerciseProperties {
  id: ExerciseId;
  version: number;
  goals: readonly GoalId[];
  phase: ExercisePhase;
  defaultReps: number;
  /** 0 means that reps are counted manually. */
  holdSeconds: number;
  /** Gap before each hold. 0 means that holds follow each other directly. */
  releaseSeconds: number;
  /** The first half of the reps is done on the left, the second on the right. */
  sided: boolean;
  /** The handler stands within reach of a hind leg. */
  kickingRange: boolean;
  /** Estimated length at `defaultReps` and `holdSeconds`. */
  minutes: number;
  setting: readonly TrainingSetting[];
  /** Describes the poles or cones to lay out before the session. */
  layoutKey?: ParseKeys;
}

export interface ExerciseDefinition extends ExerciseProperties {
  extraEquipment: readonly EquipmentId[];
  stepCount: number;
  stopSigns: readonly StopSignId[];
}

export interface Exercise extends ExerciseProperties {
  free: boolean;
  equipment: readonly EquipmentId[];
  drawingAsset: ExerciseId;
  titleKey: ParseKeys;
  purposeKey: ParseKeys;
  repMeaningKey: ParseKeys;
  settingNoteKey: ParseKeys;
  stepKeys: readonly ParseKeys[];
  stopSignKeys: readonly ParseKeys[];
}

export interface ProgramSession {
  id: string;
  titleKey: ParseKeys;
  week: number;
  order: number;
  freeWeek: boolean;
  setting: TrainingSetting;
  exerciseIds: readonly ExerciseId[];
}

export interface Program {
  id: string;
  titleKey: ParseKeys;
  weeks: number;
  sessions: readonly ProgramSession[];
}
