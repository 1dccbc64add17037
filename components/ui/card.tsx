import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

import { Touchable, type TouchableProps } from './touchable';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

interface PressableCardProps extends TouchableProps {
  highlighted?: boolean;
}

export function PressableCard({ highlighted, style, ...props }: PressableCardProps): ReactElement {
  const styles = useStyles();
  return <Touchable {...props} style={[styles.card, highlighted && styles.highlighted, style]} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
