import { RADIUS, SIZE } from '@/lib/constants/theme';
import { themedStyles } from '@/lib/hooks/shared/useTheme';

export const useStyles = themedStyles((colors) => ({
  strip: { gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tiles: { gap: 8 },
  tile: {
    width: 96,
    height: 120,
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderColor: colors.accentEdge,
    backgroundColor: colors.accentTint,
  },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'flex-end',
    padding: 5,
  },
  more: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
}));
