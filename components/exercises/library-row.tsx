import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Exercise } from '@/content/types';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsAllowed } from '@/hooks/use-ownership';

import { ExcludedLabel } from './excluded-label';
import { ExerciseCard } from './exercise-card';
import { GoalTags } from './goal-tags';

interface LibraryRowProps {
  exercise: Exercise;
  isExcluded: boolean;
}

export const LibraryRow = memo(function LibraryRow({
  exercise,
  isExcluded,
}: LibraryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLocked = !useIsAllowed({ exerciseIds: [exercise.id] });
  const tags = isExcluded
    ? [t('exercise.excluded')]
    : exercise.goals.map((goal) => t(`goals.${goal}`));
  const title = [t(exercise.titleKey), ...tags].join(', ');

  // The detail screen shows the Paywall for as long as the exercise is locked.
  function openDetail(): void {
    navigation.navigate('ExerciseDetail', { exerciseId: exercise.id });
  }

  return (
    <ExerciseCard
      exercise={exercise}
      aria-label={isLocked ? t('common.locked', { title }) : title}
      trailingIcon={isLocked ? 'lock-outline' : 'chevron-right'}
      onPress={openDetail}
    >
      {isExcluded ? <ExcludedLabel /> : <GoalTags goals={exercise.goals} />}
    </ExerciseCard>
  );
});
