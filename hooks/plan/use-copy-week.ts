import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/hooks/use-feedback';
import { useRuntime } from '@/hooks/use-runtime';
import { useTask } from '@/hooks/use-task';
import {
  addLocalWeeks,
  getWeekNumber,
  getWeekRange,
  listWeekDates,
  type LocalDate,
} from '@/lib/dates/local-date';
import { listPlanDays } from '@/lib/plan/plan-queries';
import { copyToNextWeek } from '@/lib/plan/plan-rules';
import { savePlanDays } from '@/lib/plan/plan-writes';

/** Returns a function that copies the week to the next one. It asks before replacing plans. */
export function useCopyWeek(horseId: string, weekStart: LocalDate): () => void {
  const { t } = useTranslation();
  const { database, refreshData } = useRuntime();
  const { confirmAction, showToast } = useFeedback();
  const runTask = useTask();
  const nextWeekStart = addLocalWeeks(weekStart, 1);

  async function confirmReplacement(): Promise<boolean> {
    const existingDays = await listPlanDays(database, horseId, getWeekRange(nextWeekStart));
    if (existingDays.length === 0) return true;
    return confirmAction({
      title: t('plan.copyTitle'),
      message: t('plan.copyMessage'),
      confirmLabel: t('common.replace'),
    });
  }

  async function copyWeek(): Promise<void> {
    const days = await listPlanDays(database, horseId, getWeekRange(weekStart));
    if (days.length === 0) {
      showToast(t('plan.copyEmpty'));
      return;
    }
    if (!(await confirmReplacement())) return;
    await savePlanDays(database, horseId, copyToNextWeek(days), listWeekDates(nextWeekStart));
    await refreshData();
    showToast(t('plan.copied', { number: getWeekNumber(nextWeekStart) }));
  }

  return () => runTask(copyWeek);
}
