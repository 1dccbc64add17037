import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { layout } from '@/constants/layout';
import { PINNED_MAX_FONT_SCALE, RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';
import type { RunnerAction } from '@/lib/runner/runner-machine';
import { isLastStep, type RunnerState } from '@/lib/runner/runner-state';

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

function ToolbarButton({ icon, label, ...props }: ToolbarButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[layout.center, styles.button, props.disabled && styles.disabled]}
    >
      <Icon name={icon} color="text" />
      <AppText variant="caption" centered maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface StepToolbarProps {
  state: RunnerState;
  dispatch: (action: RunnerAction) => void;
}

export function StepToolbar({ state, dispatch }: StepToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        icon="arrow-left"
        label={t('runner.previous')}
        disabled={state.stepIndex === 0}
        onPress={() => dispatch('previousStep')}
      />
      <ToolbarButton
        icon="restart"
        label={t('runner.reset')}
        disabled={state.countdown === null}
        onPress={() => dispatch('resetTimer')}
      />
      <ToolbarButton
        icon="debug-step-over"
        label={t('runner.skip')}
        onPress={() => dispatch('skipStep')}
      />
      <ToolbarButton
        icon={isLastStep(state) ? 'flag-checkered' : 'arrow-right'}
        label={isLastStep(state) ? t('runner.finish') : t('runner.next')}
        onPress={() => dispatch('nextStep')}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toolbar: { flexDirection: 'row', gap: 6 },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 60,
    minHeight: 54,
    padding: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.backdrop,
  },
  disabled: { opacity: 0.4 },
}));
