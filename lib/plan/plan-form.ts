import { z } from 'zod/v3';

import { LIMITS } from '@/constants/limits';
import type { PlanDayType } from '@/db/column-types';
import type { PlanDay, PlanItem } from '@/db/records';
import type { LocalTime } from '@/lib/dates/local-date';
import {
  createIntegerInputRule,
  createIntegerRule,
  idRule,
  localTimeRule,
} from '@/lib/validation/field-rules';

export const repsRule = createIntegerRule(1, LIMITS.maxReps, 'validation.reps');
export const holdSecondsRule = createIntegerRule(0, LIMITS.maxHoldSeconds, 'validation.hold');

interface PlanItemFormValues {
  exerciseId: string;
  reps: string;
  holdSeconds: string;
}

export interface PlanDayFormValues {
  type: PlanDayType | 'empty';
  time: LocalTime | null;
  /** Not editable. It is kept for as long as the day remains a session. */
  programSessionId: string | null;
  items: PlanItemFormValues[];
}

export interface PlanDayFormResult {
  /** `null` means that the day has no plan. */
  content: Pick<PlanDay, 'type' | 'time' | 'programSessionId' | 'items'> | null;
}

const sessionDaySchema = z.object({
  type: z.literal('session'),
  time: localTimeRule.nullable(),
  programSessionId: idRule.nullable(),
  items: z
    .array(
      z.object({
        exerciseId: idRule,
        reps: createIntegerInputRule(repsRule),
        holdSeconds: createIntegerInputRule(holdSecondsRule),
      }),
    )
    .min(1, 'validation.exerciseRequired')
    .max(LIMITS.maxItemCount, 'validation.tooManyExercises'),
});

// The exercises are hidden for the other types, so their values are not validated.
const otherDaySchema = sessionDaySchema.extend({
  type: z.enum(['rest', 'riding', 'empty']),
  items: z.array(z.custom<PlanItemFormValues>()),
});

export const planDayFormSchema: z.ZodType<PlanDayFormResult, z.ZodTypeDef, PlanDayFormValues> = z
  .discriminatedUnion('type', [sessionDaySchema, otherDaySchema])
  .transform((day) => {
    if (day.type === 'session') return { content: day };
    if (day.type === 'empty') return { content: null };
    return { content: { type: day.type, time: null, programSessionId: null, items: [] } };
  });

export function toPlanItemFormValues(item: PlanItem): PlanItemFormValues {
  return { ...item, reps: String(item.reps), holdSeconds: String(item.holdSeconds) };
}

/** `defaultItems` prefill the exercise list of a day that is not yet a session. */
export function toPlanDayFormValues(
  day: PlanDay | null,
  defaultItems: readonly PlanItem[],
): PlanDayFormValues {
  const items = day?.type === 'session' ? day.items : defaultItems;
  return {
    type: day?.type ?? 'empty',
    time: day?.time ?? null,
    programSessionId: day?.programSessionId ?? null,
    items: items.map(toPlanItemFormValues),
  };
}
