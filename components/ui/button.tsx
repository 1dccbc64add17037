import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { layout } from '@/constants/layout';
import { RADII, SPACING, type ColorRole } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  danger: 'danger',
  plain: 'accent',
} satisfies Record<string, ColorRole>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  disabled?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  onLongPress,
  variant = 'primary',
  icon,
  disabled,
  maxFontScale,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
    >
      {icon && <Icon name={icon} size={22} color={color} />}
      <AppText
        variant="strong"
        color={color}
        centered
        maxFontSizeMultiplier={maxFontScale}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.page, borderWidth: 1, borderColor: colors.accentBorder },
  danger: { backgroundColor: colors.page, borderWidth: 1, borderColor: colors.border },
  plain: {},
  disabled: { opacity: 0.45 },
}));
