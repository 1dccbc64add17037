import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LogEditor } from '@/components/logs/log-editor';
import { Banner } from '@/components/ui/banner';
import type { LogDraft } from '@/db/column-types';
import type { UnfinishedSession } from '@/db/records';
import { useLogForm } from '@/hooks/logs/use-log-form';
import type { SessionAutosave } from '@/hooks/session/use-session-autosave';
import { useSessionLeaveGuard } from '@/hooks/session/use-session-leave-guard';
import { toInitialLog } from '@/lib/session/session-rules';

interface SessionLogScreenProps {
  session: UnfinishedSession;
  autosave: SessionAutosave;
}

/** The log entry of a finished session. Every edit is stored with the session until it is saved. */
export function SessionLogScreen({ session, autosave }: SessionLogScreenProps): ReactElement {
  const { t } = useTranslation();
  const initialLog = toInitialLog(session);
  const form = useLogForm(initialLog, session.logDraft);
  const disableGuard = useSessionLeaveGuard(session.id);

  const onDraftChange = useEffectEvent((logDraft: LogDraft) =>
    autosave.saveSession({ ...session, logDraft }),
  );
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => onDraftChange(values) }),
    [subscribe],
  );

  return (
    <LogEditor initialLog={initialLog} form={form} onSaved={disableGuard}>
      {autosave.hasFailed && <Banner tone="warning" message={t('runner.saveFailed')} />}
    </LogEditor>
  );
}
