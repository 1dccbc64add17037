import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LogEditor } from '@/components/logs/log-editor';
import { Button } from '@/components/ui/button';
import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { RecordLoader } from '@/components/ui/record-loader';
import type { SessionLog } from '@/db/records';
import { useLogForm } from '@/hooks/logs/use-log-form';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLogQuery } from '@/hooks/use-database-queries';
import { useFeedback } from '@/hooks/use-feedback';
import { useUnsavedChangesGuard } from '@/hooks/use-leave-guard';
import { useWrite } from '@/hooks/use-write';
import { deleteLog } from '@/lib/logs/log-writes';
import type { RouteProps } from '@/lib/navigation/routes';

const StoredLogEditor = memo(function StoredLogEditor({ log }: { log: SessionLog }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useLogForm(log);
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);
  const { confirmAction } = useFeedback();
  const runWrite = useWrite();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('log.deleteTitle'),
      message: t('log.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed && (await runWrite((database) => deleteLog(database, log)))) {
      disableGuard();
      navigation.goBack();
    }
  }

  return (
    <LogEditor initialLog={log} form={form} onSaved={disableGuard}>
      {!form.formState.disabled && (
        <Button
          label={t('log.delete')}
          icon="trash-can-outline"
          variant="danger"
          onPress={confirmAndDelete}
        />
      )}
    </LogEditor>
  );
});

export function LogEntryScreen({ route }: RouteProps<'LogEntry'>): ReactElement {
  const { t } = useTranslation();
  const query = useLogQuery(route.params.logId);
  return (
    <RecordLoader title={t('log.title')} query={query}>
      {(log) => (log ? <StoredLogEditor log={log} /> : <NotFoundScreen title={t('log.title')} />)}
    </RecordLoader>
  );
}
