import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useOwnership } from '@/hooks/use-ownership';
import { useWrite } from '@/hooks/use-write';
import { clearLockReason } from '@/lib/purchase/entitlement-writes';

import { RestorePurchaseButton } from './restore-purchase-button';

/** Explains why the full version was locked, until the user dismisses it. */
export function LockNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { lockReason } = useOwnership();
  const runWrite = useWrite();
  if (!lockReason) return null;
  return (
    <Banner
      tone="warning"
      title={t('purchase.lockedTitle')}
      message={t(`purchase.lockReasons.${lockReason}`)}
    >
      <RestorePurchaseButton />
      <Button
        label={t('common.close')}
        variant="secondary"
        onPress={() => runWrite(clearLockReason)}
      />
    </Banner>
  );
}
