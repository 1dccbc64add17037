import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RadioChips } from '@/components/ui/chip-group';
import { SPACING } from '@/constants/theme';
import { GOAL_IDS, type GoalId } from '@/content/types';

interface GoalFilterProps {
  /** `null` means all goals. */
  goal: GoalId | null;
  onChange: (goal: GoalId | null) => void;
}

export const GoalFilter = memo(function GoalFilter({
  goal,
  onChange,
}: GoalFilterProps): ReactElement {
  const { t } = useTranslation();
  const options = [null, ...GOAL_IDS].map((value) => ({
    value,
    label: t(`goals.${value ?? 'all'}`),
  }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <RadioChips label={t('horse.goals')} options={options} value={goal} onChange={onChange} />
    </ScrollView>
  );
});

// The chips scroll through the page's gutters to the edges of the screen.
const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { paddingHorizontal: SPACING.lg },
});
