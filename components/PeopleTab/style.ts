import { RADIUS, SIZE } from '@/lib/constants/theme';
import { themedStyles } from '@/lib/hooks/useTheme';

export const useStyles = themedStyles((colors) => ({
  stack: { gap: SIZE.gap },
  invitation: { paddingTop: 56 },
  firstButton: { alignSelf: 'center' },
  nameField: { maxHeight: 150 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SIZE.gap, paddingTop: 6 },
  tile: { flexGrow: 1, flexBasis: 140, gap: 2, padding: 14, borderRadius: RADIUS.stat },
  tileTop: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'center', marginBottom: 6 },
  table: { paddingVertical: 2, paddingRight: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  cells: { flex: 1, justifyContent: 'center', gap: 2, minHeight: 56, paddingVertical: 10 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  figureRow: { justifyContent: 'center', gap: 2, minHeight: SIZE.touch, paddingVertical: 8 },
  shrinks: { flexShrink: 1 },
  figure: { marginLeft: 'auto' },
  rowEnd: { width: SIZE.touch, alignItems: 'center' },
}));
