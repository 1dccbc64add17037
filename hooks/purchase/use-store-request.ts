import type { ParseKeys } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useFeedback } from '@/hooks/use-feedback';
import { useRuntime } from '@/hooks/use-runtime';
import { useTask } from '@/hooks/use-task';
import type { StoreResult } from '@/lib/purchase/purchase-service';

const NOTICE_KEYS: Partial<Record<StoreResult['status'], ParseKeys>> = {
  pending: 'purchase.pending',
  absent: 'purchase.nothingToRestore',
  revoked: 'purchase.nothingToRestore',
  unknown: 'purchase.unavailable',
};

interface StoreRequestState {
  sendRequest: (request: 'buy' | 'restore') => void;
  isWaiting: boolean;
  /** Explains why the last request did not unlock. A cancellation has no notice. */
  notice: string | null;
}

export function useStoreRequest(): StoreRequestState {
  const { t } = useTranslation();
  const { syncEntitlement } = useRuntime();
  const { showToast } = useFeedback();
  const runTask = useTask();
  const [isWaiting, setIsWaiting] = useState(false);
  const [noticeKey, setNoticeKey] = useState<ParseKeys>();

  function sendRequest(request: 'buy' | 'restore'): void {
    void runTask(async () => {
      setNoticeKey(undefined);
      setIsWaiting(true);
      const status = await syncEntitlement(request).finally(() => setIsWaiting(false));
      const newNoticeKey = NOTICE_KEYS[status];
      setNoticeKey(newNoticeKey);
      if (newNoticeKey) AccessibilityInfo.announceForAccessibility(t(newNoticeKey));
      if (status === 'owned') showToast(t('purchase.owned'));
    });
  }

  return { sendRequest, isWaiting, notice: noticeKey ? t(noticeKey) : null };
}
