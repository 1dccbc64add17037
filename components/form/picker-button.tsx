import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { layout } from '@/constants/layout';
import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

interface PickerButtonProps {
  icon: IconName;
  label: string;
  valueText: string;
  onPress: () => void;
  disabled?: boolean;
}

/** Looks like an input, shows the current value and opens a picker. */
export function PickerButton({
  icon,
  label,
  valueText,
  ...props
}: PickerButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={`${label}: ${valueText}`}
      style={[layout.tightRow, styles.button]}
    >
      <Icon name={icon} size={22} />
      <AppText style={layout.shrink}>{valueText}</AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
}));
