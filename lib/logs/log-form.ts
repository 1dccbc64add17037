import { z } from 'zod/v3';

import { LIMITS } from '@/constants/limits';
import type { Exercise } from '@/content/types';
import { MOODS, type LogDraft, type Mood } from '@/db/column-types';
import type { SessionLog } from '@/db/records';
import { toInstant, toLocalDate, toLocalTime } from '@/lib/dates/local-date';
import {
  createIntegerInputRule,
  createIntegerRule,
  idRule,
  localDateRule,
  localTimeRule,
  noteRule,
} from '@/lib/validation/field-rules';

/** What the log form starts from: a stored log, or a new one that has no mood yet. */
export type InitialLog = Omit<SessionLog, 'mood'> & { mood: Mood | null };

type LogTimestamp = Pick<SessionLog, 'date' | 'localDate' | 'localTime'>;

export const moodRule = z.custom<Mood>((mood) => MOODS.includes(mood), {
  message: 'validation.moodRequired',
  fatal: false,
});

export const repsDoneRule = createIntegerRule(0, LIMITS.maxReps, 'validation.repsDone');

const logFieldsSchema = z.object({
  localDate: localDateRule,
  localTime: localTimeRule,
  durationMinutes: createIntegerInputRule(
    createIntegerRule(1, LIMITS.maxDurationMinutes, 'validation.duration'),
  ),
  mood: moodRule,
  notes: noteRule,
  items: z
    .array(
      z.object({
        exerciseId: idRule,
        repsDone: createIntegerInputRule(repsDoneRule),
        skipped: z.boolean(),
      }),
    )
    .max(LIMITS.maxItemCount, 'validation.tooManyExercises'),
});

/** Rounds to whole minutes, and never to zero. */
export function toDurationMinutes(durationSec: number): number {
  return Math.max(1, Math.round(durationSec / 60));
}

export function toLogTimestamp(instant: number): LogTimestamp {
  return { date: instant, localDate: toLocalDate(instant), localTime: toLocalTime(instant) };
}

export function createManualLog(id: string, horseId: string, now: number): InitialLog {
  return {
    id,
    horseId,
    ...toLogTimestamp(now),
    durationSec: 20 * 60,
    source: 'manual',
    programSessionId: null,
    mood: null,
    notes: null,
    items: [],
  };
}

export function toDraftItem(exercise: Exercise): LogDraft['items'][number] {
  return { exerciseId: exercise.id, repsDone: String(exercise.defaultReps), skipped: false };
}

export function toLogDraft(log: InitialLog): LogDraft {
  return {
    localDate: log.localDate,
    localTime: log.localTime,
    durationMinutes: String(toDurationMinutes(log.durationSec)),
    mood: log.mood,
    notes: log.notes ?? '',
    items: log.items.map((item) => ({ ...item, repsDone: String(item.repsDone) })),
  };
}

/**
 * Validates a draft and merges it into `initialLog`. The exact instant and duration are kept
 * unless their fields were edited, so saving in another time zone does not move the entry.
 */
export function createLogFormSchema(
  initialLog: InitialLog,
): z.ZodType<SessionLog, z.ZodTypeDef, LogDraft> {
  return logFieldsSchema.transform(({ durationMinutes, ...fields }, context) => {
    const log = { ...initialLog, ...fields };
    if (durationMinutes !== toDurationMinutes(initialLog.durationSec)) {
      log.durationSec = durationMinutes * 60;
    }
    if (log.localDate !== initialLog.localDate || log.localTime !== initialLog.localTime) {
      log.date = toInstant(log.localDate, log.localTime).getTime();
      if (log.date > Date.now()) {
        context.addIssue({ code: 'custom', path: ['localDate'], message: 'validation.futureDate' });
      }
    }
    return log;
  });
}
