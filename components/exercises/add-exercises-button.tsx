import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { LIMITS } from '@/constants/limits';
import type { Exercise } from '@/content/types';
import { useFeedback } from '@/hooks/use-feedback';

import { ExercisePicker } from './exercise-picker';

interface AddExercisesButtonProps {
  currentCount: number;
  onAdd: (exercises: Exercise[]) => void;
}

export function AddExercisesButton({ currentCount, onAdd }: AddExercisesButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showAlert } = useFeedback();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const remainingCount = LIMITS.maxItemCount - currentCount;

  function openPicker(): void {
    if (remainingCount > 0) setIsPickerOpen(true);
    else showAlert(t('exercise.add'), t('validation.tooManyExercises', LIMITS));
  }

  return (
    <>
      <Button label={t('exercise.add')} icon="plus" variant="secondary" onPress={openPicker} />
      {isPickerOpen && (
        <ExercisePicker
          maxCount={remainingCount}
          onConfirm={onAdd}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
