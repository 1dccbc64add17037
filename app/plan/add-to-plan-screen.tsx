import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WeekGrid } from '@/components/plan/week-grid';
import { WeekStepper } from '@/components/form/week-stepper';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StackScreen } from '@/components/ui/stack-screen';
import { getExercise } from '@/content/exercises';
import { useAddToPlanDay } from '@/hooks/plan/use-add-to-plan-day';
import { useToday } from '@/hooks/use-today';
import { getWeekStart } from '@/lib/dates/local-date';
import type { RouteProps } from '@/lib/navigation/routes';

export function AddToPlanScreen({ route, navigation }: RouteProps<'AddToPlan'>): ReactElement {
  const { t } = useTranslation();
  const { horseId, exerciseId } = route.params;
  const exercise = getExercise(exerciseId);
  const today = useToday();
  const [weekStart, setWeekStart] = useState(getWeekStart(today));
  const addToPlanDay = useAddToPlanDay(horseId, exercise, navigation.goBack);

  return (
    <StackScreen title={t('plan.addExercise')} caption={t(exercise.titleKey)}>
      <ScrollContent>
        <WeekStepper weekStart={weekStart} onChange={setWeekStart} />
        <WeekGrid horseId={horseId} weekStart={weekStart} onSelectDay={addToPlanDay} />
      </ScrollContent>
    </StackScreen>
  );
}
