import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/constants/limits';
import type { Exercise } from '@/content/types';
import type { PlanDay } from '@/db/records';
import { useFeedback } from '@/hooks/use-feedback';
import { useDateFormatter } from '@/hooks/use-language';
import { useWrite } from '@/hooks/use-write';
import type { LocalDate } from '@/lib/dates/local-date';
import { appendPlanItem, isPlanDayFull } from '@/lib/plan/plan-rules';
import { savePlanDays } from '@/lib/plan/plan-writes';
import { toDefaultItem } from '@/lib/session/session-outline';

/** Returns a function that appends `exercise` to a date. It asks before replacing rest or riding. */
export function useAddToPlanDay(
  horseId: string,
  exercise: Exercise,
  onAdded: () => void,
): (date: LocalDate, day: PlanDay | undefined) => Promise<void> {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { confirmAction, showAlert, showToast } = useFeedback();
  const runWrite = useWrite();

  async function confirmAddition(day: PlanDay): Promise<boolean> {
    if (isPlanDayFull(day)) {
      showAlert(formatDate(day.date, 'weekdayDayMonth'), t('validation.tooManyExercises', LIMITS));
      return false;
    }
    if (day.type === 'session') return true;
    return confirmAction({
      title: t('plan.replaceDayTitle'),
      message: t('plan.replaceDayMessage', { type: t(`plan.types.${day.type}`) }),
      confirmLabel: t('common.replace'),
    });
  }

  return async function addToPlanDay(date, day) {
    if (day && !(await confirmAddition(day))) return;
    const updatedDay = appendPlanItem(day, date, toDefaultItem(exercise));
    if (await runWrite((database) => savePlanDays(database, horseId, [updatedDay]))) {
      showToast(t('plan.added', { date: formatDate(date, 'weekdayDayMonth') }));
      onAdded();
    }
  };
}
