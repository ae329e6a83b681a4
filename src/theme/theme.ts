import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {COLORS, type ColorScheme, type Colors} from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  cardShadow: string | undefined;
  floatingShadow: string;
  /** A hexadecimal alpha suffix that turns a hue into its tile background. */
  hueTintAlpha: string;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: COLORS.light,
    cardShadow: '0px 6px 20px rgba(30, 60, 90, 0.06)',
    floatingShadow: '0px 8px 24px rgba(30, 60, 90, 0.18)',
    hueTintAlpha: '21',
  },
  dark: {
    scheme: 'dark',
    colors: COLORS.dark,
    cardShadow: undefined,
    floatingShadow: '0px 8px 24px rgba(0, 0, 0, 0.45)',
    hueTintAlpha: '42',
  },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Creates one style sheet per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(defineStyles(THEMES.light)),
    dark: StyleSheet.create(defineStyles(THEMES.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
