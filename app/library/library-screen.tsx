import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseBrowser } from '@/components/exercises/exercise-browser';
import { LibraryRow } from '@/components/exercises/library-row';
import { Screen } from '@/components/ui/screen';
import { EXERCISES } from '@/content/exercises';
import { useActiveHorse } from '@/hooks/use-ownership';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const { excludedExerciseIds } = useActiveHorse();
  return (
    <Screen hasTabBar title={t('tabs.library')}>
      <ExerciseBrowser
        exercises={EXERCISES}
        renderRow={(exercise) => (
          <LibraryRow exercise={exercise} isExcluded={excludedExerciseIds.includes(exercise.id)} />
        )}
      />
    </Screen>
  );
}
