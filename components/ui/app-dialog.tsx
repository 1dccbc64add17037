import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';

import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

import { AppText } from './app-text';

interface AppDialogProps {
  title: string;
  onDismiss: () => void;
  /** Pinned under the scrolling content. */
  footer: ReactNode;
  children: ReactNode;
}

/** A native modal, which confines screen-reader focus. `footer` must include a dismiss button. */
export function AppDialog({ title, onDismiss, footer, children }: AppDialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <View style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onDismiss}
        />
        <Surface mode="flat" style={styles.surface}>
          <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </Surface>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
    backgroundColor: colors.scrim,
  },
  surface: {
    width: '100%',
    maxWidth: 364,
    maxHeight: '86%',
    borderRadius: RADII.large,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.sm },
  footer: { padding: SPACING.lg, paddingTop: SPACING.xs },
}));
