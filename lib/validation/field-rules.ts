import { isExists } from 'date-fns/isExists';
import type { ParseKeys } from 'i18next';
import { z } from 'zod/v3';

import { LIMITS } from '@/constants/limits';

// A rule's error message is a translation key, which the field translates.

type TextRule<Output> = z.ZodType<Output, z.ZodTypeDef, string>;

/** Counts code points, as SQLite's length() does, so an emoji is one character. */
function fitsLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  return text.length <= maxLength * 2 && [...text].length <= maxLength;
}

export function createTextRule(maxLength: number, message: ParseKeys): TextRule<string> {
  return z
    .string()
    .trim()
    .refine((text) => fitsLength(text, maxLength), message);
}

export function createIntegerRule(
  minimum: number,
  maximum: number,
  message: ParseKeys,
): z.ZodNumber {
  return z.number({ message }).int(message).min(minimum, message).max(maximum, message);
}

/** Returns NaN unless `text` is decimal digits, optionally surrounded by white space. */
export function parseInteger(text: string): number {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}

/** Applies `rule` to the text of a numeric input. */
export function createIntegerInputRule(rule: z.ZodNumber): TextRule<number> {
  return z.string().transform(parseInteger).pipe(rule);
}

/** An optional free text. Blank input becomes `null`. */
export const noteRule = createTextRule(LIMITS.maxNoteLength, 'validation.noteTooLong').transform(
  (text) => text || null,
);

export const idRule = z.string().min(1).max(64);

export const localDateRule = z
  .string()
  .regex(/^\d{4}-\d{2}-\d{2}$/)
  .refine((date) => {
    const [year, month, day] = date.split('-').map(Number);
    return isExists(year, month - 1, day);
  });

export const localTimeRule = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

const LATEST_INSTANT = Date.UTC(9999, 0);

export const instantRule = z.number().int().min(0).max(LATEST_INSTANT);
