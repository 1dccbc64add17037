import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TEXT_VARIANTS, type ColorRole, type TextVariant } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      {...textProps}
      style={[styles[variant], colorStyles[color], centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_VARIANTS, centered: { textAlign: 'center' } });

const useColorStyles = createStylesHook((colors) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);
