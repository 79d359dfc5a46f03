import { StyleSheet } from 'react-native';
import { SIZE } from '@/lib/constants/theme';

export const styles = StyleSheet.create({
  viewer: { flex: 1, gap: SIZE.gap },
  stage: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  caption: { paddingHorizontal: SIZE.gutter },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: 24 },
});
