import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@/constants/layout';
import { toggleItem } from '@/lib/collections/toggle-item';

import { Chip } from './chip';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
}

interface RadioChipsProps<Value> extends ChipGroupProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioChips<Value>({
  label,
  options,
  value,
  onChange,
}: RadioChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface CheckboxChipsProps<Value> extends ChipGroupProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
  disabled?: boolean;
}

export function CheckboxChips<Value>({
  label,
  options,
  values,
  onChange,
  disabled,
}: CheckboxChipsProps<Value>): ReactElement {
  return (
    <View role="group" aria-label={label} style={layout.wrap}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="checkbox"
          label={option.label}
          checked={values.includes(option.value)}
          disabled={disabled}
          onPress={() => onChange(toggleItem(values, option.value))}
        />
      ))}
    </View>
  );
}
