import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/hooks/use-feedback';
import { useRuntime } from '@/hooks/use-runtime';
import { useTask } from '@/hooks/use-task';
import { useToday } from '@/hooks/use-today';
import { listPlanDaysFrom } from '@/lib/plan/plan-queries';
import { savePlanDays } from '@/lib/plan/plan-writes';
import type { ProgramSchedule } from '@/lib/program/program-form';
import {
  getScheduleImpact,
  scheduleProgram,
  type ScheduleImpact,
} from '@/lib/program/program-rules';

/** Returns a function that writes the program into the plan. It asks before replacing a day. */
export function useScheduleProgram(
  horseId: string,
  onScheduled: () => void,
): (schedule: ProgramSchedule) => void {
  const { t } = useTranslation();
  const { database, refreshData } = useRuntime();
  const { confirmAction, showToast } = useFeedback();
  const runTask = useTask();
  const today = useToday();

  async function confirmReplacement({
    conflictCount,
    previousDates,
  }: ScheduleImpact): Promise<boolean> {
    const warnings = [
      previousDates.length > 0 && t('program.rescheduleMessage'),
      conflictCount > 0 && t('program.replaceMessage', { count: conflictCount }),
    ].filter(Boolean);
    if (warnings.length === 0) return true;
    return confirmAction({
      title: t('program.replaceTitle'),
      message: warnings.join(' '),
      confirmLabel: t('common.replace'),
    });
  }

  async function saveSchedule(schedule: ProgramSchedule): Promise<void> {
    const days = scheduleProgram(schedule);
    const [earliestDate] = [today, schedule.firstWeekStart].sort();
    const impact = getScheduleImpact(
      days,
      await listPlanDaysFrom(database, horseId, earliestDate),
      today,
    );
    if (!(await confirmReplacement(impact))) return;
    await savePlanDays(database, horseId, days, impact.previousDates);
    await refreshData();
    showToast(t('program.scheduled'));
    onScheduled();
  }

  return (schedule) => runTask(() => saveSchedule(schedule));
}
