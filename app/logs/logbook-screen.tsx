import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { LogRow } from '@/components/logs/log-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryBoundary } from '@/components/ui/query-boundary';
import { Screen } from '@/components/ui/screen';
import { layout } from '@/constants/layout';
import { useAccessGate } from '@/hooks/purchase/use-access-gate';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLogbookQuery } from '@/hooks/use-database-queries';
import { useActiveHorse } from '@/hooks/use-ownership';

export function LogbookScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: horseId, name } = useActiveHorse();
  const query = useLogbookQuery(horseId);
  const requireAccess = useAccessGate();

  function openNewLog(): void {
    requireAccess({ horseId }, () => navigation.navigate('NewLog', { horseId }));
  }

  const emptyState = (
    <EmptyState icon="notebook-outline" title={t('log.emptyTitle')} message={t('log.emptyMessage')}>
      <Button label={t('log.emptyAction')} icon="pencil-outline" onPress={openNewLog} />
    </EmptyState>
  );

  return (
    <Screen
      hasTabBar
      title={t('tabs.logbook')}
      caption={name}
      rightAction={<IconButton icon="plus" label={t('log.add')} onPress={openNewLog} />}
    >
      <QueryBoundary query={query}>
        {(logs) => (
          <FlatList
            key={horseId}
            data={logs}
            renderItem={({ item }) => <LogRow log={item} />}
            initialNumToRender={6}
            windowSize={5}
            onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
            ListHeaderComponent={
              <Button
                label={t('progress.title')}
                icon="chart-bar"
                variant="secondary"
                onPress={() => navigation.navigate('Progress')}
              />
            }
            ListEmptyComponent={emptyState}
            contentContainerStyle={layout.list}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
