import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  checked: boolean;
  onPress: () => void;
  accessibleName?: string;
  /** Replaces the padding as the means of sizing the chip. */
  minWidth?: DimensionValue;
  disabled?: boolean;
}

export function Chip({
  label,
  checked,
  accessibleName = label,
  minWidth,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={accessibleName}
      aria-checked={checked}
      style={[styles.chip, minWidth ? { minWidth } : styles.padded, checked && styles.checked]}
    >
      <AppText variant="label" color={checked ? 'onAccent' : 'secondaryText'} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.backdrop,
  },
  padded: { paddingHorizontal: 14 },
  checked: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
