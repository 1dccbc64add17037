import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/use-app-navigation';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { StackScreen } from './stack-screen';

export function NotFoundScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StackScreen title={title}>
      <EmptyState
        icon="file-question-outline"
        title={t('errors.notFoundTitle')}
        message={t('errors.notFoundMessage')}
      >
        <Button label={t('common.close')} variant="secondary" onPress={navigation.goBack} />
      </EmptyState>
    </StackScreen>
  );
}
