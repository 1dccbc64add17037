import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorScreen } from '@/components/ui/error-screen';
import { MigrationError, NewerDatabaseError } from '@/db/migrate';

function getMessageKey(error: unknown): ParseKeys {
  if (error instanceof NewerDatabaseError) return 'errors.startupNewer';
  if (error instanceof MigrationError) return 'errors.startupMigration';
  return 'errors.startupOpen';
}

export function StartupErrorScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorScreen
      title={t('errors.startupTitle')}
      message={t(getMessageKey(error))}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}
