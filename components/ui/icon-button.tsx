import type { ReactElement } from 'react';

import { layout } from '@/constants/layout';
import { RADII } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  outlined?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  outlined,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[layout.center, outlined ? styles.outlined : styles.bare, disabled && styles.disabled]}
    >
      <Icon name={icon} size={26} color={outlined ? 'accent' : 'secondaryText'} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bare: { borderRadius: RADII.pill },
  outlined: {
    width: 60,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.accentBorder,
  },
  disabled: { opacity: 0.35 },
}));
