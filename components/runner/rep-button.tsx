import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { layout } from '@/constants/layout';
import { DIAL_SIZE, RADII } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

/** Replaces the countdown ring in an exercise without a hold. */
export function RepButton(props: Pick<TouchableProps, 'onPress' | 'onLongPress'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={`+1. ${t('runner.countRep')}`}
      style={[layout.center, styles.dial]}
    >
      <AppText variant="timer" color="accent" maxFontSizeMultiplier={1}>
        +1
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
}));
