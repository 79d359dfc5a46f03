import { StyleSheet } from 'react-native';
import { SIZE } from '@/lib/constants/theme';
import { themedStyles } from '@/lib/hooks/useTheme';

export const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  bulkBar: { position: 'absolute', left: SIZE.gutter, right: SIZE.gutter },
  top: { gap: SIZE.gap },
  listTools: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: 8 },
  listSummary: { flexGrow: 1, flexShrink: 1 },
  day: { paddingBottom: 8 },
  dayTotal: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginBottom: SIZE.gap,
    paddingVertical: 13,
    paddingHorizontal: 14,
  },
  checkedRow: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  rowLines: { flex: 1, gap: 4 },
  rowLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 2 },
  item: { flexGrow: 1, flexShrink: 1, flexBasis: 70 },
  figure: { flexShrink: 1, marginLeft: 'auto', fontVariant: ['tabular-nums'] },
  details: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  method: { flexShrink: 1 },
  photos: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  slash: {
    position: 'absolute',
    left: -1,
    top: '46%',
    width: 17,
    height: 1.2,
    backgroundColor: colors.secondary,
    transform: [{ rotate: '-40deg' }],
  },
  unconverted: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    marginLeft: 'auto',
  },
}));
