import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/switch-row';
import type { ReminderOffset } from '@/db/column-types';
import { useRuntime } from '@/hooks/use-runtime';
import { useWrite } from '@/hooks/use-write';
import type { HorseSchedule } from '@/lib/reminders/reminder-rules';
import { setReminderEnabled } from '@/lib/reminders/reminder-writes';

interface ReminderSwitchProps {
  schedule: HorseSchedule;
  offsetMin: ReminderOffset;
}

export function ReminderSwitch({ schedule, offsetMin }: ReminderSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { reminderSync } = useRuntime();
  const runWrite = useWrite();

  function setEnabled(enabled: boolean): Promise<boolean> {
    return runWrite(async (database) => {
      // The reminder is saved even if permission is denied, and works once it is granted.
      if (enabled) await reminderSync.requestPermission();
      await setReminderEnabled(database, schedule.horse.id, offsetMin, enabled);
    });
  }

  return (
    <SwitchRow
      label={t('reminders.offset', { minutes: offsetMin })}
      value={schedule.enabledReminders.some((reminder) => reminder.offsetMin === offsetMin)}
      onChange={setEnabled}
    />
  );
}
