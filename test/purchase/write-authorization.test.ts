import { WINTER_PROGRAM } from '@/content/winter-program';
import { AccessDeniedError } from '@/lib/access/access-queries';
import { createHorse, updateHorse } from '@/lib/horses/horse-writes';
import { deleteLog, saveLog } from '@/lib/logs/log-writes';
import { savePlanDays } from '@/lib/plan/plan-writes';
import { outlineProgramSession } from '@/lib/program/program-rules';
import { setReminderEnabled } from '@/lib/reminders/reminder-writes';
import { startSession } from '@/lib/session/session-writes';
import { createTestDatabase } from '@/test/support/database';
import { buildHorse, buildLog, buildPlanDay, TWO_HORSES } from '@/test/support/records';

const [FREE_HORSE, EXTRA_HORSE] = TWO_HORSES;
const EXTRA_HORSE_LOG = buildLog('2027-01-11T18:00', { horseId: EXTRA_HORSE.id });
const [FREE_OUTLINE, , , LOCKED_OUTLINE] = WINTER_PROGRAM.sessions.map(outlineProgramSession);

it.each([
  ['create another horse', (database) => createHorse(database, buildHorse())],
  ['edit an extra horse', (database) => updateHorse(database, EXTRA_HORSE.id, { name: 'Renamed' })],
  ['train an extra horse', (database) => startSession(database, EXTRA_HORSE.id, FREE_OUTLINE)],
  ["edit an extra horse's log", (database) => saveLog(database, EXTRA_HORSE_LOG)],
  ["delete an extra horse's log", (database) => deleteLog(database, EXTRA_HORSE_LOG)],
  [
    'start a session of week 2',
    (database) => startSession(database, FREE_HORSE.id, LOCKED_OUTLINE),
  ],
  ['plan a day', (database) => savePlanDays(database, FREE_HORSE.id, [buildPlanDay('2027-01-13')])],
  ['enable a reminder', (database) => setReminderEnabled(database, FREE_HORSE.id, 30, true)],
])('refuses to %s without the full version', async (_description, write) => {
  const { database } = await createTestDatabase({ horses: TWO_HORSES, logs: [EXTRA_HORSE_LOG] });

  await expect(write(database)).rejects.toThrow(AccessDeniedError);
});
