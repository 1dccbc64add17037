import * as fc from 'fast-check';

import { createI18n } from '@/lib/i18n/i18n';
import { deleteLog, saveLog } from '@/lib/logs/log-writes';
import { savePlanDays } from '@/lib/plan/plan-writes';
import { createReminderSync } from '@/lib/reminders/reminder-sync';
import { setReminderEnabled } from '@/lib/reminders/reminder-writes';
import { loadSettingsStore } from '@/lib/settings/settings-store';
import { createFakeReminderScheduler } from '@/test/stand-ins/fake-reminder-scheduler';
import { createTestDatabase } from '@/test/support/database';
import { PROPERTY_OPTIONS } from '@/test/support/property-options';
import { buildLog, buildPlanDay, TWO_HORSES } from '@/test/support/records';

const NOW = new Date('2027-01-12T16:40');
const DATES = ['2027-01-11', '2027-01-12', '2027-01-13', '2027-03-28'];
const HORSE_IDS = TWO_HORSES.map(({ id }) => id);
const OFFSETS = [15, 30, 60, 120];

const editArbitrary = fc.record({
  kind: fc.constantFrom('plan', 'plan', 'reminder', 'log'),
  horseId: fc.constantFrom(...HORSE_IDS),
  date: fc.constantFrom(...DATES),
  type: fc.constantFrom('session', 'session', 'rest', 'riding'),
  time: fc.constantFrom(null, '00:30', '18:00'),
  offset: fc.constantFrom(...OFFSETS),
  isRemoval: fc.constantFrom(false, false, true),
});

function applyEdit(database, { kind, horseId, date, type, time, offset, isRemoval }) {
  if (kind === 'reminder') return setReminderEnabled(database, horseId, offset, !isRemoval);
  if (kind === 'plan')
    return savePlanDays(database, horseId, isRemoval ? [] : [buildPlanDay(date, { type, time })], [
      date,
    ]);
  const log = buildLog(`${date}T08:00`, { horseId });
  return isRemoval ? deleteLog(database, log) : saveLog(database, log);
}

/** Derives the notifications from the list of edits alone, without the app's rules. */
function listExpectedNotifications(edits) {
  function findEffectiveEdit(criteria) {
    const edit = edits.findLast((candidate) =>
      Object.entries(criteria).every(([key, value]) => candidate[key] === value),
    );
    return edit?.isRemoval ? undefined : edit;
  }

  const notifications = [];
  for (const horseId of HORSE_IDS) {
    const enabledOffsets = OFFSETS.filter((offset) =>
      findEffectiveEdit({ kind: 'reminder', horseId, offset }),
    );
    for (const date of DATES) {
      const day = findEffectiveEdit({ kind: 'plan', horseId, date });
      if (day?.type !== 'session' || findEffectiveEdit({ kind: 'log', horseId, date })) continue;
      const triggerTimes = enabledOffsets.map(
        (offset) => new Date(`${date}T${day.time ?? '17:00'}`) - offset * 60_000,
      );
      notifications.push(
        ...triggerTimes.filter((time) => time > NOW).map((time) => `${horseId} ${time}`),
      );
    }
  }
  return notifications.sort();
}

it('leaves exactly the expected notifications after any sequence of edits', async () => {
  jest.useFakeTimers({ now: NOW });
  const i18n = createI18n(await loadSettingsStore());

  const property = fc.asyncProperty(
    fc.array(editArbitrary, { minLength: 10, maxLength: 25 }),
    async (edits) => {
      const { database } = await createTestDatabase({ isPurchased: true, horses: TWO_HORSES });
      const scheduler = createFakeReminderScheduler();
      scheduler.state.setState({ permission: 'granted' });
      const reminderSync = createReminderSync(database, scheduler, i18n);

      // As in the app, the next edit does not wait for the rebuild.
      const rebuilds = [];
      for (const edit of edits) {
        await applyEdit(database, edit);
        rebuilds.push(reminderSync.rebuildSchedule());
      }
      await Promise.all(rebuilds);

      const pending = scheduler.state
        .getState()
        .pending.map(({ horseId, date }) => `${horseId} ${date.getTime()}`);
      expect(pending.sort()).toEqual(listExpectedNotifications(edits));
    },
  );
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 40 });
});
