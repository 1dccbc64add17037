import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';

import { AppText } from './app-text';

interface SectionProps {
  title: string;
  /** Follows the title, for example "Required". */
  note?: string;
  children?: ReactNode;
}

/** An accent-bar heading over its content. It also labels form fields. */
export function Section({ title, note, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={layout.stack}>
      <View style={layout.tightRow}>
        <View style={styles.accentBar} />
        <View style={styles.texts}>
          <AppText role="heading" aria-level={2} variant="label" style={layout.shrink}>
            {title}
          </AppText>
          {note !== undefined && (
            <AppText variant="footnote" color="secondaryText">
              {note}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

export function TextSection({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Section title={title}>
      <AppText>{text}</AppText>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  accentBar: { width: 3, height: 15, borderRadius: 2, backgroundColor: colors.accent },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
}));
