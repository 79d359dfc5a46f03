import { StyleSheet } from 'react-native';
import { FONTS, RADIUS, SIZE } from '@/lib/constants/theme';
import { themedStyles } from '@/lib/hooks/shared/useTheme';

export const TALK_SIZE = 72;

/** The row of buttons, from the top of the tab bar. */
export const DOCK_HEIGHT = TALK_SIZE + 12;

export const useStyles = themedStyles((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  ground: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.page },
  fade: { height: 6 },
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: DOCK_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    pointerEvents: 'box-none',
  },
  side: { width: 52, height: 52, backgroundColor: colors.raised, boxShadow: colors.shadow },
  talk: {
    width: TALK_SIZE,
    height: TALK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 4px ${colors.accentEdge}, 0 6px 28px ${colors.accent}99`,
  },
  talkTarget: { borderRadius: RADIUS.pill },
  talkOff: { backgroundColor: colors.bad, boxShadow: `0 0 0 4px ${colors.badTint}` },
  stack: { flexShrink: 1, paddingHorizontal: SIZE.gutter, backgroundColor: colors.page },
  hidden: { display: 'none' },
  float: {
    marginVertical: 3,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.accentEdge,
    backgroundColor: colors.raised,
    boxShadow: colors.shadow,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  grow: { flex: 1, minWidth: 0 },
  panel: { flexShrink: 1, gap: 14, padding: 20, borderRadius: RADIUS.sheet },
  liveWords: { flexShrink: 1, minHeight: 72, maxHeight: 216, justifyContent: 'flex-end', overflow: 'hidden' },
  liveText: { fontFamily: FONTS.medium, fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
  meter: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5, height: 40 },
  bar: { width: 4, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  typed: { paddingLeft: 18, paddingRight: 4, borderRadius: RADIUS.bar },
  typedFocused: { borderColor: colors.accent },
  typedInput: { minHeight: 50, fontSize: 16 },
  typedProblem: { paddingBottom: 12, paddingRight: 14 },
  banner: { minHeight: SIZE.touch, paddingHorizontal: 16, paddingVertical: 8, borderColor: colors.warning },
  note: { minHeight: SIZE.touch, paddingHorizontal: 16, paddingVertical: 8, overflow: 'hidden' },
  progressTrack: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3 },
  progress: { height: 3, backgroundColor: colors.accent },
  card: { flexShrink: 1, paddingTop: 8 },
  cardText: { flexGrow: 0 },
  cardLines: { gap: 2, paddingHorizontal: SIZE.gutter },
  cardActions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingHorizontal: 6 },
  cardAction: { paddingHorizontal: 10 },
  shrink: { flexShrink: 1 },
  aboveDock: { flexShrink: 1, pointerEvents: 'box-none' },
  group: { gap: 6 },
  empty: { gap: 8, paddingTop: 18 },
  lesson: { marginBottom: 4 },
  examples: { gap: 14 },
}));
