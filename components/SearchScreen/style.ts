import { RADIUS, SIZE } from '@/lib/constants/theme';
import { themedStyles } from '@/lib/hooks/shared/useTheme';

export const useStyles = themedStyles((colors) => ({
  top: { gap: 6, paddingHorizontal: SIZE.gutter, paddingBottom: 6 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: SIZE.gap,
    paddingLeft: 18,
    paddingRight: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.accentEdge,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 4px 16px ${colors.accentEdge}` },
  input: { minHeight: 50, fontSize: 17 },
  sum: { alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: 4 },
  sumFigure: { fontSize: 32, letterSpacing: -0.8 },
  heading: { paddingTop: 6, paddingBottom: 5 },
}));
