import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { layout } from '@/constants/layout';
import { MIN_TOUCH_SIZE } from '@/constants/theme';

import { RowLabel, type RowLabelProps } from './row-label';

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  /** The new value is shown until a returned promise settles, so the switch does not snap back. */
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
  /** When false, touches outside the switch itself reach the parent. */
  isRowPressable?: boolean;
}

/** The whole row is the touch target. Screen readers operate the switch itself. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
  isRowPressable = true,
}: SwitchRowProps): ReactElement {
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function changeValue(newValue: boolean): Promise<void> {
    setPendingValue(newValue);
    await onChange(newValue);
    setPendingValue(null);
  }

  const content = (
    <>
      <RowLabel label={label} hint={hint} />
      {/* The native Switch does not support aria-label. */}
      <Switch
        accessibilityLabel={label}
        value={pendingValue ?? value}
        onValueChange={changeValue}
        disabled={disabled}
      />
    </>
  );
  if (!isRowPressable) return <View style={[layout.row, styles.row]}>{content}</View>;

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={disabled}
      onPress={() => changeValue(!value)}
      style={({ pressed }) => [layout.row, styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
});
