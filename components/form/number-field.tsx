import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';

import { TextField, type TextFieldProps } from './text-field';

interface NumberFieldProps<Values extends FieldValues, Output> extends TextFieldProps<
  Values,
  Output
> {
  /** Completes the accessible name, since a list repeats `label` in every row. */
  subject: string;
}

/** A compact numeric input under a caption, for a row of a list. */
export function NumberField<Values extends FieldValues, Output>({
  label,
  subject,
  ...fieldProps
}: NumberFieldProps<Values, Output>): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <TextField {...fieldProps} label={`${label}: ${subject}`} inputMode="numeric" />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 72, gap: 2 },
});
