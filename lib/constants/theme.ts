const dark = {
  scheme: 'dark' as 'dark' | 'light',
  page: '#0b0d14',
  surface: '#141826',
  raised: '#1a1f31',
  card: 'rgba(26,31,49,0.62)',
  glass: 'rgba(24,24,48,0.78)',
  /** For glass where the platform cannot blur. */
  solidGlass: 'rgba(24,24,48,0.98)',
  backdrop: 'rgba(0,0,0,0.6)',
  hairline: 'rgba(244,246,255,0.12)',
  underline: 'rgba(244,246,255,0.42)',
  text: '#f4f6ff',
  secondary: 'rgba(244,246,255,0.66)',
  accent: '#7c5cff',
  /** Under white text: the accent itself falls short of 4.5:1. */
  accentFill: '#6c48f7',
  accentText: '#b7a6ff',
  accentTint: 'rgba(124,92,255,0.12)',
  accentEdge: 'rgba(124,92,255,0.28)',
  onAccent: '#ffffff',
  good: '#2ee58f',
  goodTint: 'rgba(46,229,143,0.12)',
  warning: '#ffb020',
  warningTint: 'rgba(255,176,32,0.13)',
  bad: '#ff6b86',
  badTint: 'rgba(255,92,122,0.13)',
  shadow: '0 12px 32px rgba(0,0,0,0.45)',
};

export type Palette = typeof dark;

const light: Palette = {
  scheme: 'light',
  page: '#f2f4f7',
  surface: '#ffffff',
  raised: '#ffffff',
  card: '#ffffff',
  glass: 'rgba(250,248,255,0.82)',
  solidGlass: 'rgba(250,248,255,0.98)',
  backdrop: 'rgba(0,0,0,0.55)',
  hairline: 'rgba(15,40,47,0.12)',
  underline: 'rgba(15,40,47,0.5)',
  text: '#0f282f',
  secondary: 'rgba(15,40,47,0.72)',
  accent: '#5b2eff',
  accentFill: '#5b2eff',
  accentText: '#4d22e6',
  accentTint: 'rgba(91,46,255,0.1)',
  accentEdge: 'rgba(91,46,255,0.28)',
  onAccent: '#ffffff',
  good: '#0a6e40',
  goodTint: 'rgba(10,110,64,0.1)',
  warning: '#855100',
  warningTint: 'rgba(255,176,32,0.18)',
  bad: '#b81439',
  badTint: 'rgba(184,20,57,0.09)',
  shadow: '0 10px 28px rgba(15,40,47,0.16)',
};

export const PALETTES = { dark, light };

export const FONTS = { regular: 'Inter_400Regular', medium: 'Inter_500Medium', semibold: 'Inter_600SemiBold' };

export const RADIUS = { tile: 14, row: 17, stat: 20, card: 22, bar: 26, sheet: 30, pill: 999 };

export const SIZE = {
  touch: 44,
  /** From the screen's edge to a card. */
  gutter: 14,
  /** Between cards. */
  gap: 10,
  header: 56,
  tabBar: 58,
  /** On a wide window the app is a centred column. */
  column: 560,
};

/** How far text may grow inside bars of a fixed height. */
export const BAR_TEXT_SCALE = 1.3;
