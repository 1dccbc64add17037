import { useTranslation } from 'react-i18next';

import { useAccessGate } from '@/hooks/purchase/use-access-gate';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useUnfinishedSessionCache } from '@/hooks/use-database-queries';
import { useFeedback } from '@/hooks/use-feedback';
import { useRuntime } from '@/hooks/use-runtime';
import { useTask } from '@/hooks/use-task';
import type { SessionOutline } from '@/lib/session/session-outline';
import { findUnfinishedSession } from '@/lib/session/session-queries';
import { startSession, toAccessRequest } from '@/lib/session/session-writes';

/** Returns a function that opens the runner. It asks before replacing an unfinished session. */
export function useStartSession(horseId: string): (outline: SessionOutline) => void {
  const { t } = useTranslation();
  const { database } = useRuntime();
  const cache = useUnfinishedSessionCache();
  const navigation = useAppNavigation();
  const { showDialog } = useFeedback();
  const requireAccess = useAccessGate();
  const runTask = useTask();

  async function chooseSession(): Promise<'resume' | 'new' | null> {
    if (!(await findUnfinishedSession(database, horseId))) return 'new';
    return showDialog({
      title: t('resume.title'),
      message: t('resume.conflictMessage'),
      choices: [
        { value: 'resume', label: t('resume.action') },
        { value: 'new', label: t('resume.startNew'), isDestructive: true },
      ],
      dismissLabel: t('common.cancel'),
    });
  }

  async function openRunner(outline: SessionOutline): Promise<void> {
    const choice = await chooseSession();
    if (choice === null) return;
    if (choice === 'new') cache.replaceSession(await startSession(database, horseId, outline));
    navigation.navigate('Session', { horseId, isNew: choice === 'new' });
  }

  return (outline) =>
    requireAccess(toAccessRequest(horseId, outline), () => runTask(() => openRunner(outline)));
}
