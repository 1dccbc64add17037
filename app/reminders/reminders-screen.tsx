import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Paywall } from '@/components/purchase/paywall';
import { ReminderStatus } from '@/components/reminders/reminder-status';
import { ReminderSwitch } from '@/components/reminders/reminder-switch';
import { Card } from '@/components/ui/card';
import { QueryBoundary } from '@/components/ui/query-boundary';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section, TextSection } from '@/components/ui/section';
import { StackScreen } from '@/components/ui/stack-screen';
import { REMINDER_OFFSETS } from '@/db/column-types';
import { useEnabledRemindersQuery } from '@/hooks/use-database-queries';
import { useActiveHorse, useIsAllowed } from '@/hooks/use-ownership';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const horse = useActiveHorse();
  const query = useEnabledRemindersQuery(horse.id);
  const isUnlocked = useIsAllowed({ feature: 'reminders' });
  if (!isUnlocked) return <Paywall />;

  return (
    <StackScreen title={t('reminders.title')} caption={horse.name}>
      <QueryBoundary query={query}>
        {(enabledReminders) => (
          <ScrollContent>
            <Section title={t('reminders.heading')}>
              <Card>
                {REMINDER_OFFSETS.map((offsetMin) => (
                  <ReminderSwitch
                    key={offsetMin}
                    horseId={horse.id}
                    offsetMin={offsetMin}
                    isEnabled={enabledReminders.some(
                      (reminder) => reminder.offsetMin === offsetMin,
                    )}
                  />
                ))}
              </Card>
            </Section>
            {enabledReminders.length > 0 ? (
              <ReminderStatus horseId={horse.id} />
            ) : (
              <TextSection title={t('reminders.nextHeading')} text={t('reminders.noneEnabled')} />
            )}
          </ScrollContent>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
