import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { PALETTES } from '@/lib/constants/theme';
import type { Appearance } from '@/lib/hooks/shared/useAppearance';
import { ThemeContext } from '@/lib/hooks/shared/useTheme';

export function Themed({ appearance, children }: { appearance: Appearance; children: ReactNode }) {
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const colors = PALETTES[appearance === 'system' ? system : appearance];
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors]);
  return (
    <ThemeContext value={colors}>
      <StatusBar style={colors.scheme === 'dark' ? 'light' : 'dark'} />
      <View role="main" style={{ flex: 1, backgroundColor: colors.page }} onLayout={() => hideSplashScreen()}>
        {children}
      </View>
    </ThemeContext>
  );
}
