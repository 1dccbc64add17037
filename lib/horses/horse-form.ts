import { z } from 'zod/v3';

import { LIMITS } from '@/constants/limits';
import { GOAL_IDS } from '@/content/types';
import type { Horse } from '@/db/records';
import {
  createIntegerRule,
  createTextRule,
  noteRule,
  parseInteger,
} from '@/lib/validation/field-rules';

export const horseNameRule = createTextRule(LIMITS.maxNameLength, 'validation.nameTooLong').refine(
  (name) => name !== '',
  'validation.nameRequired',
);

export const birthYearRule = createIntegerRule(1900, 9999, 'validation.birthYear');

export const goalsRule = z.array(z.enum(GOAL_IDS)).max(GOAL_IDS.length);

function isRecentYear(year: number): boolean {
  const age = new Date().getFullYear() - year;
  return age >= 0 && age <= LIMITS.maxHorseAgeYears;
}

export const horseFormSchema = z.object({
  name: horseNameRule,
  birthYear: z
    .string()
    .transform((text) => (text.trim() === '' ? null : parseInteger(text)))
    .pipe(birthYearRule.refine(isRecentYear, 'validation.birthYear').nullable()),
  goals: goalsRule,
  limitations: noteRule,
  vetNote: noteRule,
  healthFlag: z.boolean(),
});

export type HorseFormValues = z.input<typeof horseFormSchema>;
export type HorseProfile = z.output<typeof horseFormSchema>;

export function toHorseFormValues(horse?: Horse): HorseFormValues {
  return {
    name: horse?.name ?? '',
    birthYear: horse?.birthYear?.toString() ?? '',
    goals: horse?.goals ?? [],
    limitations: horse?.limitations ?? '',
    vetNote: horse?.vetNote ?? '',
    healthFlag: horse?.healthFlag ?? false,
  };
}
