import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { IconRow } from '@/components/ui/icon-row';
import { layout } from '@/constants/layout';

export function DisclaimerCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={layout.looseStack}>
      <IconRow icon="information-outline" text={t('disclaimer.noAdvice')} />
      <IconRow icon="stethoscope" text={t('disclaimer.askVet')} />
      <IconRow icon="shield-check-outline" text={t('disclaimer.safety')} />
    </Card>
  );
}
