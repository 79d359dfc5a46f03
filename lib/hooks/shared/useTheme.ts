import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette } from '@/lib/constants/theme';

export const ThemeContext = createContext<Palette>(PALETTES.dark);

export const useTheme = (): Palette => use(ThemeContext);

/** A browser compiles each style into CSS, so one is created only when it is first used. */
function createOnUse<Styles extends StyleSheet.NamedStyles<Styles>>(styles: Styles): Styles {
  const created: Partial<Styles> = {};
  return new Proxy(styles, {
    get: (_, name: keyof Styles & string) => (created[name] ??= StyleSheet.create({ style: styles[name] }).style),
  });
}

/** Turns a style sheet written in theme colours into a hook. Each theme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Palette) => Styles) {
  const sheets: Partial<Record<Palette['scheme'], Styles>> = {};
  const sheetFor = (colors: Palette) => (sheets[colors.scheme] ??= createOnUse(build(colors)));
  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}
