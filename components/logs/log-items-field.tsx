import { memo, type ReactElement } from 'react';
import { useController, useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddExercisesButton } from '@/components/exercises/add-exercises-button';
import { ExerciseEditorCard } from '@/components/exercises/exercise-editor-card';
import { NumberField } from '@/components/form/number-field';
import { Chip } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { SPACING } from '@/constants/theme';
import type { LogForm } from '@/hooks/logs/use-log-form';
import { getExerciseTitle } from '@/lib/i18n/record-texts';
import { toDraftItem } from '@/lib/logs/log-form';

interface LogItemCardProps {
  form: LogForm;
  index: number;
  exerciseId: string;
  onRemove: () => void;
}

function LogItemCard({ form, index, exerciseId, onRemove }: LogItemCardProps): ReactElement {
  const { t } = useTranslation();
  const title = getExerciseTitle(exerciseId, t);
  const { field: skipped } = useController({
    control: form.control,
    name: `items.${index}.skipped`,
  });
  const repsName = `items.${index}.repsDone` as const;

  // A skipped exercise has no reps, so each of the two fields updates the other.
  function toggleSkipped(): void {
    if (!skipped.value) form.setValue(repsName, '0', { shouldValidate: true });
    skipped.onChange(!skipped.value);
  }

  return (
    <ExerciseEditorCard exerciseId={exerciseId} onRemove={skipped.disabled ? undefined : onRemove}>
      <View style={styles.fields}>
        <NumberField
          control={form.control}
          name={repsName}
          label={t('exercise.reps')}
          subject={title}
          onEdit={() => skipped.onChange(false)}
        />
        <Chip
          role="checkbox"
          label={t('log.skipped')}
          accessibleName={`${t('log.skipped')}: ${title}`}
          checked={skipped.value}
          disabled={skipped.disabled}
          onPress={toggleSkipped}
        />
      </View>
    </ExerciseEditorCard>
  );
}

export const LogItemsField = memo(function LogItemsField({
  form,
}: {
  form: LogForm;
}): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });
  const { disabled } = useFormState({ control: form.control });
  return (
    <Section title={t('exercise.listLabel')}>
      {fields.map(({ id, exerciseId }, index) => (
        <LogItemCard
          key={id}
          form={form}
          index={index}
          exerciseId={exerciseId}
          onRemove={() => remove(index)}
        />
      ))}
      {!disabled && (
        <AddExercisesButton
          currentCount={fields.length}
          onAdd={(exercises) => append(exercises.map(toDraftItem), { shouldFocus: false })}
        />
      )}
    </Section>
  );
});

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: SPACING.sm },
});
