import { z } from 'zod/v3';

import { LIMITS } from '@/constants/limits';
import {
  LOG_SOURCES,
  PLAN_DAY_TYPES,
  REMINDER_OFFSETS,
  type ReminderOffset,
} from '@/db/column-types';
import { birthYearRule, goalsRule, horseNameRule } from '@/lib/horses/horse-form';
import { moodRule, repsDoneRule } from '@/lib/logs/log-form';
import { holdSecondsRule, repsRule } from '@/lib/plan/plan-form';
import { storedSettingsSchema } from '@/lib/settings/settings-schema';
import {
  idRule,
  instantRule,
  localDateRule,
  localTimeRule,
  noteRule,
} from '@/lib/validation/field-rules';

export const BACKUP_FORMAT = 'kavio-backup';
export const BACKUP_VERSION = 1;

const horseSchema = z.object({
  id: idRule,
  name: horseNameRule,
  birthYear: birthYearRule.nullable(),
  goals: goalsRule,
  limitations: noteRule.nullable(),
  vetNote: noteRule.nullable(),
  healthFlag: z.boolean(),
  createdAt: instantRule,
  isActive: z.boolean(),
  warmUpFirst: z.boolean(),
  excludedExerciseIds: z.array(idRule),
});

const planDaySchema = z
  .object({
    id: idRule,
    horseId: idRule,
    date: localDateRule,
    type: z.enum(PLAN_DAY_TYPES),
    time: localTimeRule.nullable(),
    programSessionId: idRule.nullable(),
    items: z
      .array(z.object({ exerciseId: idRule, reps: repsRule, holdSeconds: holdSecondsRule }))
      .max(LIMITS.maxItemCount),
  })
  .refine((day) => (day.type === 'session' ? day.items.length > 0 : day.items.length === 0), {
    path: ['items'],
  });

const logSchema = z.object({
  id: idRule,
  horseId: idRule,
  date: instantRule,
  localDate: localDateRule,
  localTime: localTimeRule,
  durationSec: z
    .number()
    .int()
    .min(0)
    .max(LIMITS.maxDurationMinutes * 60),
  source: z.enum(LOG_SOURCES),
  programSessionId: idRule.nullable(),
  mood: moodRule,
  notes: noteRule.nullable(),
  items: z
    .array(z.object({ exerciseId: idRule, repsDone: repsDoneRule, skipped: z.boolean() }))
    .max(LIMITS.maxItemCount),
});

const reminderSchema = z.object({
  id: idRule,
  horseId: idRule,
  offsetMin: z.custom<ReminderOffset>((offset) => REMINDER_OFFSETS.includes(offset)),
  enabled: z.boolean(),
});

/** The properties that every version of the format has. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.coerce.number().int().min(1),
});

export const backupSchema = backupHeaderSchema.extend({
  createdAt: instantRule,
  settings: storedSettingsSchema,
  horses: z.array(horseSchema),
  planDays: z.array(planDaySchema),
  logs: z.array(logSchema),
  reminders: z.array(reminderSchema),
});

export type Backup = z.output<typeof backupSchema>;

export const RECORD_KINDS = ['horses', 'logs', 'planDays', 'reminders'] as const;
export type BackupRecords = Pick<Backup, (typeof RECORD_KINDS)[number]>;

/** A horse has at most one plan day per date. */
export function getPlanDayKey(day: { horseId: string; date: string }): string {
  return `${day.horseId}/${day.date}`;
}

/** A horse has at most one reminder per offset. */
export function getReminderKey(reminder: { horseId: string; offsetMin: number }): string {
  return `${reminder.horseId}/${reminder.offsetMin}`;
}
