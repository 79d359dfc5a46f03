import { RADIUS, SIZE } from '@/lib/constants/theme';
import { themedStyles } from '@/lib/hooks/shared/useTheme';

export const useStyles = themedStyles((colors) => ({
  year: { marginTop: 14, marginHorizontal: 8 },
  footnote: { marginTop: 'auto', paddingTop: 20, paddingHorizontal: 16 },
  calendar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: 8,
    borderColor: colors.accentEdge,
    backgroundColor: colors.accentTint,
  },
  calendarButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, padding: 16 },
  calendarDisc: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.stat - 2,
    backgroundColor: colors.accentFill,
  },
  words: { flex: 1, gap: 3 },
  trip: { gap: 12 },
  inProgress: { borderColor: colors.accentEdge },
  dates: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 3 },
  talkRow: { flexDirection: 'row', alignItems: 'center', gap: 18, paddingRight: 6 },
  tripTop: { flexDirection: 'row', alignItems: 'center', gap: 12, marginRight: SIZE.touch - 12 },
  tripTotal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  total: { flexShrink: 1, fontSize: 24 },
  more: { position: 'absolute', top: 12, right: 6 },
}));
