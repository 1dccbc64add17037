import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreSummary } from '@/components/settings/restore-summary';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ProgressMeter } from '@/components/ui/progress-meter';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { StackScreen } from '@/components/ui/stack-screen';
import { LIMITS } from '@/constants/limits';
import { useRestore } from '@/hooks/transfer/use-restore';
import { useOwnership } from '@/hooks/use-ownership';
import type { RouteProps } from '@/lib/navigation/routes';
import { hasAdditions } from '@/lib/transfer/restore-backup';

export function RestoreScreen({ navigation }: RouteProps<'Restore'>): ReactElement {
  const { t } = useTranslation();
  const isOnboarding = useOwnership().horses.length === 0;
  const { selection, progress, chooseFile, restoreBackup } = useRestore(() => {
    // During onboarding, the navigator itself opens the tabs once a horse exists.
    if (!isOnboarding) navigation.goBack();
  });
  const isBusy = progress !== null;
  const canRestore = selection.status === 'valid' && hasAdditions(selection.preview);

  const footer = (
    <>
      {isBusy && (
        <Section title={t('transfer.working')}>
          <ProgressMeter label={t('transfer.working')} fraction={progress} />
        </Section>
      )}
      <Button
        label={selection.status === 'none' ? t('restore.chooseFile') : t('restore.chooseAnother')}
        variant={canRestore ? 'secondary' : 'primary'}
        disabled={isBusy}
        onPress={chooseFile}
      />
      {canRestore && (
        <Button
          label={t('restore.action')}
          disabled={isBusy}
          onPress={() => restoreBackup(selection.backup)}
        />
      )}
    </>
  );

  return (
    <StackScreen title={t('restore.title')} footer={footer}>
      <ScrollContent>
        {selection.status === 'rejected' && (
          <Banner
            tone="warning"
            title={t('restore.rejectedTitle')}
            message={t(`restore.rejections.${selection.rejection.reason}`, {
              ...LIMITS,
              path: selection.rejection.path,
            })}
          />
        )}
        {selection.status === 'valid' && (
          <RestoreSummary createdAt={selection.backup.createdAt} preview={selection.preview} />
        )}
        {selection.status === 'none' && (
          <EmptyState
            icon="backup-restore"
            title={t('settings.data')}
            message={t('restore.intro')}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
