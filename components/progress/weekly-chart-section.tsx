import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GoalFilter } from '@/components/exercises/goal-filter';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import type { GoalId } from '@/content/types';
import type { SessionLog } from '@/db/records';
import type { LocalDate } from '@/lib/dates/local-date';
import { countWeeklySessions } from '@/lib/progress/progress-rules';

import { WeeklyChart } from './weekly-chart';

interface WeeklyChartSectionProps {
  logs: readonly SessionLog[];
  today: LocalDate;
}

export function WeeklyChartSection({ logs, today }: WeeklyChartSectionProps): ReactElement {
  const { t } = useTranslation();
  const [goal, setGoal] = useState<GoalId | null>(null);
  return (
    <Section title={t('progress.chartTitle')}>
      <GoalFilter goal={goal} onChange={setGoal} />
      <Card>
        <WeeklyChart weeks={countWeeklySessions(logs, goal, today)} />
      </Card>
    </Section>
  );
}
