import * as fc from 'fast-check';

import { GOAL_IDS } from '@/content/types';
import { LOG_SOURCES, MOODS, PLAN_DAY_TYPES, REMINDER_OFFSETS } from '@/db/column-types';
import { addLocalDays } from '@/lib/dates/local-date';
import { createHorse, updateHorse } from '@/lib/horses/horse-writes';
import { saveLog } from '@/lib/logs/log-writes';
import { savePlanDays } from '@/lib/plan/plan-writes';
import { setReminderEnabled } from '@/lib/reminders/reminder-writes';
import { createBackup } from '@/lib/transfer/create-backup';
import { readBackup } from '@/lib/transfer/read-backup';
import { restoreRecords } from '@/lib/transfer/restore-backup';
import { createTestDatabase } from '@/test/support/database';
import { PROPERTY_OPTIONS } from '@/test/support/property-options';
import { buildLog, buildPlanDay } from '@/test/support/records';

const text = fc
  .oneof(
    fc.string({ unit: 'grapheme', maxLength: 8 }),
    fc.string(),
    fc.constantFrom('007', 'null', '{"a":1}', 'a\r\n"b"\\'),
  )
  .map((value) => value.trim())
  .filter((value) => value !== '');
const date = fc.nat(900).map((offset) => addLocalDays('2025-06-01', offset));
const exerciseId = fc.constantFrom('rein-back', 'pole-l', 'retired-exercise');
const programSessionId = fc.constantFrom(null, 'winter-w2-s1');

const history = fc.record({
  profile: fc.record({
    name: text,
    birthYear: fc.option(fc.integer({ min: 1990, max: 2026 })),
    goals: fc.subarray([...GOAL_IDS]),
    limitations: fc.option(text),
    vetNote: fc.option(text),
    healthFlag: fc.boolean(),
  }),
  preferences: fc.record({
    warmUpFirst: fc.boolean(),
    excludedExerciseIds: fc.uniqueArray(exerciseId),
  }),
  logs: fc.array(
    fc.record({
      localDate: date,
      durationSec: fc.nat(36_000),
      source: fc.constantFrom(...LOG_SOURCES),
      programSessionId,
      mood: fc.constantFrom(...MOODS),
      notes: fc.option(text),
      items: fc.array(fc.record({ exerciseId, repsDone: fc.nat(50), skipped: fc.boolean() }), {
        maxLength: 12,
      }),
    }),
  ),
  planDays: fc.array(
    fc.record({ date, type: fc.constantFrom(...PLAN_DAY_TYPES), programSessionId }),
  ),
  reminders: fc.array(fc.tuple(fc.constantFrom(...REMINDER_OFFSETS), fc.boolean())),
});

async function writeHistory(database, { profile, preferences, logs, planDays, reminders }) {
  const horseId = await createHorse(database, profile);
  await updateHorse(database, horseId, preferences);
  for (const log of logs)
    await saveLog(database, buildLog(`${log.localDate}T18:00`, { ...log, horseId }));
  for (const day of planDays) await savePlanDays(database, horseId, [buildPlanDay(day.date, day)]);
  for (const [offset, enabled] of reminders)
    await setReminderEnabled(database, horseId, offset, enabled);
}

it('restores any history on an empty install to identical tables', async () => {
  const property = fc.asyncProperty(fc.array(history, { maxLength: 3 }), async (histories) => {
    const source = await createTestDatabase({ isPurchased: true, horses: [] });
    const target = await createTestDatabase({ horses: [] });
    for (const horseHistory of histories) await writeHistory(source.database, horseHistory);

    const bytes = Buffer.from((await createBackup(source.database, {}, () => {})).text);
    const backup = await readBackup({
      sizeBytes: bytes.length,
      readBytes: async () => new Uint8Array(bytes),
    });
    await restoreRecords(target.database, backup, () => {});

    expect(target.sqlite.readAllTables()).toEqual({
      ...source.sqlite.readAllTables(),
      entitlements: [],
    });
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 40 });
});
