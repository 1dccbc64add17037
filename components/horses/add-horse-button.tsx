import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useAccessGate } from '@/hooks/purchase/use-access-gate';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function AddHorseButton({ variant }: { variant: 'plain' | 'secondary' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireAccess = useAccessGate();
  return (
    <Button
      label={t('horse.add')}
      icon="plus"
      variant={variant}
      onPress={() =>
        requireAccess({ feature: 'moreHorses' }, () => navigation.navigate('NewHorse'))
      }
    />
  );
}
