import type { ReactElement } from 'react';

import { RADII } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  checked: boolean;
  onPress: () => void;
  accessibleName?: string;
  disabled?: boolean;
}

export function Chip({
  label,
  checked,
  accessibleName = label,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={accessibleName}
      aria-checked={checked}
      style={[styles.chip, checked && styles.checked]}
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
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.backdrop,
  },
  checked: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
