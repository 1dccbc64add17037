import type { ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { TEXT_VARIANTS, type ColorRole, type TextVariant } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  centered?: boolean;
  children: ReactNode;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const colorAndAlignment = {
    color: colors[color],
    textAlign: centered ? 'center' : 'left',
  } as const;
  return <Text {...textProps} style={[TEXT_VARIANTS[variant], colorAndAlignment, style]} />;
}
