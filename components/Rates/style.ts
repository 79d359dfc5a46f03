import { StyleSheet } from 'react-native';
import { RADIUS } from '@/lib/constants/theme';

export const styles = StyleSheet.create({
  card: { gap: 3, paddingVertical: 12 },
  top: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  // Pulled out by the buttons' own padding, so that their words line up with the text above.
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -12, marginBottom: -8 },
  note: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: 14, borderRadius: RADIUS.tile },
  noteText: { flexGrow: 1, flexBasis: 140, paddingVertical: 8 },
  change: { gap: 14 },
});
