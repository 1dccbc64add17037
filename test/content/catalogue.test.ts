import { DRAWINGS } from '@/assets/drawings/drawings';
import { LIMITS } from '@/constants/limits';
import { EXERCISES, getExercise } from '@/content/exercises';
import { WINTER_PROGRAM } from '@/content/winter-program';
import englishContent from '@/locales/en/content.json';

describe('the library', () => {
  it('has 28 distinct exercises', () => {
    expect(new Set(EXERCISES.map(({ id }) => id)).size).toBe(28);
  });

  it('has 12 free exercises', () => {
    expect(EXERCISES.filter(({ free }) => free)).toHaveLength(12);
  });

  it('has a different drawing for each exercise', () => {
    expect(new Set(EXERCISES.map(({ drawingAsset }) => DRAWINGS[drawingAsset])).size).toBe(28);
  });

  it('requires a second person for every exercise in kicking range', () => {
    const withSecondPerson = EXERCISES.filter(({ equipment }) =>
      equipment.includes('second-person'),
    );
    expect(EXERCISES.filter(({ kickingRange }) => kickingRange)).toEqual(withSecondPerson);
  });

  it('divides the reps of every sided exercise evenly', () => {
    expect(EXERCISES.filter(({ sided, defaultReps }) => sided && defaultReps % 2 !== 0)).toEqual(
      [],
    );
  });
});

describe.each(EXERCISES)('exercise $id', (exercise) => {
  it('has a dose within the limits', () => {
    expect(exercise.defaultReps).toBeGreaterThanOrEqual(1);
    expect(exercise.defaultReps).toBeLessThanOrEqual(LIMITS.maxReps);
    expect(exercise.holdSeconds).toBeLessThanOrEqual(LIMITS.maxHoldSeconds);
  });

  it('shows every step of its text', () => {
    const stepNumbers = Object.keys(englishContent.exercises[exercise.id].steps);
    expect(exercise.stepKeys).toEqual(
      stepNumbers.map((number) => `exercises.${exercise.id}.steps.${number}`),
    );
  });

  it('has a drawing of at most 16 KB', () => {
    expect(DRAWINGS[exercise.drawingAsset]).toMatch(/^<svg/);
    expect(DRAWINGS[exercise.drawingAsset].length).toBeLessThanOrEqual(16_000);
  });
});

describe('the winter program', () => {
  it('has three sessions in each of four weeks', () => {
    expect(WINTER_PROGRAM.sessions.map(({ week, order }) => `${week}.${order}`).join(' ')).toBe(
      '1.1 1.2 1.3 2.1 2.2 2.3 3.1 3.2 3.3 4.1 4.2 4.3',
    );
  });

  it('marks only week 1 as free', () => {
    expect(
      WINTER_PROGRAM.sessions.filter(({ freeWeek }) => freeWeek).map(({ week }) => week),
    ).toEqual([1, 1, 1]);
  });

  it('uses only free exercises in week 1', () => {
    const ids = WINTER_PROGRAM.sessions
      .filter(({ week }) => week === 1)
      .flatMap(({ exerciseIds }) => exerciseIds);
    expect(ids.filter((id) => !getExercise(id).free)).toEqual([]);
  });

  it.each(WINTER_PROGRAM.sessions)(
    'has only exercises for the $setting in $id',
    ({ exerciseIds, setting }) => {
      expect(exerciseIds.filter((id) => !getExercise(id).setting.includes(setting))).toEqual([]);
    },
  );
});
