import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import type { Horse } from '@/db/records';
import { getSessionTitle } from '@/lib/i18n/record-texts';
import type { Agenda } from '@/lib/session/agenda';

import { DefaultSessionOptions } from './default-session-options';
import { SessionOverview } from './session-overview';

export function AgendaView({ horse, agenda }: { horse: Horse; agenda: Agenda }): ReactElement {
  const { t } = useTranslation();
  switch (agenda.type) {
    case 'rest':
      return (
        <EmptyState
          icon="weather-night"
          title={t('plan.types.rest')}
          message={t('today.restMessage')}
        />
      );
    case 'riding':
      return (
        <EmptyState
          icon="horse-human"
          title={t('plan.types.riding')}
          message={t('today.ridingMessage')}
        />
      );
    case 'planned':
      return (
        <SessionOverview
          title={`${getSessionTitle(agenda.outline, t)} · ${agenda.time}`}
          horse={horse}
          outline={agenda.outline}
        />
      );
    case 'default':
      return (
        <SessionOverview
          title={getSessionTitle(agenda.outline, t)}
          horse={horse}
          outline={agenda.outline}
        >
          <DefaultSessionOptions horse={horse} isWarmUpOptional={agenda.outline.isWarmUpOptional} />
        </SessionOverview>
      );
  }
}
