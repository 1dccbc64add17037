import { StyleSheet } from 'react-native';

import { SPACING } from './theme';

/** Arrangements that most components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stack: { gap: SPACING.sm },
  tightStack: { gap: SPACING.xs },
  looseStack: { gap: SPACING.lg, padding: SPACING.lg },
  page: { flexGrow: 1, gap: SPACING.xl, padding: SPACING.lg, paddingTop: SPACING.sm },
  list: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
});
