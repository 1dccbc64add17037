import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { TextSection } from '@/components/ui/section';
import { useDateFormatter } from '@/hooks/use-language';
import { useRuntime } from '@/hooks/use-runtime';
import { toLocalDate, toLocalTime } from '@/lib/dates/local-date';

/** For a horse with a reminder switched on: when the next one comes, or what prevents it. */
export function ReminderStatus({ horseId }: { horseId: string }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { services, reminderSync } = useRuntime();
  const { openNotificationSettings, openExactAlarmSettings } = services.reminders;
  const { permission, hasFailed, nextNotifications } = useStore(reminderSync.statusStore);

  if (permission === 'denied' || permission === 'undetermined') {
    return (
      <Banner
        tone="warning"
        title={t('reminders.deniedTitle')}
        message={t('reminders.deniedMessage')}
      >
        {permission === 'undetermined' && (
          <Button label={t('reminders.allow')} onPress={reminderSync.requestPermission} />
        )}
        <Button
          label={t('reminders.openSettings')}
          variant="secondary"
          onPress={openNotificationSettings}
        />
      </Banner>
    );
  }
  if (hasFailed) {
    return (
      <Banner tone="warning" message={t('reminders.failed')}>
        <Button
          label={t('common.retry')}
          variant="secondary"
          onPress={reminderSync.rebuildSchedule}
        />
      </Banner>
    );
  }

  const next = nextNotifications.find((notification) => notification.horse.id === horseId);
  const nextText = next
    ? `${formatDate(toLocalDate(next.triggerAt), 'weekdayDayMonth')}, ${toLocalTime(next.triggerAt)}`
    : t('reminders.nonePlanned');
  return (
    <>
      <TextSection title={t('reminders.nextHeading')} text={nextText} />
      {openExactAlarmSettings && (
        <Banner tone="accent" message={t('reminders.exactMessage')}>
          <Button
            label={t('reminders.exactAction')}
            variant="secondary"
            onPress={openExactAlarmSettings}
          />
        </Banner>
      )}
    </>
  );
}
