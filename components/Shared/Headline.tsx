import { useId, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { RADIUS, SIZE } from '@/lib/constants/theme';
import { useTheme } from '@/lib/hooks/shared/useTheme';
import { AppText, type Tone } from './AppText';
import { Card, TappableCard } from './Card';
import { Icon } from './Icon';

const FULL_SIZE = 50;

// The width of one of Inter's tabular figures, as a part of the font size.
const FIGURE_WIDTH = 0.6;

export const fontSizeToFit = (figure: string, room: number): number =>
  Math.min(FULL_SIZE, room / (figure.length * FIGURE_WIDTH));

export function Glow() {
  const { accent, scheme } = useTheme();
  const id = useId();
  return (
    <View style={styles.glow} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={id}>
            <Stop offset={0} stopColor={accent} stopOpacity={scheme === 'dark' ? 0.3 : 0.14} />
            <Stop offset={1} stopColor={accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx="50%" cy="50%" rx="50%" ry="50%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

export interface Figure {
  label: string;
  value: string;
  tone?: Tone;
}

/** The one very large number at the top of a screen. It shrinks to fit, since money is never cut short. */
export function Headline({ label, value, tone, children }: Figure & { children?: ReactNode }) {
  const room = Math.min(useWindowDimensions().width, SIZE.column) - 2 * SIZE.gutter;
  const fontSize = fontSizeToFit(value, room);
  return (
    <View style={styles.headline}>
      <Glow />
      <View accessible style={styles.figure}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="hero" tone={tone} isCentered maxFontSizeMultiplier={1} style={{ fontSize }}>
          {value}
        </AppText>
      </View>
      {children && <View style={styles.stats}>{children}</View>}
    </View>
  );
}

/** A tile under a headline. With `onPress` it leads to more. */
export function Stat({
  label,
  value,
  tone,
  detail,
  isSlim,
  onPress,
}: Figure & { detail?: string | null; isSlim?: boolean; onPress?: () => void }) {
  const style = isSlim ? styles.slimStat : styles.stat;
  const lines = (
    <>
      <View style={styles.statLabel}>
        <AppText variant="caption" style={styles.shrinks}>
          {label}
        </AppText>
        {onPress && <Icon name="chevron-forward" size={14} tone="accentText" />}
      </View>
      <View style={isSlim ? styles.slimValue : styles.value}>
        <AppText variant={isSlim ? 'control' : 'amount'} tone={tone}>
          {value}
        </AppText>
        {detail ? (
          <AppText variant="badge" tone="warning">
            {detail}
          </AppText>
        ) : null}
      </View>
    </>
  );
  return onPress ? (
    <TappableCard aria-label={`${label}, ${value}`} onPress={onPress} style={style}>
      {lines}
    </TappableCard>
  ) : (
    <Card accessible style={style}>
      {lines}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 16, paddingTop: 10 },
  glow: { position: 'absolute', top: -50, left: 0, right: 0, height: 210, pointerEvents: 'none' },
  figure: { alignItems: 'center', gap: 2 },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: SIZE.gap },
  statLabel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  value: { gap: 2 },
  slimValue: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  shrinks: { flexShrink: 1 },
  stat: { flexGrow: 1, minWidth: '45%', gap: 2, paddingVertical: 11, borderRadius: RADIUS.stat },
  slimStat: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: SIZE.touch,
    justifyContent: 'center',
    paddingVertical: 3,
    paddingHorizontal: 14,
    borderRadius: RADIUS.row,
  },
});
