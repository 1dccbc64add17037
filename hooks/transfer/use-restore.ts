import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/hooks/use-feedback';
import { useRuntime } from '@/hooks/use-runtime';
import { useTask } from '@/hooks/use-task';
import { useWrite } from '@/hooks/use-write';
import type { Backup } from '@/lib/transfer/backup-schema';
import { BackupRejectedError, readBackup } from '@/lib/transfer/read-backup';
import {
  previewRestore,
  restoreRecords,
  restoreSettings,
  type RestorePreview,
} from '@/lib/transfer/restore-backup';

type FileSelection =
  | { status: 'none' }
  | { status: 'rejected'; rejection: BackupRejectedError }
  | { status: 'valid'; backup: Backup; preview: RestorePreview };

interface Restore {
  selection: FileSelection;
  /** From 0 to 1 while a file is read or restored, and `null` otherwise. */
  progress: number | null;
  chooseFile: () => void;
  restoreBackup: (backup: Backup) => void;
}

export function useRestore(onRestored: () => void): Restore {
  const { t } = useTranslation();
  const { database, services, settingsStore } = useRuntime();
  const { showToast } = useFeedback();
  const runTask = useTask('restore.rejectedTitle');
  const runWrite = useWrite();
  const [selection, setSelection] = useState<FileSelection>({ status: 'none' });
  const [progress, setProgress] = useState<number | null>(null);

  async function pickAndValidateFile(): Promise<void> {
    const file = await services.files.pickFile();
    if (!file) return;
    setProgress(0);
    try {
      const backup = await readBackup(file);
      setSelection({ status: 'valid', backup, preview: await previewRestore(database, backup) });
    } catch (error) {
      if (!(error instanceof BackupRejectedError)) throw error;
      setSelection({ status: 'rejected', rejection: error });
    } finally {
      setProgress(null);
    }
  }

  async function restoreBackup(backup: Backup): Promise<void> {
    const isRestored = await runWrite(async () => {
      setProgress(0);
      await restoreRecords(database, backup, setProgress).finally(() => setProgress(null));
      await restoreSettings(settingsStore, backup);
    });
    if (!isRestored) return;
    showToast(t('restore.restored'));
    onRestored();
  }

  return { selection, progress, chooseFile: () => runTask(pickAndValidateFile), restoreBackup };
}
