import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { RunnerPanel } from '@/components/runner/runner-panel';
import { StepContent } from '@/components/runner/step-content';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useRunner, type RunnerOptions } from '@/hooks/session/use-runner';
import { useSessionLeaveGuard } from '@/hooks/session/use-session-leave-guard';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useHorse } from '@/hooks/use-ownership';
import { getExerciseTitle } from '@/lib/i18n/record-texts';
import { acceptsGestures, getCurrentStep } from '@/lib/runner/runner-state';

interface RunnerScreenProps extends RunnerOptions {
  hasSaveFailed: boolean;
  onLock: () => void;
}

export function RunnerScreen({
  hasSaveFailed,
  onLock,
  ...options
}: RunnerScreenProps): ReactElement {
  const { session } = options;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const horse = useHorse(session.horseId);
  const runner = useRunner(options);
  const state = useStore(runner.store);
  const step = getCurrentStep(state);
  useSessionLeaveGuard(session.id, runner);

  // Hands-free mode passes over excluded steps, so the banner stays until a real step is left.
  const isAtStart = state.steps
    .slice(session.stepIndex, state.stepIndex)
    .every(({ excluded }) => excluded);

  return (
    <Screen
      title={getExerciseTitle(step.exerciseId, t)}
      caption={t('runner.position', { number: state.stepIndex + 1, total: state.steps.length })}
      leftAction={<IconButton icon="close" label={t('runner.leave')} onPress={navigation.goBack} />}
      rightAction={
        <IconButton icon="lock-open-outline" label={t('runner.lock')} onPress={onLock} />
      }
      footer={
        <>
          {hasSaveFailed && <Banner tone="warning" message={t('runner.saveFailed')} />}
          <RunnerPanel state={state} dispatch={runner.dispatch} />
        </>
      }
    >
      <StepContent
        key={state.stepIndex}
        exerciseId={step.exerciseId}
        isExcluded={step.excluded}
        showsVetBanner={horse?.healthFlag === true && isAtStart}
        acceptsGestures={acceptsGestures(state)}
        dispatch={runner.dispatch}
      />
    </Screen>
  );
}
