import { memo, useDeferredValue, type ReactElement } from 'react';
import { useFieldArray, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddExercisesButton } from '@/components/exercises/add-exercises-button';
import { ExcludedLabel } from '@/components/exercises/excluded-label';
import { ExerciseEditorCard } from '@/components/exercises/exercise-editor-card';
import { FieldError } from '@/components/form/field-error';
import { NumberField } from '@/components/form/number-field';
import { IconButton } from '@/components/ui/icon-button';
import { Section } from '@/components/ui/section';
import { layout } from '@/constants/layout';
import { LIMITS } from '@/constants/limits';
import type { Exercise } from '@/content/types';
import { getExerciseTitle } from '@/lib/i18n/record-texts';
import {
  toPlanItemFormValues,
  type PlanDayFormResult,
  type PlanDayFormValues,
} from '@/lib/plan/plan-form';
import { toDefaultItem } from '@/lib/session/session-outline';

/** Enough rows to fill the screen. The others render after the first frame. */
const INITIAL_ROW_COUNT = 3;

interface PlanItemsFieldProps {
  control: Control<PlanDayFormValues, unknown, PlanDayFormResult>;
  excludedExerciseIds: readonly string[];
}

export const PlanItemsField = memo(function PlanItemsField({
  control,
  excludedExerciseIds,
}: PlanItemsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove, move } = useFieldArray({ control, name: 'items' });
  const { errors } = useFormState({ control, name: 'items' });
  const rowCount = useDeferredValue(LIMITS.maxItemCount, INITIAL_ROW_COUNT);

  function addExercises(exercises: Exercise[]): void {
    append(exercises.map(toDefaultItem).map(toPlanItemFormValues), { shouldFocus: false });
  }

  return (
    <Section title={t('exercise.listLabel')}>
      <FieldError messageKey={errors.items?.root?.message ?? errors.items?.message} />
      {fields.slice(0, rowCount).map(({ id, exerciseId }, index) => {
        const title = getExerciseTitle(exerciseId, t);
        return (
          <ExerciseEditorCard key={id} exerciseId={exerciseId} onRemove={() => remove(index)}>
            {excludedExerciseIds.includes(exerciseId) && <ExcludedLabel />}
            <View style={layout.wrap}>
              <NumberField
                control={control}
                name={`items.${index}.reps`}
                label={t('exercise.reps')}
                subject={title}
              />
              <NumberField
                control={control}
                name={`items.${index}.holdSeconds`}
                label={t('exercise.hold')}
                subject={title}
              />
              <View style={styles.moveButtons}>
                <IconButton
                  icon="arrow-up"
                  label={t('exercise.moveUp', { title })}
                  disabled={index === 0}
                  onPress={() => move(index, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={t('exercise.moveDown', { title })}
                  disabled={index === fields.length - 1}
                  onPress={() => move(index, index + 1)}
                />
              </View>
            </View>
          </ExerciseEditorCard>
        );
      })}
      <AddExercisesButton currentCount={fields.length} onAdd={addExercises} />
    </Section>
  );
});

const styles = StyleSheet.create({
  moveButtons: { flexDirection: 'row', alignItems: 'flex-end' },
});
