import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { fontSizeToFit, type Figure } from '@/components/Shared/Headline';
import { faded } from '@/components/Shared/movingStyles';
import { BAR_TEXT_SCALE, SIZE } from '@/lib/constants/theme';
import { usePageInsets } from '@/lib/hooks/shared/usePageInsets';
import { themedStyles } from '@/lib/hooks/shared/useTheme';
import { Moving } from '@/lib/platform/motion';
import type { Motion } from '@/types/motion';

const FULL_SIZE = 40;
const FOLDED_SIZE = 20;
const LINE_HEIGHT = 46;

/** With text of the usual size. */
export const LEAD_HEIGHT = 68;

/** How much lower it is once folded. It folds as fast as the list moves, so nothing is covered before then. */
export const FOLD = 22;

interface Props extends Figure, Pick<ViewProps, 'onLayout'> {
  /** The same amount in another currency. */
  aside?: string | null;
  /** From 0 to 1. */
  folded: Motion;
  /** A round button for each side. */
  left: ReactNode;
  right: ReactNode;
}

/** The ledger's large figure. It stays under the header, and folds into a slim bar as the list scrolls. */
export function FoldingFigure({ label, value, tone, aside, folded, left, right, onLayout }: Props) {
  const styles = useStyles();
  const { header } = usePageInsets();
  const room = Math.min(useWindowDimensions().width, SIZE.column) - 2 * (SIZE.gutter + SIZE.touch);
  const fontSize = Math.min(FULL_SIZE, fontSizeToFit(value, room));
  const shrinkage = Math.max(0, 1 - FOLDED_SIZE / fontSize);
  const shrunk = (part: number) => {
    'worklet';
    return { transform: [{ translateY: (-part * FOLD) / 2 }, { scale: 1 - part * shrinkage }] };
  };
  return (
    <View style={[styles.lead, { top: header }]} onLayout={onLayout}>
      <Moving by={folded} styleAt={faded} style={[styles.ground, { top: -header }]} />
      <View style={styles.side}>{left}</View>
      <View accessible testID="lead-figure" style={styles.figure}>
        <AppText variant="label" isCentered maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {label}
          {aside && <AppText variant="control" tone={tone} style={styles.aside}>{` · ${aside}`}</AppText>}
        </AppText>
        <Moving by={folded} styleAt={shrunk}>
          <AppText variant="hero" tone={tone} maxFontSizeMultiplier={1} style={[styles.value, { fontSize }]}>
            {value}
          </AppText>
        </Moving>
      </View>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  lead: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    minHeight: LEAD_HEIGHT,
    paddingHorizontal: SIZE.gutter,
    pointerEvents: 'box-none',
  },
  ground: {
    ...StyleSheet.absoluteFill,
    bottom: FOLD,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.page,
  },
  side: { width: SIZE.touch, height: SIZE.touch, marginTop: 1 },
  figure: { flex: 1, paddingTop: 5, pointerEvents: 'box-none' },
  aside: { letterSpacing: 0, textTransform: 'none' },
  value: { lineHeight: LINE_HEIGHT, letterSpacing: -1, textAlign: 'center' },
}));
