import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from './use-app-navigation';
import { useFeedback } from './use-feedback';

/**
 * While `isActive`, the screen closes only if `confirmLeave` resolves to true. This covers the
 * header button, the back gesture and Android's back button.
 * Returns a function that disables the guard, to call after saving.
 */
export function useLeaveGuard(isActive: boolean, confirmLeave: () => Promise<boolean>): () => void {
  const navigation = useAppNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(isActive, async ({ data }) => {
    if (isDisabledRef.current || (await confirmLeave())) navigation.dispatch(data.action);
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}

export function useUnsavedChangesGuard(isDirty: boolean): () => void {
  const { t } = useTranslation();
  const { confirmAction } = useFeedback();
  return useLeaveGuard(isDirty, () =>
    confirmAction({
      title: t('unsaved.title'),
      message: t('unsaved.message'),
      confirmLabel: t('unsaved.discard'),
      dismissLabel: t('unsaved.keepEditing'),
    }),
  );
}
