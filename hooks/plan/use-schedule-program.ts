import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/hooks/use-feedback';
import { useRuntime } from '@/hooks/use-runtime';
import { useTask } from '@/hooks/use-task';
import { listPlanDays } from '@/lib/plan/plan-queries';
import type { PlanDayContent } from '@/lib/plan/plan-rules';
import { savePlanDays } from '@/lib/plan/plan-writes';
import type { ProgramSchedule } from '@/lib/program/program-form';
import { getScheduleRange, scheduleProgram } from '@/lib/program/program-rules';

/** Returns a function that writes the program into the plan. It asks before replacing a day. */
export function useScheduleProgram(
  horseId: string,
  onScheduled: () => void,
): (schedule: ProgramSchedule) => void {
  const { t } = useTranslation();
  const { database, refreshData } = useRuntime();
  const { confirmAction, showToast } = useFeedback();
  const runTask = useTask();

  async function confirmReplacement(days: PlanDayContent[]): Promise<boolean> {
    const existingDays = await listPlanDays(database, horseId, getScheduleRange(days));
    const conflicts = existingDays.filter(({ date }) => days.some((day) => day.date === date));
    if (conflicts.length === 0) return true;
    return confirmAction({
      title: t('program.replaceTitle'),
      message: t('program.replaceMessage', { count: conflicts.length }),
      confirmLabel: t('common.replace'),
    });
  }

  async function saveSchedule(schedule: ProgramSchedule): Promise<void> {
    const days = scheduleProgram(schedule);
    if (!(await confirmReplacement(days))) return;
    await savePlanDays(database, horseId, days);
    await refreshData();
    showToast(t('program.scheduled'));
    onScheduled();
  }

  return (schedule) => runTask(() => saveSchedule(schedule));
}
