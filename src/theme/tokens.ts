import type { TextStyle } from 'react-native';

const darkColors = {
  background: '#14090b',
  surface: '#221316',
  surfaceRaised: '#301c20',
  separator: '#ffffff14',
  text: '#f6ece8',
  textSecondary: '#b5a19f',
  accent: '#7cc6f5',
  onAccent: '#10202b',
  brand: '#8f1d3f',
  onBrand: '#ffffff',
  success: '#4ade80',
  caution: '#facc15',
  warning: '#fb923c',
  danger: '#ff6b6b',
  /** Behind controls that lie on a picture or video, and behind dialogs. */
  scrim: '#14090bb3',
  onScrim: '#ffffff',
};

export type ColorName = keyof typeof darkColors;

const lightColors: Record<ColorName, string> = {
  ...darkColors,
  background: '#f7f1ee',
  surface: '#ffffff',
  surfaceRaised: '#efe5e1',
  separator: '#0000001a',
  text: '#24110f',
  textSecondary: '#6d5a58',
  accent: '#09619c',
  onAccent: '#ffffff',
  success: '#146c36',
  caution: '#7a5c00',
  warning: '#a84206',
  danger: '#b91c1c',
};

export interface Theme {
  name: 'dark' | 'light';
  colors: Record<ColorName, string>;
}

export const themes: Record<Theme['name'], Theme> = {
  dark: { name: 'dark', colors: darkColors },
  light: { name: 'light', colors: lightColors },
};

/** Map lines and flow bars, which are the same in both themes. */
export const flowColors = {
  free: '#22c55e',
  moderate: '#facc15',
  heavy: '#f97316',
  jammed: '#ef3348',
  unknown: '#8a7f80',
} as const;

/** Behind the text on Home's illustrations. A neutral shade would turn each sky grey. */
export const skyShadeColors = {
  morning: '#3a0f45',
  day: '#002a5e',
  evening: '#4a0830',
  night: '#14103a',
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corners = {
  badge: { borderRadius: 7, borderCurve: 'continuous' },
  button: { borderRadius: 12, borderCurve: 'continuous' },
  card: { borderRadius: 14, borderCurve: 'continuous' },
  sheet: { borderRadius: 22, borderCurve: 'continuous' },
  pill: { borderRadius: 999 },
} as const;

export const floatingShadow = { boxShadow: '0 2px 8px #00000040' } as const;

export const MIN_TOUCH_SIZE = 44;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  headline: { fontFamily: fontFamilies.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  value: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 27, letterSpacing: -0.3 },
  figure: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  section: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** `color` is `#rrggbb`. The default `opacity` gives the background of a badge or banner. */
export function applyOpacity(color: string, opacity = 0.13): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
