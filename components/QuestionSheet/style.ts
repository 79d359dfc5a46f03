import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  summary: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  open: { margin: -10 },
  group: { gap: 6 },
});
