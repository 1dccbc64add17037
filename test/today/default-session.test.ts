import * as fc from 'fast-check';

import { EXERCISES, getExercise } from '@/content/exercises';
import { EXERCISE_PHASES, GOAL_IDS, TRAINING_SETTINGS } from '@/content/types';
import { addLocalDays } from '@/lib/dates/local-date';
import { buildDefaultSession } from '@/lib/session/default-session';
import { PROPERTY_OPTIONS } from '@/test/support/property-options';

const DAILY_EXERCISES = EXERCISES.filter(({ free, phase }) => free && phase !== 'passive-stretch');

function listExercises(horse, date, setting) {
  return buildDefaultSession(horse, date, setting).items.map(({ exerciseId }) =>
    getExercise(exerciseId),
  );
}

const scenarioArbitrary = fc
  .record({
    goals: fc.subarray([...GOAL_IDS]),
    excludedExerciseIds: fc.oneof(
      fc.constant([]),
      fc.subarray(DAILY_EXERCISES.map(({ id }) => id)),
    ),
    setting: fc.constantFrom(null, ...TRAINING_SETTINGS),
    dayOffset: fc.nat(3000),
  })
  .map(({ setting, dayOffset, ...profile }) => {
    const horse = { ...profile, warmUpFirst: false };
    const date = addLocalDays('2027-01-01', dayOffset);
    const goals = horse.goals.length > 0 ? horse.goals : GOAL_IDS;
    const allowed = DAILY_EXERCISES.filter(
      (exercise) =>
        !horse.excludedExerciseIds.includes(exercise.id) &&
        (!setting || exercise.setting.includes(setting)),
    );
    return {
      goals,
      allowed,
      matches: allowed.filter((exercise) => goals.some((goal) => exercise.goals.includes(goal))),
      session: listExercises(horse, date, setting),
      nextDaySession: listExercises(horse, addLocalDays(date, 1), setting),
    };
  });

function checkScenarios(assertion) {
  fc.assert(fc.property(scenarioArbitrary, assertion), PROPERTY_OPTIONS);
}

it('has five distinct exercises, or all that are allowed', () => {
  checkScenarios(({ session, allowed }) => {
    expect(session).toHaveLength(Math.min(5, allowed.length));
    expect(new Set(session).size).toBe(session.length);
  });
});

it('takes only free, non-passive exercises that fit the place and the horse', () => {
  checkScenarios(({ session, allowed }) => {
    expect(allowed).toEqual(expect.arrayContaining(session));
  });
});

it('fills up with other exercises only when the goal matches run out', () => {
  checkScenarios(({ session, matches }) => {
    expect(session.filter((exercise) => matches.includes(exercise))).toHaveLength(
      Math.min(5, matches.length),
    );
  });
});

it('covers every goal that an allowed exercise serves', () => {
  checkScenarios(({ session, matches, goals }) => {
    const listCovered = (exercises) =>
      goals.filter((goal) => exercises.some((exercise) => exercise.goals.includes(goal)));
    expect(listCovered(session)).toEqual(listCovered(matches));
  });
});

it('follows the phase order', () => {
  checkScenarios(({ session }) => {
    const phaseIndexes = session.map(({ phase }) => EXERCISE_PHASES.indexOf(phase));
    expect(phaseIndexes).toEqual([...phaseIndexes].sort());
  });
});

it('starts with the warm-up when it matches', () => {
  checkScenarios(({ session, matches }) => {
    fc.pre(matches.some(({ id }) => id === 'walk-warm-up'));
    expect(session[0].id).toBe('walk-warm-up');
  });
});

it('differs on the next day when more than five exercises match', () => {
  checkScenarios(({ session, nextDaySession, matches }) => {
    fc.pre(matches.length > 5);
    expect(nextDaySession).not.toEqual(session);
  });
});
