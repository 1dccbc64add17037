import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { PINNED_MAX_FONT_SCALE } from '@/constants/theme';
import { isRunning } from '@/lib/runner/countdown';
import type { RunnerAction } from '@/lib/runner/runner-machine';
import {
  acceptsGestures,
  getCurrentStep,
  isLastStep,
  isTargetReached,
  isTimed,
  type RunnerState,
} from '@/lib/runner/runner-state';

import { GestureArea } from './gesture-area';
import { RepButton } from './rep-button';
import { RepCounter } from './rep-counter';
import { StepTimer } from './step-timer';
import { StepToolbar } from './step-toolbar';

interface PrimaryControl {
  action: RunnerAction;
  icon: IconName;
  labelKey: ParseKeys;
}

/** The large button always does what comes next, so one thumb position runs a whole session. */
function getPrimaryControl(state: RunnerState): PrimaryControl {
  const step = getCurrentStep(state);
  if (isRunning(state.countdown))
    return { action: 'pauseTimer', icon: 'pause', labelKey: 'runner.pause' };
  if (isTargetReached(step) || step.excluded) {
    return isLastStep(state)
      ? { action: 'nextStep', icon: 'flag-checkered', labelKey: 'runner.finishSession' }
      : { action: 'nextStep', icon: 'arrow-right', labelKey: 'runner.nextExercise' };
  }
  return isTimed(step)
    ? { action: 'startTimer', icon: 'play', labelKey: 'runner.start' }
    : { action: 'countRep', icon: 'plus', labelKey: 'runner.countRep' };
}

interface RunnerPanelProps {
  state: RunnerState;
  dispatch: (action: RunnerAction) => void;
}

/** The timer, the counter and every control, pinned within reach of the thumb. */
export function RunnerPanel({ state, dispatch }: RunnerPanelProps): ReactElement {
  const { t } = useTranslation();
  const step = getCurrentStep(state);
  const { action, icon, labelKey } = getPrimaryControl(state);
  const completeStep = acceptsGestures(state) ? (): void => dispatch('completeStep') : undefined;

  return (
    <>
      <GestureArea isEnabled={acceptsGestures(state)} dispatch={dispatch} style={styles.counters}>
        {isTimed(step) ? (
          <StepTimer step={step} countdown={state.countdown} />
        ) : (
          <RepButton onPress={() => dispatch('countRep')} onLongPress={completeStep} />
        )}
        <RepCounter step={step} dispatch={dispatch} />
      </GestureArea>
      <StepToolbar state={state} dispatch={dispatch} />
      <Button
        label={t(labelKey)}
        icon={icon}
        maxFontScale={PINNED_MAX_FONT_SCALE}
        style={styles.primary}
        onPress={() => dispatch(action)}
        onLongPress={completeStep}
      />
    </>
  );
}

const styles = StyleSheet.create({
  counters: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  primary: { minHeight: 60 },
});
