import { RADIUS, SIZE } from '@/lib/constants/theme';
import { themedStyles } from '@/lib/hooks/shared/useTheme';

export const DONUT = { radius: 104, hole: 86 };

/** The chart library leaves `headroom` above the tallest bar. */
export const BARS = { height: 120, headroom: 10, widest: 28 };

export const useStyles = themedStyles((colors) => ({
  overview: { gap: 16 },
  donut: {
    width: 2 * DONUT.radius,
    height: 2 * DONUT.radius,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  offer: { alignSelf: 'center', marginVertical: -6 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 14, rowGap: 6 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  drawing: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: SIZE.gap },

  card: { padding: 0 },
  figures: { gap: 12, padding: 16 },
  aboveFoot: { paddingBottom: 0 },
  foot: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 36, paddingHorizontal: 16 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    flexShrink: 1,
    minWidth: 100,
    minHeight: SIZE.touch,
  },
  overCard: { borderColor: colors.bad, backgroundColor: colors.badTint },
  top: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  columns: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 100, gap: 2 },
  remaining: { flexShrink: 1, alignItems: 'flex-end', gap: 2, marginLeft: 'auto' },
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.hairline },
  bar: { height: 6, borderRadius: RADIUS.pill },

  remark: { paddingHorizontal: 8 },
  tile: { flexGrow: 1, minWidth: '48%', gap: 2, paddingVertical: 11, borderRadius: RADIUS.stat },
  days: { gap: 8, paddingVertical: 6 },
  daysTop: { flexDirection: 'row', alignItems: 'center', minHeight: SIZE.touch, marginRight: -10 },
  plot: { flexDirection: 'row' },
  slot: { flex: 1, alignItems: 'center', gap: 4 },
  column: { width: '100%', maxWidth: BARS.widest + 10, height: BARS.height + BARS.headroom + 4, borderRadius: 6 },
  chosenColumn: { borderWidth: 1, borderColor: colors.underline },
  date: { width: 20, maxWidth: 20 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 48, paddingVertical: 8 },
  rowLines: { flex: 1, gap: 6 },
  rowTop: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  fills: { flex: 1 },
  shrinks: { flexShrink: 1 },
}));
