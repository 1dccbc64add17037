import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

export interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a target of at least 48 × 48 and press feedback. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  children,
  ...props
}: TouchableProps): ReactElement {
  const colors = useColors();
  return (
    <TouchableRipple
      {...props}
      role={role}
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={[styles.target, style]}
      onPress={() => onPress()}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
});
