import { RADIUS, SIZE } from '@/lib/constants/theme';
import { themedStyles } from '@/lib/hooks/shared/useTheme';

export const useStyles = themedStyles((colors) => ({
  stack: { gap: SIZE.gap },
  invitation: { paddingTop: 56 },
  firstButton: { alignSelf: 'center' },
  nameField: { maxHeight: 150 },
  remarksField: { minHeight: 150, maxHeight: 220, fontSize: 15, textAlignVertical: 'top' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SIZE.gap, paddingTop: 6 },
  tile: {
    flexGrow: 1,
    flexBasis: 115,
    gap: 4,
    paddingLeft: 14,
    paddingRight: 8,
    paddingVertical: 12,
    borderRadius: RADIUS.stat,
  },
  wideTile: { flexBasis: 155 },
  fullTile: { flexBasis: '100%' },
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
  topAligned: { alignItems: 'flex-start' },
  aside: { alignItems: 'flex-end', gap: 3, maxWidth: '100%' },
  figureRow: { justifyContent: 'center', gap: 2, minHeight: SIZE.touch, paddingVertical: 8 },
  // Words wrap beside their figure, until a very long figure needs a line of its own.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  named: { flexBasis: 'auto', flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinks: { flexShrink: 1 },
  sum: { marginTop: 4, borderTopWidth: 1, borderTopColor: colors.hairline },
  figure: { marginLeft: 'auto' },
  rowEnd: { width: SIZE.touch, alignItems: 'center' },
}));
