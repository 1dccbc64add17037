import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { LIMITS } from '@/constants/limits';

/** `messageKey` is the message of a validation rule, which is a translation key. */
export function FieldError({ messageKey }: { messageKey?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!messageKey) return null;
  return (
    <AppText role="alert" variant="label" color="danger">
      {t(messageKey as ParseKeys, LIMITS)}
    </AppText>
  );
}
