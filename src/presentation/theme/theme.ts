import { createTheme, useTheme } from '@shopify/restyle';

/** PostScript names, which both platforms resolve to the bundled files. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
};

/** The smallest touch target, in points. */
export const MIN_TARGET_SIZE = 44;

/** The widest that a single column of content gets on a large screen, in points. */
export const MAX_CONTENT_WIDTH = 720;

/** Limits the system text scale for text inside a shape of fixed size, such as a swatch. */
export const COMPACT_FONT_SCALE = 1.3;

/** Colours that do not depend on the theme. */
const fixedColors = {
  accent: '#D4A843',
  onAccent: '#111111',
  transparent: 'transparent',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  /** Behind and on controls that lie over a photo or a swatch. */
  overlay: 'rgba(0, 0, 0, 0.72)',
  onOverlay: '#FFFFFF',
  /** Drawing paper, behind illustrations and chart previews. */
  paper: '#FFFFFF',
  snackbar: '#2E2E2E',
};

export const darkTheme = createTheme({
  colors: {
    ...fixedColors,
    background: '#111111',
    tabBar: '#000000',
    surface: '#1A1A1A',
    surfaceModal: '#1E1E1E',
    surfaceRaised: '#242424',
    surfaceSelected: '#3A3A3A',
    divider: '#2A2A2A',
    outline: '#3A3A3A',
    text: '#FFFFFF',
    textMuted: '#A0A0A0',
    accentText: '#D4A843',
    accentSurface: '#2E2818',
    error: '#F07070',
    errorSurface: '#331F1F',
  },
  spacing: { none: 0, xxs: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 },
  borderRadii: { none: 0, small: 6, swatch: 10, button: 12, card: 14, sheet: 20, round: 999 },
  textVariants: {
    defaults: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21, color: 'text' },
    display: { fontFamily: FONTS.extraBold, fontSize: 44, lineHeight: 50, letterSpacing: -1 },
    title: { fontFamily: FONTS.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
    sheetTitle: { fontFamily: FONTS.extraBold, fontSize: 19, lineHeight: 25, letterSpacing: -0.3 },
    stackTitle: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
    code: { fontFamily: FONTS.extraBold, fontSize: 15, lineHeight: 19 },
    bodyStrong: { fontFamily: FONTS.semiBold },
    bodyMuted: { color: 'textMuted' },
    label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
    labelStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
    caption: { fontSize: 12, lineHeight: 16, color: 'textMuted' },
    captionStrong: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
    micro: { fontSize: 11, lineHeight: 14, color: 'textMuted' },
    microStrong: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 14 },
  },
});

export type Theme = typeof darkTheme;
export type ColorToken = keyof Theme['colors'];

export const lightTheme: Theme = {
  ...darkTheme,
  colors: {
    ...fixedColors,
    background: '#F6F6F6',
    tabBar: '#FFFFFF',
    surface: '#FFFFFF',
    surfaceModal: '#FFFFFF',
    surfaceRaised: '#ECECEC',
    surfaceSelected: '#FFFFFF',
    divider: '#E3E3E3',
    outline: '#CFCFCF',
    text: '#111111',
    textMuted: '#636363',
    accentText: '#7D5C0C',
    accentSurface: '#F3ECDA',
    error: '#B3261E',
    errorSurface: '#FAE9E7',
  },
};

export function useAppTheme(): Theme {
  return useTheme<Theme>();
}

export function useThemeName(): 'dark' | 'light' {
  return useAppTheme() === darkTheme ? 'dark' : 'light';
}
