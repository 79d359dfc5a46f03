import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/lib/constants/theme';
import { useTheme } from '@/lib/hooks/shared/useTheme';
import type { Tone } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: the control or text beside it carries the name. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={useTheme()[tone]} aria-hidden />;
});

const TINT_ALPHA = '22';

interface TileProps {
  icon: string;
  color?: string;
  isSmall?: boolean;
  /** For a screen reader, where no text beside it says the same. */
  label?: string;
}

/** An icon on a tint of its own colour, which is a six-digit hex. A category fits the props. */
export const IconTile = memo(function IconTile({ icon, color, isSmall, label }: TileProps) {
  const { accent } = useTheme();
  return (
    <View
      style={[styles.tile, isSmall && styles.small, { backgroundColor: (color ?? accent) + TINT_ALPHA }]}
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
    >
      <Ionicons name={icon as IconName} size={20} color={color ?? accent} aria-hidden />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: RADIUS.tile, alignItems: 'center', justifyContent: 'center' },
  small: { width: 34, height: 34, borderRadius: RADIUS.tile - 3 },
});
