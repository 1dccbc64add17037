import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { layout } from '@/constants/layout';
import { MIN_TOUCH_SIZE } from '@/constants/theme';

import { RowLabel, type RowLabelProps } from './row-label';

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the touch target. Screen readers operate the switch itself. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [layout.row, styles.row, pressed && styles.pressed]}
    >
      <RowLabel label={label} hint={hint} />
      <Switch aria-label={label} value={value} onValueChange={onChange} disabled={disabled} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
});
