import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, darkColors, lightColors } from './tokens';

export * from './tokens';

export type ColorScheme = 'light' | 'dark';

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const ColorSchemeContext = createContext<ColorScheme>('light');

export const useColors = (): Colors => COLORS[use(ColorSchemeContext)];

/** Builds a style sheet once per colour scheme and returns a hook that selects the current one. */
export const createStylesHook = <Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): (() => Styles) => {
  const sheets = {
    light: StyleSheet.create(createStyles(lightColors)),
    dark: StyleSheet.create(createStyles(darkColors)),
  };
  return () => sheets[use(ColorSchemeContext)];
};
