import { toLogTimestamp } from '@/lib/logs/log-form';

export function buildHorse(overrides = {}) {
  return {
    id: 'birk',
    name: 'Birk',
    birthYear: null,
    // Exactly five free exercises serve this goal, so the default session is the same every day.
    goals: ['topline'],
    limitations: null,
    vetNote: null,
    healthFlag: false,
    createdAt: 1000,
    isActive: true,
    warmUpFirst: false,
    excludedExerciseIds: [],
    ...overrides,
  };
}

export const TWO_HORSES = [
  buildHorse(),
  buildHorse({ id: 'saga', name: 'Saga', createdAt: 2000, isActive: false }),
];

/** `localDateTime` is, for example, '2027-01-12T18:00'. */
export function buildLog(localDateTime, overrides = {}) {
  return {
    id: `log-${overrides.horseId ?? 'birk'}-${localDateTime}`,
    horseId: 'birk',
    ...toLogTimestamp(new Date(localDateTime).getTime()),
    durationSec: 1200,
    source: 'today',
    programSessionId: null,
    mood: 3,
    notes: null,
    items: [{ exerciseId: 'belly-lift', repsDone: 5, skipped: false }],
    ...overrides,
  };
}

export function buildPlanItem(exerciseId, reps, holdSeconds) {
  return { exerciseId, reps, holdSeconds };
}

export function buildPlanDay(date, overrides = {}) {
  const isSession = (overrides.type ?? 'session') === 'session';
  return {
    id: `day-${overrides.horseId ?? 'birk'}-${date}`,
    horseId: 'birk',
    date,
    type: 'session',
    time: isSession ? '18:00' : null,
    programSessionId: null,
    items: isSession ? [buildPlanItem('head-lowering', 3, 10)] : [],
    ...overrides,
  };
}

export function buildReminder(offsetMin, horseId = 'birk') {
  return { id: `reminder-${horseId}-${offsetMin}`, horseId, offsetMin, enabled: true };
}

export function buildBackup(overrides = {}) {
  return {
    format: 'kavio-backup',
    version: 1,
    createdAt: new Date('2027-01-10T12:00').getTime(),
    settings: {},
    horses: [buildHorse()],
    logs: [],
    planDays: [],
    reminders: [],
    ...overrides,
  };
}
