import { screen } from '@testing-library/react-native';

import { killAndRelaunch, startPlannedSession } from '@/test/support/device';
import { buildPlanItem } from '@/test/support/records';
import {
  advanceSeconds,
  enterText,
  listLogRows,
  openTab,
  press,
  selectOption,
} from '@/test/support/user-actions';

const ITEMS = [buildPlanItem('rein-back', 4, 0), buildPlanItem('head-lowering', 3, 10)];
const EXPECTED_ROW =
  'Mood 4 of 5: Relaxed. Tue, 12 Jan 2027. 12:00 · 1 min. Rein-back ×2, Head lowering ×1. Calm';

const ACTIONS = [
  { name: 'the first rep', run: () => press('Count a rep') },
  { name: 'the second rep', run: () => press('Count a rep') },
  { name: 'Next', run: () => press('Next') },
  { name: 'a timed rep', run: () => press('Start').then(() => advanceSeconds(12)) },
  { name: 'Finish', run: () => press('Finish') },
  { name: 'choosing the mood', run: () => selectOption(/^Mood 4/) },
  { name: 'typing the note', run: () => enterText('Notes', 'Calm') },
  { name: 'Save', run: () => press('Save') },
];

async function resumeIfOffered() {
  const isOffered = screen.queryByText('Resume session') !== null;
  if (isOffered) await press('Resume session');
  return isOffered;
}

it.each(ACTIONS)(
  'logs every rep exactly once when the app is killed after $name',
  async (lastAction) => {
    const device = await startPlannedSession(ITEMS);

    for (const action of ACTIONS) {
      await action.run();
      if (action === lastAction) {
        await killAndRelaunch(device);
        await resumeIfOffered();
      }
    }
    await openTab('Logbook');

    expect(listLogRows()).toEqual([EXPECTED_ROW]);
    expect(device.sqlite.readRows('unfinished_sessions')).toEqual([]);
  },
);

it.each([
  'begin',
  'insert into "session_logs"',
  'insert into "log_items"',
  'delete from "unfinished_sessions"',
  'commit',
])(
  'logs the session exactly once when the app is killed right after the statement %p',
  async (statement) => {
    const device = await startPlannedSession(ITEMS);
    device.sqlite.shouldFail = (sql) => {
      if (sql.startsWith(statement)) device.processId += 1;
      return false;
    };
    for (const action of ACTIONS) await action.run();
    device.sqlite.shouldFail = () => false;

    await killAndRelaunch(device);
    if (await resumeIfOffered()) await press('Save');
    await openTab('Logbook');

    expect(listLogRows()).toEqual([EXPECTED_ROW]);
  },
);
