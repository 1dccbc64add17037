import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GoalSummaryCard } from '@/components/progress/goal-summary-card';
import { WeeklyChartSection } from '@/components/progress/weekly-chart-section';
import { Paywall } from '@/components/purchase/paywall';
import { Banner } from '@/components/ui/banner';
import { QueryBoundary } from '@/components/ui/query-boundary';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { StackScreen } from '@/components/ui/stack-screen';
import { GOAL_IDS } from '@/content/types';
import { useLogRangeQuery } from '@/hooks/use-database-queries';
import { useActiveHorse, useIsAllowed } from '@/hooks/use-ownership';
import { useToday } from '@/hooks/use-today';
import { getProgressRange, summarizeGoal } from '@/lib/progress/progress-rules';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const horse = useActiveHorse();
  const today = useToday();
  const query = useLogRangeQuery(horse.id, getProgressRange(today));
  const isUnlocked = useIsAllowed({ feature: 'progress' });
  if (!isUnlocked) return <Paywall />;

  return (
    <StackScreen title={t('progress.title')} caption={horse.name}>
      <QueryBoundary query={query}>
        {(logs) => (
          <ScrollContent>
            {logs.length === 0 && <Banner tone="accent" message={t('progress.empty')} />}
            <WeeklyChartSection logs={logs} today={today} />
            <Section title={t('progress.lastFourWeeks')}>
              {GOAL_IDS.map((goal) => (
                <GoalSummaryCard
                  key={goal}
                  goal={goal}
                  summary={summarizeGoal(logs, goal, today)}
                />
              ))}
            </Section>
          </ScrollContent>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
