import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgramCard } from '@/components/program/program-card';
import { ProgramSessionCard } from '@/components/program/program-session-card';
import { ProgramWeek } from '@/components/program/program-week';
import { Button } from '@/components/ui/button';
import { QueryBoundary } from '@/components/ui/query-boundary';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { WINTER_PROGRAM } from '@/content/winter-program';
import { useStartSession } from '@/hooks/session/use-start-session';
import { useLoggedProgramSessionsQuery } from '@/hooks/use-database-queries';
import { useActiveHorse } from '@/hooks/use-ownership';
import { getProgramProgress, outlineProgramSession } from '@/lib/program/program-rules';

const WEEKS = Array.from({ length: WINTER_PROGRAM.weeks }, (_, index) => index + 1);

export function ProgramsScreen(): ReactElement {
  const { t } = useTranslation();
  const horse = useActiveHorse();
  const query = useLoggedProgramSessionsQuery(horse.id);
  const startSession = useStartSession(horse.id);
  const progress = getProgramProgress(query.data ?? []);
  const { nextSession } = progress;
  // The first week fills the screen. The others render after the first frame.
  const weeks = useDeferredValue(WEEKS, WEEKS.slice(0, 1));

  const nextButton = query.isSuccess && nextSession && (
    <Button
      label={t('program.next', { title: t(nextSession.titleKey) })}
      icon="play"
      onPress={() => startSession(outlineProgramSession(nextSession))}
    />
  );

  return (
    <Screen hasTabBar title={t('tabs.programs')} caption={horse.name} footer={nextButton}>
      <QueryBoundary query={query}>
        {(loggedSessionIds) => (
          <ScrollContent>
            <ProgramCard horseId={horse.id} progress={progress} />
            {weeks.map((week) => (
              <ProgramWeek
                key={week}
                week={week}
                renderSession={(session) => (
                  <ProgramSessionCard
                    key={session.id}
                    session={session}
                    isDone={loggedSessionIds.includes(session.id)}
                    isNext={session === nextSession}
                    onPress={() => startSession(outlineProgramSession(session))}
                  />
                )}
              />
            ))}
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
