import type { ParseKeys } from 'i18next';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessDeniedError } from '@/lib/access/access-queries';

import { useFeedback } from './use-feedback';

/**
 * Returns a function that runs `task` and resolves to whether it succeeded. A failure is shown
 * in a dialog. A call made while a task is running is ignored, so a double tap acts once.
 */
export function useTask(
  failureTitleKey: ParseKeys = 'errors.saveTitle',
): (task: () => Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const { showAlert } = useFeedback();
  const isRunningRef = useRef(false);

  return async function runTask(task) {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    try {
      await task();
      return true;
    } catch (error) {
      console.warn('Task failed', error);
      const isDenied = error instanceof AccessDeniedError;
      showAlert(t(failureTitleKey), isDenied ? t('errors.accessMessage') : t('errors.saveMessage'));
      return false;
    } finally {
      isRunningRef.current = false;
    }
  };
}
