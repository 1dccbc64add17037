import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';
import { useTask } from '@/hooks/use-task';
import type { OutgoingFile } from '@/lib/files/file-service';
import { createBackup } from '@/lib/transfer/create-backup';
import { createCsvExport } from '@/lib/transfer/csv-export';

interface FileExport {
  shareCsv: () => void;
  shareBackup: () => void;
  /** From 0 to 1 until the share sheet closes, and `null` otherwise. */
  progress: number | null;
}

export function useFileExport(): FileExport {
  const { t } = useTranslation();
  const { database, services, settingsStore } = useRuntime();
  const [, setLastBackupAt] = useSetting('lastBackupAt');
  const runTask = useTask('transfer.shareFailedTitle');
  const [progress, setProgress] = useState<number | null>(null);

  function shareFile(createFile: () => Promise<OutgoingFile>): Promise<boolean> {
    return runTask(async () => {
      setProgress(0);
      try {
        await services.files.shareFile(await createFile());
      } finally {
        setProgress(null);
      }
    });
  }

  async function shareCsv(): Promise<void> {
    const { decimalSeparator } = getLocales()[0];
    await shareFile(() =>
      createCsvExport(database, { t, decimalSeparator, onProgress: setProgress }),
    );
  }

  async function shareBackup(): Promise<void> {
    const { stored } = settingsStore.getState();
    if (await shareFile(() => createBackup(database, stored, setProgress)))
      setLastBackupAt(Date.now());
  }

  return { shareCsv, shareBackup, progress };
}
