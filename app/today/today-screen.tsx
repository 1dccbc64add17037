import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HorseBar } from '@/components/horses/horse-bar';
import { HorseCautions } from '@/components/horses/horse-cautions';
import { ReadOnlyBanner } from '@/components/horses/read-only-banner';
import { LockNotice } from '@/components/purchase/lock-notice';
import { AgendaView } from '@/components/today/agenda-view';
import { ResumeCard } from '@/components/today/resume-card';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { QueryFallback } from '@/components/ui/query-boundary';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useAgenda } from '@/hooks/session/use-agenda';
import { useStartSession } from '@/hooks/session/use-start-session';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDateFormatter } from '@/hooks/use-language';
import { useActiveHorse, useIsAllowed } from '@/hooks/use-ownership';
import { useToday } from '@/hooks/use-today';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatDate = useDateFormatter();
  const today = useToday();
  const horse = useActiveHorse();
  const canTrain = useIsAllowed({ horseId: horse.id });
  const { query, agenda, isLogged } = useAgenda(horse, today);
  const startSession = useStartSession(horse.id);
  const outline = canTrain ? agenda?.outline : null;

  const startButton = outline && outline.items.length > 0 && (
    <Button
      label={isLogged ? t('today.startAnother') : t('today.start')}
      icon="play"
      variant={isLogged ? 'secondary' : 'primary'}
      onPress={() => startSession(outline)}
    />
  );

  return (
    <Screen
      hasTabBar
      title={t('tabs.today')}
      caption={formatDate(today, 'weekdayDayMonth')}
      rightAction={
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={startButton}
    >
      <ScrollContent>
        <LockNotice />
        <HorseBar />
        <ReadOnlyBanner horseId={horse.id} />
        {canTrain && <ResumeCard horseId={horse.id} />}
        {isLogged && <Banner tone="success" message={t('today.logged')} />}
        <HorseCautions horse={horse} />
        {canTrain &&
          (agenda ? <AgendaView horse={horse} agenda={agenda} /> : <QueryFallback query={query} />)}
      </ScrollContent>
    </Screen>
  );
}
