import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { layout } from '@/constants/layout';
import type { Exercise } from '@/content/types';
import { useExerciseSearch } from '@/hooks/use-exercise-search';

import { ExerciseSearchBar } from './exercise-search-bar';

/** Enough rows to fill the screen. The others render after the first frame. */
const INITIAL_ROW_COUNT = 8;

interface ExerciseBrowserProps {
  exercises: readonly Exercise[];
  /** Must return a memoized component, so that hiding a row does not render it again. */
  renderRow: (exercise: Exercise) => ReactElement;
}

interface FilteredRowProps extends Pick<ExerciseBrowserProps, 'renderRow'> {
  exercise: Exercise;
  isHidden: boolean;
}

const FilteredRow = memo(function FilteredRow({
  exercise,
  isHidden,
  renderRow,
}: FilteredRowProps): ReactElement {
  return <View style={isHidden && styles.hidden}>{renderRow(exercise)}</View>;
});

/** A pinned search bar over a list. Rows that do not match are hidden, not unmounted. */
export function ExerciseBrowser({ exercises, renderRow }: ExerciseBrowserProps): ReactElement {
  const { t } = useTranslation();
  const search = useExerciseSearch();
  const rowCount = useDeferredValue(exercises.length, INITIAL_ROW_COUNT);
  const hasMatch = exercises.some((exercise) => search.matchingIds.has(exercise.id));

  function clearFilters(): void {
    search.setQuery('');
    search.setGoal(null);
  }

  return (
    <>
      <ExerciseSearchBar search={search} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.list}>
        {exercises.slice(0, rowCount).map((exercise) => (
          <FilteredRow
            key={exercise.id}
            exercise={exercise}
            isHidden={!search.matchingIds.has(exercise.id)}
            renderRow={renderRow}
          />
        ))}
        {!hasMatch && (
          <EmptyState
            icon="magnify"
            title={t('library.noResultsTitle', { query: search.query.trim() })}
            message={t('library.noResultsMessage')}
          >
            <Button label={t('library.showAll')} variant="secondary" onPress={clearFilters} />
          </EmptyState>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
