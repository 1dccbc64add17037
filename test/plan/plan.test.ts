import { screen } from '@testing-library/react-native';

import { startApp, TODAY } from '@/test/support/device';
import { buildLog, buildPlanDay, buildPlanItem } from '@/test/support/records';
import {
  enterText,
  listLabels,
  openTab,
  press,
  pressInOrder,
  selectOption,
} from '@/test/support/user-actions';

const TODAY_CARD = /^Tue 12 Jan/;
const TWELVE_ITEMS = Array.from({ length: 12 }, () => buildPlanItem('rein-back', 4, 0));

async function openPlan(options) {
  const device = await startApp({ isPurchased: true, ...options });
  await openTab('Plan');
  return device;
}

describe('the week grid', () => {
  it('runs from Monday to Sunday and marks logged days', async () => {
    await openPlan({
      planDays: [buildPlanDay('2027-01-11'), buildPlanDay('2027-01-17', { type: 'riding' })],
      logs: [buildLog('2027-01-11T18:00')],
    });

    expect(listLabels(/^\w+ \d+ Jan,/)).toEqual([
      'Mon 11 Jan, Session, 18:00 · 1 exercise, Done',
      'Tue 12 Jan, No plan',
      'Wed 13 Jan, No plan',
      'Thu 14 Jan, No plan',
      'Fri 15 Jan, No plan',
      'Sat 16 Jan, No plan',
      'Sun 17 Jan, Riding',
    ]);
  });

  it('numbers the week across New Year as ISO week 53', async () => {
    await openPlan();

    await pressInOrder('Previous week', 'Previous week');

    expect(screen.getByText('Week 53')).toBeVisible();
  });
});

describe('the day editor', () => {
  async function editToday(items) {
    const device = await openPlan({ planDays: items ? [buildPlanDay(TODAY, { items })] : [] });
    await press(TODAY_CARD);
    return device;
  }

  it('prefills a new session with the default session', async () => {
    await editToday();

    await selectOption('Session');
    await press('Save');

    expect(screen.getByLabelText('Tue 12 Jan, Session, 17:00 · 5 exercises')).toBeVisible();
  });

  it('saves a chosen time', async () => {
    await editToday([buildPlanItem('rein-back', 4, 0)]);

    await press('Time: 18:00');
    await selectOption('07');
    await selectOption('45');
    await pressInOrder('OK', 'Save');

    expect(screen.getByText('07:45 · 1 exercise')).toBeVisible();
  });

  it('changes the order, reps and hold that Today shows', async () => {
    await editToday([buildPlanItem('rein-back', 4, 0), buildPlanItem('belly-lift', 4, 5)]);

    await enterText('Reps: Belly lift', '50');
    await enterText('Hold (s): Belly lift', '120');
    await pressInOrder('Move up: Belly lift', 'Save');
    await openTab('Today');

    expect(listLabels(/^(Belly lift|Rein-back),/)).toEqual([
      'Belly lift, 50 × 120 s',
      'Rein-back, 4 reps',
    ]);
  });

  it.each([
    ['Reps: Rein-back', '0', 'Enter a whole number from 1 to 50.'],
    ['Reps: Rein-back', '51', 'Enter a whole number from 1 to 50.'],
    ['Hold (s): Rein-back', '121', 'Enter whole seconds from 0 to 120.'],
    ['Hold (s): Rein-back', '-1', 'Enter whole seconds from 0 to 120.'],
  ])('refuses %s of %s', async (label, text, message) => {
    await editToday([buildPlanItem('rein-back', 4, 0)]);

    await enterText(label, text);
    await press('Save');

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it('refuses a session without exercises', async () => {
    await editToday([buildPlanItem('rein-back', 4, 0)]);

    await pressInOrder('Remove: Rein-back', 'Save');

    expect(screen.getByText('Add at least one exercise.')).toBeVisible();
  });

  it('refuses a 13th exercise', async () => {
    await editToday(TWELVE_ITEMS);

    await press('Add exercises');

    expect(screen.getByText('A session can have at most 12 exercises.')).toBeVisible();
  });

  it('refuses a selection that would exceed 12 exercises', async () => {
    await editToday(TWELVE_ITEMS.slice(1));

    await press('Add exercises');
    await press('Belly lift', 'checkbox');
    await press('Pole L', 'checkbox');

    expect(screen.getByText('A session can have at most 12 exercises.')).toBeVisible();
    expect(screen.getByLabelText('Add (2)')).toBeDisabled();
  });

  it('empties a day, whatever its hidden exercise fields hold', async () => {
    const device = await editToday([buildPlanItem('rein-back', 4, 0)]);
    await enterText('Reps: Rein-back', '');

    await selectOption('No plan');
    await press('Save');

    expect(device.sqlite.readAllTables()).toMatchObject({ plan_days: [], plan_items: [] });
  });
});

describe('Copy to next week', () => {
  it('keeps the weekday and the clock time across the start of summer time', async () => {
    await openPlan({ now: '2027-03-23T12:00', planDays: [buildPlanDay('2027-03-27')] });

    await pressInOrder('Copy to next week', 'Next week');

    expect(screen.getByLabelText('Sat 3 Apr, Session, 18:00 · 1 exercise')).toBeVisible();
  });

  it('drops the program session id from the copy', async () => {
    const device = await openPlan({
      planDays: [buildPlanDay(TODAY, { programSessionId: 'winter-w1-s1' })],
    });

    await press('Copy to next week');

    expect(device.sqlite.readRows('plan_days')).toContainEqual(
      expect.objectContaining({ date: '2027-01-19', program_session_id: null }),
    );
  });

  it('replaces a planned week after confirmation', async () => {
    const device = await openPlan({ planDays: [buildPlanDay(TODAY), buildPlanDay('2027-01-22')] });

    await pressInOrder('Copy to next week', 'Replace');

    expect(
      device.sqlite
        .readRows('plan_days')
        .map(({ date }) => date)
        .sort(),
    ).toEqual([TODAY, '2027-01-19']);
  });
});

describe('Add to plan day', () => {
  async function addToToday(planDay) {
    const device = await startApp({ isPurchased: true, planDays: [planDay] });
    await openTab('Library');
    await pressInOrder('Pole L', 'Add to plan day', TODAY_CARD);
    return device;
  }

  it('appends the exercise to a session', async () => {
    const device = await addToToday(buildPlanDay(TODAY));

    expect(device.sqlite.readRows('plan_items')).toMatchObject([
      { exercise_id: 'head-lowering' },
      { exercise_id: 'pole-l', reps: 2 },
    ]);
  });

  it('turns a rest day into a session after confirmation', async () => {
    const device = await addToToday(buildPlanDay(TODAY, { type: 'rest' }));

    await press('Replace');

    expect(device.sqlite.readRows('plan_days')).toMatchObject([{ type: 'session' }]);
  });

  it('refuses a 13th exercise', async () => {
    await addToToday(buildPlanDay(TODAY, { items: TWELVE_ITEMS }));

    expect(screen.getByText('A session can have at most 12 exercises.')).toBeVisible();
  });
});
