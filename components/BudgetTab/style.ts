import { RADIUS, SIZE } from '@/lib/constants/theme';
import { themedStyles } from '@/lib/hooks/useTheme';

export const DONUT = { radius: 104, hole: 86 };

export const useStyles = themedStyles((colors) => ({
  overview: { gap: 16 },
  donut: {
    width: 2 * DONUT.radius,
    height: 2 * DONUT.radius,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: SIZE.gap },
  card: { gap: 12 },
  overCard: { borderColor: colors.bad, backgroundColor: colors.badTint },
  top: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  columns: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 100, gap: 2 },
  remaining: { flexShrink: 1, alignItems: 'flex-end', gap: 2, marginLeft: 'auto' },
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.hairline },
  bar: { height: 6, borderRadius: RADIUS.pill },
}));
