import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useStoreRequest } from '@/hooks/purchase/use-store-request';

export function RestorePurchaseButton(): ReactElement {
  const { t } = useTranslation();
  const { sendRequest, isWaiting, notice } = useStoreRequest();
  return (
    <>
      <Button
        label={t('purchase.restore')}
        variant="secondary"
        disabled={isWaiting}
        onPress={() => sendRequest('restore')}
      />
      {notice !== null && <Banner tone="accent" message={notice} />}
    </>
  );
}
