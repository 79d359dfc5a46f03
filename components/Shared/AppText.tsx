import { StyleSheet, Text, type TextProps } from 'react-native';
import { FONTS } from '@/lib/constants/theme';
import { themedStyles } from '@/lib/hooks/shared/useTheme';

export type Tone = keyof ReturnType<typeof useTones>;

interface Props extends TextProps {
  variant?: keyof typeof variants;
  /** Secondary by default for `caption` and `label`. */
  tone?: Tone;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', tone, isCentered, style, ...props }: Props) {
  const color = useTones()[tone ?? (variant === 'caption' || variant === 'label' ? 'secondary' : 'text')];
  return <Text {...props} style={[styles.contained, variants[variant], color, isCentered && styles.centered, style]} />;
}

// A browser compiles an inline colour again at every render.
const useTones = themedStyles((colors) => ({
  text: { color: colors.text },
  secondary: { color: colors.secondary },
  accentText: { color: colors.accentText },
  onAccent: { color: colors.onAccent },
  good: { color: colors.good },
  warning: { color: colors.warning },
  bad: { color: colors.bad },
}));

const variants = StyleSheet.create({
  hero: { fontFamily: FONTS.medium, fontSize: 50, letterSpacing: -1.5, fontVariant: ['tabular-nums'] },
  title: { fontFamily: FONTS.semibold, fontSize: 20, letterSpacing: -0.3 },
  amount: { fontFamily: FONTS.medium, fontSize: 17, letterSpacing: -0.2, fontVariant: ['tabular-nums'] },
  name: { fontFamily: FONTS.medium, fontSize: 16, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 15 },
  control: { fontFamily: FONTS.medium, fontSize: 14 },
  caption: { fontFamily: FONTS.regular, fontSize: 13 },
  label: { fontFamily: FONTS.medium, fontSize: 12, letterSpacing: 0.7, textTransform: 'uppercase' },
  badge: { fontFamily: FONTS.medium, fontSize: 11 },
});

const styles = StyleSheet.create({
  // A long figure breaks across lines before it runs off the screen.
  contained: { maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
