import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { layout } from '@/constants/layout';
import { toggleItem } from '@/lib/collections/toggle-item';

import { Chip } from './chip';

interface ChipOptions<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Aligns the chips in columns. */
  minChipWidth?: DimensionValue;
  disabled?: boolean;
}

interface ChipGroupProps<Value> extends ChipOptions<Value> {
  chipRole: 'radio' | 'checkbox';
  checkedValues: readonly Value[];
  onPress: (value: Value) => void;
}

function ChipGroup<Value>({
  label,
  options,
  minChipWidth,
  disabled,
  chipRole,
  checkedValues,
  onPress,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View
      role={chipRole === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      style={layout.wrap}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={chipRole}
          label={option.label}
          checked={checkedValues.includes(option.value)}
          minWidth={minChipWidth}
          disabled={disabled}
          onPress={() => onPress(option.value)}
        />
      ))}
    </View>
  );
}

interface RadioChipsProps<Value> extends ChipOptions<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioChips<Value>({
  value,
  onChange,
  ...props
}: RadioChipsProps<Value>): ReactElement {
  return <ChipGroup {...props} chipRole="radio" checkedValues={[value]} onPress={onChange} />;
}

interface CheckboxChipsProps<Value> extends ChipOptions<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function CheckboxChips<Value>({
  values,
  onChange,
  ...props
}: CheckboxChipsProps<Value>): ReactElement {
  return (
    <ChipGroup
      {...props}
      chipRole="checkbox"
      checkedValues={values}
      onPress={(value) => onChange(toggleItem(values, value))}
    />
  );
}
