import * as fc from 'fast-check';

import { EXERCISES, getExercise } from '@/content/exercises';
import { getRemainingMs } from '@/lib/runner/countdown';
import { advanceTime, applyAction } from '@/lib/runner/runner-machine';
import { createSteps } from '@/lib/session/session-rules';
import { PROPERTY_OPTIONS } from '@/test/support/property-options';

const ACTIONS = [
  'startTimer',
  'pauseTimer',
  'resetTimer',
  'countRep',
  'undoRep',
  'fillReps',
  'completeStep',
  'nextStep',
  'skipStep',
  'previousStep',
  'enableHandsFree',
  'disableHandsFree',
];

const createItemArbitrary = (minHoldSeconds) =>
  fc.record({
    exerciseId: fc.constantFrom(...EXERCISES.map(({ id }) => id)),
    reps: fc.integer({ min: 1, max: 50 }),
    holdSeconds: fc.integer({ min: minHoldSeconds, max: 120 }),
  });
const timedItemArbitrary = createItemArbitrary(1);

function createState(items) {
  return {
    steps: createSteps(items),
    stepIndex: 0,
    countdown: null,
    handsFree: false,
    isFinished: false,
  };
}

function startTimer(item) {
  return applyAction(createState([item]), 'startTimer', 0).state;
}

function getExpectedDurationMs({ exerciseId, reps, holdSeconds }) {
  const { releaseSeconds, sided } = getExercise(exerciseId);
  const sideChangeExtraSeconds = sided && reps > 1 ? 15 - releaseSeconds : 0;
  return (reps * (holdSeconds + releaseSeconds) + sideChangeExtraSeconds) * 1000;
}

it('reaches the target at exactly the sum of its holds and gaps', () => {
  const property = fc.property(timedItemArbitrary, (item) => {
    const durationMs = getExpectedDurationMs(item);
    expect(advanceTime(startTimer(item), durationMs - 1).state.steps[0].repsDone).toBe(
      item.reps - 1,
    );
    expect(advanceTime(startTimer(item), durationMs).state.steps[0].repsDone).toBe(item.reps);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('gives the same state however irregularly time is observed', () => {
  const property = fc.property(timedItemArbitrary, fc.array(fc.nat(40_000)), (item, intervals) => {
    let state = startTimer(item);
    let now = 0;
    for (const intervalMs of intervals) {
      now += intervalMs;
      state = advanceTime(state, now).state;
    }
    expect(state).toEqual(advanceTime(startTimer(item), now).state);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('does not count paused time', () => {
  const property = fc.property(
    timedItemArbitrary,
    fc.nat(999),
    fc.nat(),
    (item, pausedAt, pauseMs) => {
      const resumedAt = pausedAt + pauseMs;
      const paused = applyAction(startTimer(item), 'pauseTimer', pausedAt).state;
      const resumed = applyAction(
        advanceTime(paused, resumedAt).state,
        'startTimer',
        resumedAt,
      ).state;
      expect(getRemainingMs(resumed.countdown, resumedAt)).toBe(
        resumed.countdown.durationMs - pausedAt,
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

it('keeps every step valid for the log after any sequence of actions', () => {
  const itemsArbitrary = fc.array(createItemArbitrary(0), { minLength: 1, maxLength: 6 });
  const eventsArbitrary = fc.array(fc.tuple(fc.constantFrom(...ACTIONS), fc.nat(200_000)), {
    size: 'medium',
  });
  const property = fc.property(itemsArbitrary, eventsArbitrary, (items, events) => {
    let state = createState(items);
    let now = 0;
    for (const [action, delayMs] of events) {
      now += delayMs;
      state = applyAction(advanceTime(state, now).state, action, now).state;
    }
    const invalidSteps = state.steps.filter(
      ({ repsDone, skipped }) => repsDone < 0 || repsDone > 50 || (skipped && repsDone > 0),
    );
    expect(invalidSteps).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
