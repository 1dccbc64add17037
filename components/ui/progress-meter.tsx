import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

interface ProgressMeterProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressMeter({ label, fraction }: ProgressMeterProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: RADII.pill, backgroundColor: colors.border },
  bar: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
