import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioChips } from '@/components/ui/chip-group';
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
  return <RadioChips label={t('horse.goals')} options={options} value={goal} onChange={onChange} />;
});
