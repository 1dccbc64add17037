export const PLAN_DAY_TYPES = ['session', 'rest', 'riding'] as const;
export type PlanDayType = (typeof PLAN_DAY_TYPES)[number];

/** `manual` marks an entry written by hand. */
export const LOG_SOURCES = ['today', 'plan', 'program', 'manual'] as const;
export type LogSource = (typeof LOG_SOURCES)[number];

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const REMINDER_OFFSETS = [15, 30, 60, 120] as const;
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];

export const LOCK_REASONS = ['revoked', 'absent'] as const;

// The next two shapes are stored as JSON: changing either needs a migration.

export interface SessionStep {
  exerciseId: string;
  reps: number;
  holdSeconds: number;
  repsDone: number;
  /** True until a rep is counted or the step is left with Next. */
  skipped: boolean;
  /** Marked "not for this horse" when the runner was last opened. */
  excluded: boolean;
}

/** The log form's values as typed, before validation. */
export interface LogDraft {
  localDate: string;
  localTime: string;
  durationMinutes: string;
  mood: Mood | null;
  notes: string;
  items: { exerciseId: string; repsDone: string; skipped: boolean }[];
}
