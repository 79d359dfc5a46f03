import { RADIUS, SIZE } from '@/lib/constants/theme';
import { PIN_SIZE } from '@/lib/domain/places/pins';
import { themedStyles } from '@/lib/hooks/shared/useTheme';

export const useStyles = themedStyles((colors) => ({
  // Under large text the page scrolls before the map shrinks to nothing.
  room: { flex: 1, minHeight: 240 },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  controls: { position: 'absolute', right: 8, bottom: 8, flexDirection: 'row', gap: 6 },
  control: { backgroundColor: colors.surface },

  pinPlace: { position: 'absolute', marginLeft: -PIN_SIZE / 2, marginTop: -PIN_SIZE / 2, borderRadius: RADIUS.pill },
  pinBox: { width: PIN_SIZE, height: PIN_SIZE, alignItems: 'center', justifyContent: 'center' },
  pin: {
    minWidth: 32,
    height: 32,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.onAccent,
    backgroundColor: colors.accentFill,
  },
  count: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  countText: { fontSize: 9, lineHeight: 12 },
  captionPlace: { position: 'absolute', pointerEvents: 'none' },
  captionLine: { lineHeight: 14, textAlign: 'center' },
  caption: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  chosen: { position: 'absolute', marginLeft: -PIN_SIZE / 2, marginTop: 2 - PIN_SIZE, pointerEvents: 'none' },

  scale: { position: 'absolute', left: SIZE.gutter, bottom: 18, gap: 2, pointerEvents: 'none' },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.secondary },
}));
