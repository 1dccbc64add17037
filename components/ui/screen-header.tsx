import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/constants/layout';
import { MIN_TOUCH_SIZE, PINNED_MAX_FONT_SCALE, SPACING } from '@/constants/theme';

import { AppText } from './app-text';

export interface ScreenHeaderProps {
  title: string;
  caption?: string;
  leftAction?: ReactNode;
  rightAction?: ReactNode;
}

export function ScreenHeader({
  title,
  caption,
  leftAction,
  rightAction,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.action}>{leftAction}</View>
      <View style={layout.fill}>
        <AppText
          role="heading"
          variant="title"
          centered
          maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText
            variant="footnote"
            color="secondaryText"
            centered
            maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
          >
            {caption}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{rightAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  action: { width: MIN_TOUCH_SIZE },
});
