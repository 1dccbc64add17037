import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/action-row';
import { AppText } from '@/components/ui/app-text';
import { ProgressMeter } from '@/components/ui/progress-meter';
import { Section } from '@/components/ui/section';
import { useFileExport } from '@/hooks/transfer/use-file-export';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDateFormatter } from '@/hooks/use-language';
import { useSetting } from '@/hooks/use-setting';
import { toLocalDate } from '@/lib/dates/local-date';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatDate = useDateFormatter();
  const [lastBackupAt] = useSetting('lastBackupAt');
  const { shareCsv, shareBackup, progress } = useFileExport();
  const isBusy = progress !== null;
  const backupHint =
    lastBackupAt === null
      ? t('transfer.noBackup')
      : t('transfer.lastBackup', { date: formatDate(toLocalDate(lastBackupAt), 'dayMonthYear') });

  return (
    <Section title={t('settings.data')}>
      <ActionRow
        icon="file-table-outline"
        label={t('transfer.exportCsv')}
        hint={t('transfer.exportCsvHint')}
        disabled={isBusy}
        onPress={shareCsv}
      />
      <ActionRow
        icon="content-save-outline"
        label={t('transfer.backUp')}
        hint={backupHint}
        disabled={isBusy}
        onPress={shareBackup}
      />
      {isBusy && <ProgressMeter label={t('transfer.working')} fraction={progress} />}
      <ActionRow
        icon="backup-restore"
        label={t('restore.title')}
        disabled={isBusy}
        onPress={() => navigation.navigate('Restore')}
      />
      <AppText variant="footnote" color="secondaryText">
        {t('transfer.backupAdvice')}
      </AppText>
    </Section>
  );
}
