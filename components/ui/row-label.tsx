import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@/constants/layout';

import { AppText } from './app-text';

export interface RowLabelProps {
  label: string;
  hint?: string;
}

/** A title over an optional second line. It fills the free width of a row. */
export function RowLabel({ label, hint }: RowLabelProps): ReactElement {
  return (
    <View style={layout.fill}>
      <AppText variant="strong">{label}</AppText>
      {hint !== undefined && (
        <AppText variant="footnote" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}
