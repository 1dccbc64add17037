import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';

export function ExcludedLabel(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="label" color="warning">
      {t('exercise.excluded')}
    </AppText>
  );
}
