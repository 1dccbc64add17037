import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/constants/layout';
import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The action that leads on from this state. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[layout.center, styles.disc]}>
        <Icon name={icon} size={32} color="accent" />
      </View>
      <AppText role="heading" aria-level={2} variant="title" centered>
        {title}
      </AppText>
      <AppText color="secondaryText" centered>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flexGrow: 1, justifyContent: 'center', gap: 14, padding: SPACING.lg },
  disc: {
    width: 68,
    height: 68,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentTint,
  },
}));
