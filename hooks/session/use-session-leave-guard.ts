import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/hooks/use-feedback';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useWrite } from '@/hooks/use-write';
import type { RunnerController } from '@/lib/runner/runner-controller';
import { deleteUnfinishedSession } from '@/lib/session/session-writes';

/**
 * Asks what to do with the session before its screen closes. `runner` is given while the
 * exercises are running. Returns the function that disables the guard.
 */
export function useSessionLeaveGuard(sessionId: string, runner?: RunnerController): () => void {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const runWrite = useWrite();

  return useLeaveGuard(true, async () => {
    runner?.dispatch('pauseTimer');
    const choice = await showDialog<'keep' | 'log' | 'discard'>({
      title: t('runner.leaveTitle'),
      message: t('runner.leaveMessage'),
      choices: [
        { value: 'keep', label: t('runner.keep') },
        ...(runner ? [{ value: 'log' as const, label: t('runner.logNow') }] : []),
        { value: 'discard', label: t('runner.discard'), isDestructive: true },
      ],
      dismissLabel: t('runner.stay'),
    });
    if (choice === 'discard')
      return runWrite((database) => deleteUnfinishedSession(database, sessionId));
    if (choice === 'log') runner?.dispatch('finishSession');
    return choice === 'keep';
  });
}
