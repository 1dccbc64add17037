import { z } from 'zod/v3';

import { TRAINING_SETTINGS } from '@/content/types';
import { LANGUAGES } from '@/lib/i18n/languages';
import { instantRule } from '@/lib/validation/field-rules';

const settingsSchema = z.object({
  /** `null` follows the device. */
  language: z.enum(LANGUAGES).nullable(),
  disclaimerAcceptedAt: instantRule.nullable(),
  ttsEnabled: z.boolean(),
  handsFree: z.boolean(),
  /** Filters the default session. `null` means anywhere. */
  trainingSetting: z.enum(TRAINING_SETTINGS).nullable(),
  lastBackupAt: instantRule.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  disclaimerAcceptedAt: null,
  ttsEnabled: true,
  handsFree: false,
  trainingSetting: null,
  lastBackupAt: null,
};

/** Keeps each valid setting and drops the rest, so one corrupt value does not reset the others. */
export const storedSettingsSchema = z.record(z.unknown()).transform((stored): Partial<Settings> => {
  const validEntries = Object.entries(settingsSchema.shape)
    .filter(([key, rule]) => rule.safeParse(stored[key]).success)
    .map(([key]) => [key, stored[key]]);
  return Object.fromEntries(validEntries);
});
