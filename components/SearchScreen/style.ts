import { FONTS, RADIUS, SIZE } from '@/lib/constants/theme';
import { themedStyles } from '@/lib/hooks/useTheme';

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
    borderColor: colors.accent,
    backgroundColor: colors.card,
    boxShadow: `0 4px 16px ${colors.accentEdge}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 17,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  sum: { alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: 4 },
  sumFigure: { fontSize: 32, letterSpacing: -0.8 },
  heading: { paddingTop: 6, paddingBottom: 5 },
}));
