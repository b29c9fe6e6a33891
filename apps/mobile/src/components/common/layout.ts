/** Layout styles that many components share. */

import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  snugRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  /** Two ends of a line, which fall onto two lines when large text needs the room. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stack: { gap: spacing.sm },
});
