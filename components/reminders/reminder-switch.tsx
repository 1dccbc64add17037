import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/switch-row';
import type { ReminderOffset } from '@/db/column-types';
import { useRuntime } from '@/hooks/use-runtime';
import { useWrite } from '@/hooks/use-write';
import { setReminderEnabled } from '@/lib/reminders/reminder-writes';

interface ReminderSwitchProps {
  horseId: string;
  offsetMin: ReminderOffset;
  isEnabled: boolean;
}

export function ReminderSwitch({
  horseId,
  offsetMin,
  isEnabled,
}: ReminderSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { reminderSync } = useRuntime();
  const runWrite = useWrite();

  function setEnabled(enabled: boolean): Promise<boolean> {
    return runWrite(async (database) => {
      // The reminder is saved even if permission is denied, and works once it is granted.
      if (enabled) await reminderSync.requestPermission();
      await setReminderEnabled(database, horseId, offsetMin, enabled);
    });
  }

  return (
    <SwitchRow
      label={t('reminders.offset', { minutes: offsetMin })}
      value={isEnabled}
      onChange={setEnabled}
    />
  );
}
