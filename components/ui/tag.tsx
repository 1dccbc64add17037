import type { ReactElement } from 'react';

import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

import { AppText } from './app-text';

export function Tag({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <AppText variant="caption" color="accent" style={styles.tag}>
      {label}
    </AppText>
  );
}

const useStyles = createStylesHook((colors) => ({
  tag: {
    maxWidth: '100%',
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.card,
    backgroundColor: colors.accentTint,
  },
}));
