import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionStep } from '@/db/column-types';
import type { Countdown } from '@/lib/runner/countdown';
import { createIdleHold, getPhaseName } from '@/lib/runner/step-rules';

import { CountdownRing } from './countdown-ring';

interface StepTimerProps {
  step: SessionStep;
  countdown: Countdown | null;
}

export function StepTimer({ step, countdown }: StepTimerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CountdownRing
      countdown={countdown ?? createIdleHold(step)}
      phaseLabel={t(`runner.phases.${getPhaseName(step, countdown)}`)}
    />
  );
}
