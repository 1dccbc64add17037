import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/constants/layout';
import { PINNED_MAX_FONT_SCALE } from '@/constants/theme';
import type { SessionStep } from '@/db/column-types';
import type { RunnerAction } from '@/lib/runner/runner-machine';
import { isTargetReached } from '@/lib/runner/runner-state';
import { getSide } from '@/lib/runner/step-rules';

interface RepCounterProps {
  step: SessionStep;
  dispatch: (action: RunnerAction) => void;
}

export function RepCounter({ step, dispatch }: RepCounterProps): ReactElement {
  const { t } = useTranslation();
  const side = getSide(step);
  const isComplete = isTargetReached(step);
  return (
    <View style={[layout.shrink, layout.center, layout.tightStack]}>
      <AppText
        variant="label"
        color={side ? 'accent' : 'secondaryText'}
        centered
        maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
      >
        {side ? t(`runner.sides.${side}`) : t('exercise.reps')}
      </AppText>
      <AppText
        role="status"
        aria-label={t('runner.repCount', { done: step.repsDone, target: step.reps })}
        variant="counter"
        color={isComplete ? 'success' : 'text'}
        maxFontSizeMultiplier={1}
      >
        {`${step.repsDone}/${step.reps}`}
      </AppText>
      <View style={layout.tightRow}>
        <IconButton
          outlined
          icon="minus"
          label={t('runner.undoRep')}
          disabled={step.repsDone === 0}
          onPress={() => dispatch('undoRep')}
        />
        <IconButton
          outlined
          icon="check-all"
          label={t('runner.fillReps')}
          disabled={isComplete}
          onPress={() => dispatch('fillReps')}
        />
      </View>
    </View>
  );
}
