import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { layout } from '@/constants/layout';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';

import { FieldError } from './field-error';

export interface TextFieldProps<Values extends FieldValues, Output> extends Pick<
  TextInputProps,
  'multiline' | 'inputMode' | 'autoCapitalize'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The accessible name. The caller renders the visible label. */
  label: string;
  /** Called after the user changes the text. */
  onEdit?: () => void;
}

/** An input with its validation message. It has no `maxLength`, which would cut pasted text. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  onEdit,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur, disabled },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <View style={layout.tightStack}>
      <TextInput
        {...inputProps}
        ref={ref}
        mode="outlined"
        dense
        aria-label={label}
        value={value}
        onChangeText={(text) => {
          onChange(text);
          onEdit?.();
        }}
        onBlur={onBlur}
        // A multi-line input grows instead, so that iOS scrolls the form to keep it in view.
        scrollEnabled={false}
        editable={!disabled}
        error={error !== undefined}
        selectTextOnFocus={inputProps.inputMode === 'numeric'}
        outlineStyle={styles.outline}
        contentStyle={inputProps.multiline ? styles.multiline : styles.singleLine}
      />
      <FieldError messageKey={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADII.control },
  singleLine: { minHeight: MIN_TOUCH_SIZE },
  multiline: { minHeight: 92, paddingTop: SPACING.md, paddingBottom: SPACING.md },
});
