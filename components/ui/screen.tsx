import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

export interface ScreenProps extends ScreenHeaderProps {
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar covers the bottom inset. */
  hasTabBar?: boolean;
  children: ReactNode;
}

export function Screen({ footer, hasTabBar, children, ...headerProps }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetPadding = { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom };
  return (
    <View style={[styles.page, insetPadding]}>
      {/* Android draws edge to edge and does not resize the window, so both systems need padding. */}
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <ScreenHeader {...headerProps} />
        <View style={layout.fill}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
