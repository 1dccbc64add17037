import { useTranslation } from 'react-i18next';

import type { FeedbackState } from '@/lib/feedback/feedback-store';

import { useRuntime } from './use-runtime';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
}

interface Feedback {
  showDialog: FeedbackState['showDialog'];
  showToast: (message: string) => void;
  showAlert: (title: string, message: string) => void;
  /** Asks before a destructive action. Resolves to true if the user confirms. */
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
}

export function useFeedback(): Feedback {
  const { t } = useTranslation();
  const { showDialog, setToast } = useRuntime().feedbackStore.getState();

  function showAlert(title: string, message: string): void {
    void showDialog({ title, message, choices: [], dismissLabel: t('common.ok') });
  }

  async function confirmAction({
    title,
    message,
    confirmLabel,
    dismissLabel = t('common.cancel'),
  }: Confirmation): Promise<boolean> {
    const choices = [{ value: 'confirm', label: confirmLabel, isDestructive: true }];
    return (await showDialog({ title, message, choices, dismissLabel })) !== null;
  }

  return { showDialog, showToast: setToast, showAlert, confirmAction };
}
