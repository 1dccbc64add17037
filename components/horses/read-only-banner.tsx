import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsAllowed } from '@/hooks/use-ownership';

/** Renders nothing for a horse that can be edited. */
export function ReadOnlyBanner({ horseId }: { horseId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isEditable = useIsAllowed({ horseId });
  if (isEditable) return null;
  return (
    <Banner tone="accent" title={t('horse.readOnlyTitle')} message={t('horse.readOnlyMessage')}>
      <Button
        label={t('purchase.unlock')}
        variant="secondary"
        onPress={() => navigation.navigate('Paywall')}
      />
    </Banner>
  );
}
