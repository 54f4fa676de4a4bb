import { StyleSheet } from 'react-native';
import { GUTTER, SPACE } from '@/constants/layout';

/** Arrangements that many screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  stack: { gap: SPACE.md },
  gutters: { paddingHorizontal: GUTTER },
  centredText: { textAlign: 'center' },
});
