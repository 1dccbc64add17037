import { memo, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { FieldError } from '@/components/form/field-error';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { EXERCISES } from '@/content/exercises';
import type { Exercise } from '@/content/types';
import { useAccess } from '@/hooks/use-ownership';
import { isAllowed } from '@/lib/access/access-rules';
import { toggleItem } from '@/lib/collections/toggle-item';

import { ExerciseBrowser } from './exercise-browser';
import { ExerciseCard } from './exercise-card';
import { GoalTags } from './goal-tags';

interface PickerRowProps {
  exercise: Exercise;
  isSelected: boolean;
  onToggle: (exercise: Exercise) => void;
}

const PickerRow = memo(function PickerRow({
  exercise,
  isSelected,
  onToggle,
}: PickerRowProps): ReactElement {
  return (
    <ExerciseCard
      exercise={exercise}
      role="checkbox"
      aria-checked={isSelected}
      trailingIcon={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
      onPress={() => onToggle(exercise)}
    >
      <GoalTags goals={exercise.goals} />
    </ExerciseCard>
  );
});

interface ExercisePickerProps {
  maxCount: number;
  /** Receives the exercises in the order in which they were selected. */
  onConfirm: (exercises: Exercise[]) => void;
  onClose: () => void;
}

export function ExercisePicker({
  maxCount,
  onConfirm,
  onClose,
}: ExercisePickerProps): ReactElement {
  const { t } = useTranslation();
  const access = useAccess();
  const [selection, setSelection] = useState<Exercise[]>([]);
  const exercises = EXERCISES.filter(({ id }) => isAllowed(access, { exerciseIds: [id] }));
  const isOverLimit = selection.length > maxCount;

  const toggleExercise = useCallback((exercise: Exercise) => {
    setSelection((current) => toggleItem(current, exercise));
  }, []);

  function confirmSelection(): void {
    onConfirm(selection);
    onClose();
  }

  const footer = (
    <>
      {isOverLimit && <FieldError messageKey="validation.tooManyExercises" />}
      <Button
        label={t('exercise.addSelected', { selectedCount: selection.length })}
        disabled={selection.length === 0 || isOverLimit}
        onPress={confirmSelection}
      />
    </>
  );

  return (
    <Modal aria-label={t('exercise.add')} onRequestClose={onClose}>
      <Screen
        title={t('exercise.add')}
        leftAction={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
        footer={footer}
      >
        <ExerciseBrowser
          exercises={exercises}
          renderRow={(exercise) => (
            <PickerRow
              exercise={exercise}
              isSelected={selection.includes(exercise)}
              onToggle={toggleExercise}
            />
          )}
        />
      </Screen>
    </Modal>
  );
}
