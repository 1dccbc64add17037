import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TouchLock } from '@/components/runner/touch-lock';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { RecordLoader } from '@/components/ui/record-loader';
import type { UnfinishedSession } from '@/db/records';
import { useCueOutput } from '@/hooks/session/use-cue-output';
import { useSessionAutosave } from '@/hooks/session/use-session-autosave';
import { useUnfinishedSessionQuery } from '@/hooks/use-database-queries';
import type { RouteProps } from '@/lib/navigation/routes';

import { RunnerScreen } from './runner-screen';
import { SessionLogScreen } from './session-log-screen';

/** The runner, then its log entry. The touch lock and the last cue carry over from one to the other. */
const SessionFlow = memo(function SessionFlow({
  session,
  isNew,
}: {
  session: UnfinishedSession;
  isNew: boolean;
}): ReactElement {
  const autosave = useSessionAutosave();
  const outputCue = useCueOutput();
  const [finishedSession, setFinishedSession] = useState(session.isAwaitingLog ? session : null);
  const [isLocked, setIsLocked] = useState(false);

  function handleProgress(progress: UnfinishedSession): void {
    autosave.saveSession(progress);
    if (progress.isAwaitingLog) setFinishedSession(progress);
  }

  return (
    <>
      {finishedSession ? (
        <SessionLogScreen session={finishedSession} autosave={autosave} />
      ) : (
        <RunnerScreen
          session={session}
          isNew={isNew}
          hasSaveFailed={autosave.hasFailed}
          onCue={outputCue}
          onProgress={handleProgress}
          onLock={() => setIsLocked(true)}
        />
      )}
      {isLocked && <TouchLock onUnlock={() => setIsLocked(false)} />}
    </>
  );
});

export function SessionScreen({ route }: RouteProps<'Session'>): ReactElement {
  const { t } = useTranslation();
  const query = useUnfinishedSessionQuery(route.params.horseId);
  const title = t('plan.types.session');
  return (
    <RecordLoader title={title} query={query}>
      {(session) =>
        session ? (
          <SessionFlow session={session} isNew={route.params.isNew} />
        ) : (
          <NotFoundScreen title={title} />
        )
      }
    </RecordLoader>
  );
}
