import { useTranslation } from 'react-i18next';

import type { Horse } from '@/db/records';
import { useFeedback } from '@/hooks/use-feedback';
import { useOwnership } from '@/hooks/use-ownership';
import { useRuntime } from '@/hooks/use-runtime';
import { useTask } from '@/hooks/use-task';
import { deleteHorse } from '@/lib/horses/horse-writes';
import { countLogs } from '@/lib/logs/log-queries';

/**
 * Returns a function that deletes `horse` after a confirmation. `closeScreen` is not called for
 * the last horse, because the navigator then replaces every screen with the first-horse form.
 */
export function useDeleteHorse(horse: Horse, closeScreen: () => void): () => void {
  const { t } = useTranslation();
  const { database, refreshData } = useRuntime();
  const { horses } = useOwnership();
  const { confirmAction } = useFeedback();
  const runTask = useTask();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('horse.deleteTitle', { name: horse.name }),
      message: t('horse.deleteMessage', { count: await countLogs(database, horse.id) }),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await deleteHorse(database, horse.id);
    await refreshData();
    if (horses.length > 1) closeScreen();
  }

  return () => runTask(confirmAndDelete);
}
