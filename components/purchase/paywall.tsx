import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { BrandHeading } from '@/components/ui/brand-heading';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconRow } from '@/components/ui/icon-row';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { StackScreen } from '@/components/ui/stack-screen';
import { layout } from '@/constants/layout';
import { useStoreProduct } from '@/hooks/purchase/use-store-product';
import { useStoreRequest } from '@/hooks/purchase/use-store-request';

/** The offer. A locked screen renders it in place of its content, until the purchase succeeds. */
export function Paywall({ hasTabBar }: { hasTabBar?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { data: product, isFetching, refetch } = useStoreProduct(useIsFocused());
  const { sendRequest, isWaiting, notice } = useStoreRequest();
  const storeNotice = notice ?? (product === null ? t('purchase.unavailable') : null);
  const Container = hasTabBar ? Screen : StackScreen;

  const buyButton = product ? (
    <Button
      label={t('purchase.buy', { price: product.price })}
      disabled={isWaiting}
      onPress={() => sendRequest('buy')}
    />
  ) : (
    <Button
      label={isFetching ? t('common.loading') : t('common.retry')}
      disabled={isFetching}
      onPress={refetch}
    />
  );

  const footer = (
    <>
      {storeNotice !== null && <Banner tone="accent" message={storeNotice} />}
      {buyButton}
      <Button
        label={t('purchase.restore')}
        variant="plain"
        disabled={isWaiting}
        onPress={() => sendRequest('restore')}
      />
    </>
  );

  return (
    <Container title={t('purchase.title')} hasTabBar={hasTabBar} footer={footer}>
      <ScrollContent>
        <BrandHeading title={t('purchase.headline')} subtitle={t('purchase.terms')} />
        <Card style={layout.looseStack}>
          <IconRow icon="book-open-variant" text={t('purchase.benefits.library')} />
          <IconRow icon="snowflake" text={t('purchase.benefits.program')} />
          <IconRow icon="calendar-week" text={t('purchase.benefits.plan')} />
          <IconRow icon="bell-outline" text={t('purchase.benefits.reminders')} />
          <IconRow icon="chart-bar" text={t('purchase.benefits.progress')} />
          <IconRow icon="horse-variant" text={t('purchase.benefits.horses')} />
        </Card>
      </ScrollContent>
    </Container>
  );
}
