import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { Touchable } from '@/components/ui/touchable';
import { layout } from '@/constants/layout';
import type { ProgramSession } from '@/content/types';
import { WINTER_PROGRAM } from '@/content/winter-program';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsAllowed, useAccess } from '@/hooks/use-ownership';

interface ProgramWeekProps {
  week: number;
  renderSession: (session: ProgramSession) => ReactNode;
}

/** A week's heading and sessions. The heading of a locked week opens the Paywall. */
export function ProgramWeek({ week, renderSession }: ProgramWeekProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { fullUnlocked } = useAccess();
  const sessions = WINTER_PROGRAM.sessions.filter((session) => session.week === week);
  const isUnlocked = useIsAllowed({ programSessionId: sessions[0].id });
  const title = t('units.week', { number: week });

  if (isUnlocked) {
    return (
      <Section title={title} note={fullUnlocked ? undefined : t('program.free')}>
        {sessions.map(renderSession)}
      </Section>
    );
  }
  return (
    <View style={layout.stack}>
      <Touchable
        aria-label={t('common.locked', { title })}
        onPress={() => navigation.navigate('Paywall')}
        style={layout.row}
      >
        <View style={layout.fill}>
          <Section title={title} />
        </View>
        <Icon name="lock-outline" />
      </Touchable>
      {sessions.map(renderSession)}
    </View>
  );
}
