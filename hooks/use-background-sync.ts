import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { syncLanguage } from '@/lib/i18n/i18n';

import { useAppStateEvent } from './use-app-state-event';
import { useLanguage } from './use-language';
import { useRuntime } from './use-runtime';

/** Keeps the entitlement, reminders and language current. No screen waits for it. */
export function useBackgroundSync(): void {
  const { services, settingsStore, reminderSync, syncEntitlement } = useRuntime();
  const { i18n } = useTranslation();
  const language = useLanguage();

  function checkEntitlement(): void {
    // The stored entitlement stays valid, and the next return to the foreground retries.
    syncEntitlement('currentEntitlement').catch((error) =>
      console.warn('Entitlement check failed', error),
    );
  }

  const onEntitlementCheckDue = useEffectEvent(checkEntitlement);
  useEffect(() => {
    onEntitlementCheckDue();
    return services.purchases.addTransactionListener(() => onEntitlementCheckDue());
  }, [services]);

  // Runs at launch too. Notification texts are translated when they are scheduled.
  useEffect(() => {
    void reminderSync.rebuildSchedule();
  }, [reminderSync, language]);

  useAppStateEvent('active', () => {
    syncLanguage(i18n, settingsStore);
    checkEntitlement();
    void reminderSync.rebuildSchedule();
  });
}
