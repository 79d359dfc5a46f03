import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '@/lib/hooks/shared/useTheme';

/** The background of a bar that content scrolls behind. It fills its parent, which clips it. */
export function Glass() {
  const { scheme, glass, solidGlass } = useTheme();
  const fill = StyleSheet.absoluteFill;
  // Android blurs only by drawing the whole screen twice, which costs scrolling its frames.
  if (Platform.OS === 'android') return <View style={[fill, { backgroundColor: solidGlass }]} />;
  return (
    <>
      {isLiquidGlassAvailable() ? (
        <GlassView style={fill} colorScheme={scheme} />
      ) : (
        <BlurView style={fill} tint={scheme} intensity={40} />
      )}
      <View style={[fill, { backgroundColor: glass }]} />
    </>
  );
}
