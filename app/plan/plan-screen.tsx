import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WeekGrid } from '@/components/plan/week-grid';
import { WeekStepper } from '@/components/form/week-stepper';
import { Paywall } from '@/components/purchase/paywall';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useCopyWeek } from '@/hooks/plan/use-copy-week';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useActiveHorse, useIsAllowed } from '@/hooks/use-ownership';
import { useToday } from '@/hooks/use-today';
import { getWeekStart, type LocalDate } from '@/lib/dates/local-date';
import type { TabRoutes } from '@/lib/navigation/routes';

export function PlanScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabRoutes, 'Plan'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const horse = useActiveHorse();
  const isUnlocked = useIsAllowed({ feature: 'plan' });
  const currentWeekStart = getWeekStart(useToday());
  const weekStart = route.params?.weekStart ?? currentWeekStart;

  function showWeek(newWeekStart: LocalDate): void {
    tabNavigation.setParams({
      weekStart: newWeekStart === currentWeekStart ? undefined : newWeekStart,
    });
  }

  const copyWeek = useCopyWeek(horse.id, weekStart);
  if (!isUnlocked) return <Paywall hasTabBar />;

  return (
    <Screen
      hasTabBar
      title={t('tabs.plan')}
      caption={horse.name}
      leftAction={
        weekStart !== currentWeekStart && (
          <IconButton
            icon="calendar-today"
            label={t('plan.thisWeek')}
            onPress={() => showWeek(currentWeekStart)}
          />
        )
      }
      rightAction={
        <IconButton
          icon="bell-outline"
          label={t('reminders.title')}
          onPress={() => navigation.navigate('Reminders')}
        />
      }
    >
      <ScrollContent>
        <WeekStepper weekStart={weekStart} onChange={showWeek} />
        <WeekGrid
          horseId={horse.id}
          weekStart={weekStart}
          onSelectDay={(date) => navigation.navigate('PlanDay', { horseId: horse.id, date })}
        />
        <Button label={t('plan.copy')} icon="content-copy" variant="secondary" onPress={copyWeek} />
      </ScrollContent>
    </Screen>
  );
}
