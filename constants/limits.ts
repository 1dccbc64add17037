/** Input limits. Validation messages interpolate them by property name. */
export const LIMITS = {
  maxNameLength: 40,
  maxNoteLength: 2000,
  maxHorseAgeYears: 50,
  maxReps: 50,
  maxHoldSeconds: 120,
  maxItemCount: 12,
  maxDurationMinutes: 600,
  maxBackupMegabytes: 50,
} as const;
